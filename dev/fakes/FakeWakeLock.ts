import type {WakeLockService} from '../../src/platform/display';
import {ObservableFake} from './ObservableFake';

export class FakeWakeLock
  extends ObservableFake<{isHeld: boolean}>
  implements WakeLockService
{
  constructor() {
    super({isHeld: false});
  }

  acquire(): void {
    this.setState({isHeld: true});
  }

  release(): void {
    this.setState({isHeld: false});
  }
}
