import type {Locator, Page} from '@playwright/test';
import {createDevApi, type DevApi, type DevSession} from '../../dev/devApi';
import type {FakeServices} from '../../dev/fakes/createFakeServices';
import type {RecordedRequest} from '../../dev/fakes/FakeNetwork';
import type {} from '../../dev/preview/createPhone';
import type {PersistedState} from '../../dev/preview/persistedState';
import type {StackAddresses} from '../../dev/stack/startScratchStack';

const SWIPE_STEP_COUNT = 8;

export interface LaunchOptions extends PersistedState {
  /** Starts signed in to this account, skipping the sign-in screens. */
  email?: string;
  /** The school to sign in to. The default is the account's own. */
  schoolId?: string;
}

/** One simulated phone: a page of the preview, with its own storage and fakes. */
export class Device {
  private readonly devApi: DevApi;

  constructor(
    readonly page: Page,
    private readonly stack: StackAddresses,
  ) {
    this.devApi = createDevApi(stack.apiUrl);
  }

  /** Quits the app if it is running, applies options to the phone, and starts the app. */
  async launch({email, schoolId, ...state}: LaunchOptions = {}): Promise<void> {
    const pendingSession = email
      ? await this.devApi.createSession(email, schoolId)
      : undefined;
    await this.quit();
    await this.mergeStoredState({...state, pendingSession});
    await this.page.goto(this.stack.previewUrl);
    await this.page.locator('.phone-screen').waitFor({state: 'attached'});
    await this.page.addStyleTag({content: '.panel-toggle {display: none}'});
  }

  /** Restarts the app. Storage, the keychain, permissions and the network state persist. */
  async relaunch(state: PersistedState = {}): Promise<void> {
    await this.launch(state);
  }

  async quit(): Promise<void> {
    await this.page.goto(`${this.stack.previewUrl}/closed.html`);
  }

  /** Runs callback in the page, so it can use its parameters but no outer variable. */
  async runOnFakes<Result, Argument = undefined>(
    callback: (fakes: FakeServices, argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Awaited<Result>> {
    const fakes = await this.page.evaluateHandle(() => window.phone.services);
    // Playwright types the argument as Unboxed<Argument>, which equals it for plain data.
    return await fakes.evaluate<Result, unknown>(
      callback as (fakes: FakeServices, argument: unknown) => Result,
      argument,
    );
  }

  async setAirplaneMode(isOn: boolean): Promise<void> {
    await this.runOnFakes(
      ({network}, isConnected) => network.setConnected(isConnected),
      !isOn,
    );
  }

  async setHangingNetwork(isOn: boolean): Promise<void> {
    await this.runOnFakes(
      ({network}, isHanging) => network.setHanging(isHanging),
      isOn,
    );
  }

  /** Returns the requests that the app has attempted since its launch. */
  getRequests(): Promise<RecordedRequest[]> {
    return this.runOnFakes(({network}) => network.requests);
  }

  async setInBackground(isInBackground: boolean): Promise<void> {
    await this.page.evaluate(
      value => window.phone.lifecycle.setInBackground(value),
      isInBackground,
    );
  }

  async setFontScale(fontScale: number): Promise<void> {
    await this.page.evaluate(
      value => window.phone.settings.setState({fontScale: value}),
      fontScale,
    );
  }

  /** Waits until the camera is capturing, then shows it text for one frame. */
  async scanCode(text: string): Promise<void> {
    await this.page.waitForFunction(
      () => window.phone.services.camera.state.isActive,
    );
    await this.runOnFakes(({camera}, code) => camera.emitFrame(code), text);
  }

  /** Drags a finger across the middle of target. */
  async swipe(target: Locator, direction: 'left' | 'right'): Promise<void> {
    // A trial action waits until target has stopped moving.
    await target.tap({trial: true});
    const {x, y, width, height} = (await target.boundingBox())!;
    const distance = width * (direction === 'left' ? -0.8 : 0.8);
    const getTouchPoints = (progress: number) => [
      {x: x + width / 2 + distance * (progress - 0.5), y: y + height / 2},
    ];

    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= SWIPE_STEP_COUNT; step++) {
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: getTouchPoints(step / SWIPE_STEP_COUNT),
      });
    }
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
    await session.detach();
  }

  private async mergeStoredState(
    state: PersistedState & {pendingSession?: DevSession},
  ): Promise<void> {
    await this.page.evaluate(
      entries => {
        for (const [name, changes] of entries) {
          const stored = JSON.parse(localStorage.getItem(name) ?? '{}');
          localStorage.setItem(
            name,
            JSON.stringify(Object.assign(stored, changes)),
          );
        }
      },
      Object.entries(state).filter(([, changes]) => changes !== undefined),
    );
  }
}
