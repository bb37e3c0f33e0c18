import type {PermissionStatus} from '../../src/platform/types';
import {ObservableFake} from './ObservableFake';

export type PromptAnswer = Exclude<PermissionStatus, 'undetermined'>;

export interface FakePermissionState {
  status: PermissionStatus;
  /** The user's answer to the next system prompt. */
  promptAnswer: PromptAnswer;
  promptCount: number;
}

/** A system permission, which prompts only while its status is undetermined. */
export class FakePermission extends ObservableFake<FakePermissionState> {
  constructor() {
    super({status: 'undetermined', promptAnswer: 'granted', promptCount: 0});
  }

  request(): PermissionStatus {
    const {status, promptAnswer, promptCount} = this.state;
    if (status === 'undetermined') {
      this.setState({status: promptAnswer, promptCount: promptCount + 1});
    }
    return this.state.status;
  }

  setStatus(status: PermissionStatus): void {
    this.setState({status});
  }

  setPromptAnswer(promptAnswer: PromptAnswer): void {
    this.setState({promptAnswer});
  }
}
