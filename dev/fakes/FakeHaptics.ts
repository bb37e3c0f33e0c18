import type {HapticPattern, HapticsService} from '../../src/platform/haptics';
import {ObservableFake} from './ObservableFake';

export class FakeHaptics
  extends ObservableFake<{patterns: HapticPattern[]}>
  implements HapticsService
{
  constructor() {
    super({patterns: []});
  }

  trigger(pattern: HapticPattern): void {
    this.setState({patterns: [...this.state.patterns, pattern]});
  }
}
