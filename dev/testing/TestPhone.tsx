import {act, fireEvent, render, screen} from '@testing-library/react-native';
import type {PropsWithChildren} from 'react';
import {AppState, type AppStateStatus} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from '../../App';
import type {School, SchoolEvent, Ticket, User} from '../../src/domain/models';
import {createUserStorage, saveAccount} from '../../src/storage/account';
import {createFakeServices} from '../fakes/createFakeServices';
import {FakeApi} from './FakeApi';
import {createSchoolFixture, createUserFixture} from './fixtures';

const frame = {x: 0, y: 0, width: 390, height: 844};
const insets = {top: 47, right: 0, bottom: 34, left: 0};

function TestSafeArea({children}: PropsWithChildren) {
  return (
    <SafeAreaProvider initialMetrics={{frame, insets}}>
      {children}
    </SafeAreaProvider>
  );
}

export interface ServerData {
  user?: User;
  school?: School;
  otherSchools?: School[];
  events?: SchoolEvent[];
  tickets?: Ticket[];
}

/** Runs the timers and promises that are due within durationMs. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the control with that accessible name, and lets the result render. */
export async function pressControl(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, {name}));
  await advanceTime();
}

/** Reports a layout to the view with testID; Jest computes none. */
export function reportLayout(testID: string, size = frame): void {
  fireEvent(screen.getByTestId(testID), 'layout', {
    nativeEvent: {layout: size},
  });
}

/** The whole app on fakes. Its storage survives relaunches. */
export class TestPhone {
  readonly api = new FakeApi();
  readonly services = createFakeServices({
    apiUrl: 'https://api.example.com',
    httpAdapter: this.api.adapter,
  });
  private unmountApp: (() => void) | undefined;

  /** Scripts the routes that every signed-in launch calls. */
  serve({
    user = createUserFixture(),
    school = createSchoolFixture(),
    otherSchools = [],
    events = [],
    tickets = [],
  }: ServerData = {}): void {
    const schools = [school, ...otherSchools];
    this.api.on('GET /me', {body: user});
    this.api.on('GET /me/tickets', {body: {tickets, events, schools}});
    this.api.on('GET /me/plans', {body: {plans: []}});
    this.api.on('GET /events', ({query}) => ({
      body: {events: events.filter(event => event.schoolId === query.schoolId)},
    }));
    this.api.on('PUT /me/push-token', {});
    this.api.on('DELETE /me/push-token', {});
    this.api.on('DELETE /auth/session', {});
  }

  /** Stores a session, as an earlier sign-in would have, and serves data. */
  async storeSession(data: ServerData = {}): Promise<void> {
    const {user = createUserFixture(), school = createSchoolFixture()} = data;
    const {secureStorage, keyValueStorage} = this.services;
    await secureStorage.setToken(`token-${user.id}`);
    await saveAccount(createUserStorage(keyValueStorage), {user, school});
    this.serve(data);
  }

  /** Kills the app if it is running. */
  quit(): void {
    this.unmountApp?.();
    this.unmountApp = undefined;
    // Clearing the timers also rewinds the fake clock.
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
    jest.mocked(AppState.addEventListener).mockClear();
  }

  async launch(): Promise<void> {
    this.quit();
    this.unmountApp = render(
      <App services={this.services} SafeAreaRoot={TestSafeArea} />,
    ).unmount;
    // The first pass restores the session; the second delivers the first sync.
    await advanceTime();
    await advanceTime();
  }

  async setAppState(status: AppStateStatus): Promise<void> {
    const {calls} = jest.mocked(AppState.addEventListener).mock;
    act(() => {
      calls
        .filter(([type]) => type === 'change')
        .forEach(([, listener]) => listener(status));
    });
    await advanceTime();
  }

  async setConnected(isConnected: boolean): Promise<void> {
    act(() => this.services.network.setConnected(isConnected));
    await advanceTime();
  }
}

export async function launchSignedIn(data?: ServerData): Promise<TestPhone> {
  const phone = new TestPhone();
  await phone.storeSession(data);
  await phone.launch();
  return phone;
}
