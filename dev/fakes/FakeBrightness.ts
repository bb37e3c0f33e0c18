import type {BrightnessService} from '../../src/platform/display';
import {ObservableFake} from './ObservableFake';

export interface FakeBrightnessState {
  isMaximized: boolean;
  isFailing: boolean;
}

export class FakeBrightness
  extends ObservableFake<FakeBrightnessState>
  implements BrightnessService
{
  constructor() {
    super({isMaximized: false, isFailing: false});
  }

  async maximize(): Promise<void> {
    if (this.state.isFailing) {
      throw new Error('FakeBrightness.maximize failed: isFailing is true');
    }
    this.setState({isMaximized: true});
  }

  async restore(): Promise<void> {
    this.setState({isMaximized: false});
  }

  setFailing(isFailing: boolean): void {
    this.setState({isFailing});
  }
}
