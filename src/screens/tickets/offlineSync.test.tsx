import {screen} from '@testing-library/react-native';
import {getInstantFromNow, NOW} from '../../../dev/testing/clock';
import {createErrorResponse} from '../../../dev/testing/FakeApi';
import {
  createEventFixture,
  createSchoolFixture,
  createTicketFixture,
} from '../../../dev/testing/fixtures';
import {
  advanceTime,
  launchSignedIn,
  pressControl,
  TestPhone,
} from '../../../dev/testing/TestPhone';
import {DAY_MS, SECOND_MS} from '../../domain/dates';

const OFFLINE_TITLE = 'You’re offline. Your tickets still work.';
const SEAT = 'Seat 12';
const serverData = {
  events: [createEventFixture({startsAt: getInstantFromNow(60 * DAY_MS)})],
  tickets: [createTicketFixture({seat: SEAT})],
};
const walletBody = {...serverData, schools: [createSchoolFixture()]};

const syncFailures = {
  'no network': phone => phone.services.network.setConnected(false),
  'hanging requests': phone => phone.services.network.setHanging(true),
  'a 503': phone =>
    phone.api.overrideAll(createErrorResponse(503, 'unavailable')),
  'a Wi-Fi login page with status 200': phone =>
    phone.api.overrideAll({status: 200, body: '<html>Log in</html>'}),
  'a Wi-Fi login page with status 401': phone =>
    phone.api.overrideAll({status: 401, body: '<html>Log in</html>'}),
  'JSON of another shape': phone => phone.api.overrideAll({body: {ok: true}}),
  'a ticket without its event': phone =>
    phone.api.on('GET /me/tickets', {body: {...walletBody, events: []}}),
  'a keychain that throws': phone =>
    phone.services.secureStorage.setFailing(true),
};

describe.each(Object.entries(syncFailures))('with %s', (_name, breakSync) => {
  async function relaunchWithFailure() {
    const phone = await launchSignedIn(serverData);
    phone.quit();
    breakSync(phone);
    await phone.launch();
    return phone;
  }

  it('shows the stored tickets at once', async () => {
    await relaunchWithFailure();

    expect(screen.getByText(SEAT)).toBeOnTheScreen();
  });

  it('shows the offline banner with the last synced time', async () => {
    await relaunchWithFailure();

    await advanceTime(16 * SECOND_MS);

    expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen();
    expect(screen.getByText('Last synced today at 4:00 PM')).toBeOnTheScreen();
  });

  it('still has the tickets on the third launch', async () => {
    const phone = await relaunchWithFailure();
    await advanceTime(32 * SECOND_MS);
    await phone.launch();
    await advanceTime(32 * SECOND_MS);

    await phone.launch();

    expect(screen.getByText(SEAT)).toBeOnTheScreen();
  });
});

describe('retention', () => {
  async function relaunchOfflineAfter(dayCount) {
    const phone = await launchSignedIn(serverData);
    await phone.setConnected(false);
    jest.setSystemTime(NOW + dayCount * DAY_MS);
    await phone.launch();
    return phone;
  }

  it('shows tickets that were synced 29 days ago', async () => {
    await relaunchOfflineAfter(29);

    expect(screen.getByText(SEAT)).toBeOnTheScreen();
  });

  it('asks to reconnect 31 days after the last sync', async () => {
    await relaunchOfflineAfter(31);

    expect(
      screen.getByText('Connect to reload your tickets'),
    ).toBeOnTheScreen();
  });

  it('removes the tickets from storage after 31 days', async () => {
    const phone = await relaunchOfflineAfter(31);

    const entries = await phone.services.keyValueStorage.getAllEntries();

    expect(JSON.stringify(entries)).not.toContain(SEAT);
  });

  it('counts the 30 days from a sync that found no change', async () => {
    const phone = new TestPhone();
    await phone.storeSession(serverData);
    phone.api.on('GET /me/tickets', {body: walletBody, headers: {etag: '"1"'}});
    await phone.launch();
    jest.setSystemTime(NOW + 20 * DAY_MS);
    phone.api.on('GET /me/tickets', {status: 304});
    await phone.launch();
    await phone.setConnected(false);
    jest.setSystemTime(NOW + 40 * DAY_MS);

    await phone.launch();

    expect(screen.getByText(SEAT)).toBeOnTheScreen();
  });
});

describe('sync', () => {
  it('says Ready offline once the tickets are stored', async () => {
    await launchSignedIn(serverData);

    expect(screen.getByText('Ready offline')).toBeOnTheScreen();
  });

  it('sends the stored ETag after a relaunch', async () => {
    const phone = new TestPhone();
    await phone.storeSession(serverData);
    phone.api.on('GET /me/tickets', {body: walletBody, headers: {etag: '"1"'}});
    await phone.launch();

    await phone.launch();

    const request = phone.api.getRequests('GET /me/tickets').at(-1);
    expect(request.headers['If-None-Match']).toBe('"1"');
  });

  it('runs on reconnect', async () => {
    const phone = await launchSignedIn();
    await phone.setConnected(false);
    phone.serve(serverData);

    await phone.setConnected(true);

    expect(await screen.findByText(SEAT)).toBeOnTheScreen();
  });

  it('runs on return to the foreground', async () => {
    const phone = await launchSignedIn();
    await phone.setAppState('background');
    phone.serve(serverData);

    await phone.setAppState('active');

    expect(await screen.findByText(SEAT)).toBeOnTheScreen();
  });

  it('retries a failed read once', async () => {
    const phone = new TestPhone();
    await phone.storeSession();
    phone.api.overrideAll(createErrorResponse(503, 'unavailable'));
    await phone.launch();

    await advanceTime(10 * SECOND_MS);

    expect(phone.api.getRequests('GET /me/tickets')).toHaveLength(2);
  });

  it('clears the offline banner when the server recovers', async () => {
    const phone = await launchSignedIn(serverData);
    phone.api.overrideAll(createErrorResponse(503, 'unavailable'));
    await phone.launch();
    await advanceTime(SECOND_MS);
    phone.api.overrideAll(undefined);

    await advanceTime(16 * SECOND_MS);

    expect(screen.getByText('Ready offline')).toBeOnTheScreen();
  });

  it('warns instead of saying Ready offline when storage is full', async () => {
    const phone = new TestPhone();
    await phone.storeSession(serverData);
    phone.api.on('GET /me/tickets', () => {
      phone.services.keyValueStorage.setFailingWrites(true);
      return {body: walletBody};
    });

    await phone.launch();

    expect(screen.getByText('Not saved for offline use')).toBeOnTheScreen();
    expect(screen.queryByText('Ready offline')).toBeNull();
  });
});

describe('launch', () => {
  it('offers a retry when storage cannot be read', async () => {
    const phone = await launchSignedIn(serverData);
    phone.services.keyValueStorage.setFailingReads(true);
    await phone.launch();
    phone.services.keyValueStorage.setFailingReads(false);

    await pressControl('Retry');

    expect(await screen.findByText(SEAT)).toBeOnTheScreen();
  });

  it('signs out on a 401 from the API', async () => {
    const phone = await launchSignedIn(serverData);
    phone.api.overrideAll(createErrorResponse(401, 'unauthorized'));

    await phone.launch();

    expect(await screen.findByText('Find your school')).toBeOnTheScreen();
  });

  it('explains the sign-out after a 401', async () => {
    const phone = await launchSignedIn(serverData);
    phone.api.overrideAll(createErrorResponse(401, 'unauthorized'));

    await phone.launch();

    expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
  });
});
