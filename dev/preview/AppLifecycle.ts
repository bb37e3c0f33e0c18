import {ObservableFake} from '../fakes/ObservableFake';

/** Drives AppState, which react-native-web derives from the page's visibility. */
export class AppLifecycle extends ObservableFake<{isInBackground: boolean}> {
  constructor() {
    super({isInBackground: false});
  }

  setInBackground(isInBackground: boolean): void {
    this.setState({isInBackground});
    if (isInBackground) {
      Object.defineProperty(document, 'visibilityState', {
        value: 'hidden',
        configurable: true,
      });
    } else {
      Reflect.deleteProperty(document, 'visibilityState');
    }
    document.dispatchEvent(new Event('visibilitychange'));
  }
}
