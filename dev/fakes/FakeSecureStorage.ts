import type {SecureStorage} from '../../src/platform/storage';
import {ObservableFake} from './ObservableFake';

export interface FakeSecureStorageState {
  token: string | null;
  /** Every call rejects, like a locked or corrupt keychain. */
  isFailing: boolean;
}

export class FakeSecureStorage
  extends ObservableFake<FakeSecureStorageState>
  implements SecureStorage
{
  constructor() {
    super({token: null, isFailing: false});
  }

  async getToken(): Promise<string | null> {
    this.assertAvailable();
    return this.state.token;
  }

  async setToken(token: string): Promise<void> {
    this.assertAvailable();
    this.setState({token});
  }

  async removeToken(): Promise<void> {
    this.assertAvailable();
    this.setState({token: null});
  }

  setFailing(isFailing: boolean): void {
    this.setState({isFailing});
  }

  private assertAvailable(): void {
    if (this.state.isFailing) {
      throw new Error('FakeSecureStorage call failed: isFailing is true');
    }
  }
}
