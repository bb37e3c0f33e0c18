import {ObservableFake} from './ObservableFake';

export class FakeSystemSettings extends ObservableFake<{openCount: number}> {
  constructor() {
    super({openCount: 0});
  }

  async open(): Promise<void> {
    this.setState({openCount: this.state.openCount + 1});
  }
}
