import {createStore, type StoreApi} from 'zustand/vanilla';

/** Holds a fake's state where tests can read it and the developer panel can observe it. */
export class ObservableFake<State extends object> {
  readonly store: StoreApi<State>;

  constructor(initialState: State) {
    this.store = createStore(() => initialState);
  }

  get state(): State {
    return this.store.getState();
  }

  setState(changes: Partial<State>): void {
    this.store.setState(changes);
  }
}
