import type {
  PushMessage,
  PushRegistration,
  PushService,
} from '../../src/platform/notifications';
import type {Unsubscribe} from '../../src/platform/types';
import type {FakePermission} from './FakePermission';
import {ObservableFake} from './ObservableFake';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

export interface FakePushState {
  isRegistered: boolean;
  /** The token that register() returns; null imitates a phone with no push vendor. */
  token: string | null;
  isFailing: boolean;
}

export class FakePushService
  extends ObservableFake<FakePushState>
  implements PushService
{
  private readonly listeners = new Set<(message: PushMessage) => void>();

  constructor(readonly permission: FakePermission) {
    super({isRegistered: false, token: FAKE_PUSH_TOKEN, isFailing: false});
  }

  async register(): Promise<PushRegistration> {
    if (this.state.isFailing) {
      throw new Error('FakePushService.register failed: isFailing is true');
    }
    const permission = this.permission.request();
    const isRegistered = permission === 'granted';
    this.setState({isRegistered});
    return {permission, token: isRegistered ? this.state.token : null};
  }

  onMessage(listener: (message: PushMessage) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async unregister(): Promise<void> {
    this.setState({isRegistered: false});
  }

  /** Delivers message to the foreground app. An unregistered phone receives nothing. */
  emitMessage(message: PushMessage): void {
    if (this.state.isRegistered) {
      this.listeners.forEach(listener => listener(message));
    }
  }

  setToken(token: string | null): void {
    this.setState({token});
  }

  setFailing(isFailing: boolean): void {
    this.setState({isFailing});
  }
}
