import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {getInstantFromNow} from '../../../dev/testing/clock';
import {createErrorResponse} from '../../../dev/testing/FakeApi';
import {FakeGateApi} from '../../../dev/testing/FakeGateApi';
import {
  createEventFixture,
  createUserFixture,
} from '../../../dev/testing/fixtures';
import {
  createManifestTicket,
  createServerId,
} from '../../../dev/testing/signedTickets';
import {
  advanceTime,
  launchSignedIn,
  pressControl,
} from '../../../dev/testing/TestPhone';
import {DAY_MS} from '../../domain/dates';

const SECOND_EVENT = createEventFixture({
  id: createServerId('event2'),
  opponent: 'South Plains',
  startsAt: getInstantFromNow(8 * DAY_MS),
});

let server;
let phone;
let account;

async function launchStaff({event = {}, otherEvents = [SECOND_EVENT]} = {}) {
  server = new FakeGateApi(5);
  account = {
    user: createUserFixture({roles: ['fan', 'gate']}),
    events: [
      createEventFixture({id: server.eventId, ...event}),
      ...otherEvents,
    ],
  };
  phone = await launchSignedIn(account);
  server.serve(phone.api);
}

async function openSetup() {
  await pressControl('Profile', 'tab');
  await pressControl(/Staff mode/);
  await pressControl(/Gate scanner/);
}

async function openScanner() {
  await openSetup();
  await pressControl('North gate', 'radio');
  await pressControl('Start scanning');
  await advanceTime();
}

async function scanCode(text) {
  act(() => phone.services.camera.emitFrame(text));
  await advanceTime();
}

async function lookUpNumber(text) {
  await pressControl('Enter ticket number');
  fireEvent.changeText(screen.getByLabelText('Ticket number'), text);
}

async function listStoredKeys(prefix) {
  const keys = await phone.services.keyValueStorage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

describe('setup', () => {
  it('lists only home games that can still admit fans', async () => {
    await launchStaff({
      otherEvents: [
        {opponent: 'Away', home: false},
        {opponent: 'Cancelled', status: 'cancelled'},
        {opponent: 'Past', startsAt: getInstantFromNow(-DAY_MS)},
      ].map(event => createEventFixture({id: event.opponent, ...event})),
    });

    await openSetup();

    expect(screen.getAllByRole('radio', {name: /vs |at /})).toHaveLength(1);
  });

  it('needs a gate before scanning starts', async () => {
    await launchStaff();

    await openSetup();

    expect(
      screen.getByRole('button', {name: 'Choose your gate'}),
    ).toBeDisabled();
  });

  it('scans an event that lists no gates', async () => {
    await launchStaff({event: {gates: []}});
    await openSetup();

    await pressControl('Start scanning');
    await advanceTime();
    await scanCode(server.getQrPayload(0));

    expect([...server.scans.values()]).toMatchObject([
      {gate: 'Main', result: 'accept'},
    ]);
  });

  it('marks a game as ready offline after its download', async () => {
    await launchStaff();
    await openScanner();

    await pressControl('Back');

    expect(
      await screen.findByRole('radio', {name: 'Ready offline'}),
    ).toBeOnTheScreen();
  });

  it('says that a game is not downloaded when opened offline', async () => {
    await launchStaff();
    await openSetup();
    await phone.setConnected(false);

    await pressControl('North gate', 'radio');
    await pressControl('Start scanning');

    expect(screen.getByText('This game isn’t downloaded')).toBeOnTheScreen();
  });

  it('says "Not allowed" when the download gets a 403', async () => {
    await launchStaff();
    phone.api.on(server.manifestRoute, createErrorResponse(403, 'forbidden'));

    await openScanner();

    expect(screen.getByText('Not allowed')).toBeOnTheScreen();
  });

  it('opens the camera after Retry', async () => {
    await launchStaff();
    phone.api.on(server.manifestRoute, createErrorResponse(500, 'internal'));
    await openScanner();
    server.serve(phone.api);

    await pressControl('Retry');

    expect(screen.getByText('Point the camera at a ticket')).toBeOnTheScreen();
  });
});

describe('verdicts', () => {
  beforeEach(async () => {
    await launchStaff();
    server.putTicket(createManifestTicket(1, {typeKey: 2, lot: 'Lot C'}));
    await openScanner();
  });

  it('announces ACCEPT with the ticket type', async () => {
    await scanCode(server.getQrPayload(1));

    expect(screen.getByText('Tailgate')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'ACCEPT. Tailgate. Lot\u00A0C',
    );
  });

  it('clears ACCEPT by itself', async () => {
    await scanCode(server.getQrPayload(0));

    await advanceTime(1500);

    expect(screen.queryByText('ACCEPT')).not.toBeOnTheScreen();
  });

  it('keeps a cleared ACCEPT as the last scan', async () => {
    await scanCode(server.getQrPayload(0));

    await advanceTime(1500);

    expect(screen.getByText('Last: Single · 48213 00000')).toBeOnTheScreen();
  });

  it('keeps REJECT until it is tapped', async () => {
    await scanCode('https://example.com');
    await advanceTime(10_000);

    await pressControl(/^REJECT\. Invalid ticket/);

    expect(screen.queryByText('REJECT')).not.toBeOnTheScreen();
  });

  it('vibrates differently for ACCEPT and REJECT', async () => {
    await scanCode(server.getQrPayload(0));
    await scanCode('https://example.com');

    expect(phone.services.haptics.state.patterns).toEqual(['success', 'error']);
  });

  it('says when and where a ticket was used, in the school’s time', async () => {
    server.markUsed(server.tickets[0].id, 'South');

    await scanCode(server.getQrPayload(0));

    expect(screen.getByText('4:00 PM at South gate')).toBeOnTheScreen();
  });

  it('names the game of a ticket for another event', async () => {
    await scanCode(server.getQrPayload(7, SECOND_EVENT.id));

    expect(
      screen.getByText('For Football vs South Plains · Oct 23'),
    ).toBeOnTheScreen();
  });

  it('shows NOT SAVED in place of ACCEPT when storage fails', async () => {
    phone.services.keyValueStorage.setFailingWrites(true);

    await scanCode(server.getQrPayload(0));

    expect(screen.getByText('NOT SAVED')).toBeOnTheScreen();
    expect(phone.services.haptics.state.patterns).toEqual(['error']);
  });

  it('counts an offline admission as admitted and unsynced', async () => {
    await phone.setConnected(false);
    await scanCode(server.getQrPayload(0));

    await advanceTime(60_000);

    expect(screen.getByLabelText('1 Admitted')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 Unsynced')).toBeOnTheScreen();
  });

  it('shows the list’s age offline', async () => {
    await phone.setConnected(false);

    await advanceTime(60_000);

    expect(screen.getByText('Offline · list from 4:00 PM')).toBeOnTheScreen();
  });

  it('stops calling the list up to date while requests hang', async () => {
    phone.services.network.setHanging(true);

    await advanceTime(8000);

    expect(screen.getByText('Updating · list from 4:00 PM')).toBeOnTheScreen();
  });

  it('stops the camera when the gate role is revoked', async () => {
    phone.api.on(server.manifestRoute, createErrorResponse(403, 'forbidden'));

    await advanceTime(2000);

    expect(screen.getByText('Not allowed')).toBeOnTheScreen();
    expect(phone.services.camera.state.isActive).toBe(false);
  });
});

describe('the camera', () => {
  beforeEach(() => launchStaff());

  it('is not asked for during setup', async () => {
    await openSetup();

    expect(phone.services.camera.permission.state.promptCount).toBe(0);
  });

  it('links to Settings when it is denied', async () => {
    phone.services.camera.permission.setPromptAnswer('denied');
    await openScanner();

    await pressControl('Open Settings');

    expect(phone.services.systemSettings.state.openCount).toBe(1);
  });

  it('starts on return from Settings', async () => {
    phone.services.camera.permission.setStatus('denied');
    await openScanner();

    await phone.setAppState('background');
    phone.services.camera.permission.setStatus('granted');
    await phone.setAppState('active');

    expect(phone.services.camera.state.isActive).toBe(true);
  });

  it('pauses in the background', async () => {
    await openScanner();

    await phone.setAppState('background');

    expect(phone.services.camera.state.isActive).toBe(false);
  });

  it('restarts on Retry after a failure', async () => {
    phone.services.camera.setFailing(true);
    await openScanner();
    phone.services.camera.setFailing(false);

    await pressControl('Retry');

    expect(phone.services.camera.state.isActive).toBe(true);
  });

  it('turns the torch on', async () => {
    await openScanner();

    await pressControl('Turn flashlight on');

    expect(phone.services.camera.state.isTorchOn).toBe(true);
  });

  it('has no flashlight button on a phone without a torch', async () => {
    phone.services.camera.setState({hasTorch: false});

    await openScanner();

    expect(screen.queryByRole('button', {name: /flashlight/})).toBeNull();
  });

  it('keeps the screen awake', async () => {
    await openScanner();

    expect(phone.services.wakeLock.state.isHeld).toBe(true);
  });

  it('lets the screen sleep once the scanner is closed', async () => {
    await openScanner();

    await pressControl('Back');

    expect(phone.services.wakeLock.state.isHeld).toBe(false);
  });
});

describe('manual lookup', () => {
  beforeEach(async () => {
    await launchStaff();
    server.putTicket(createManifestTicket(1, {status: 'refunded'}));
    phone.services.camera.permission.setStatus('denied');
    await openScanner();
  });

  it('admits a ticket offline and queues the scan', async () => {
    await phone.setConnected(false);
    await lookUpNumber(' 48213-00000 ');

    await pressControl('Admit');

    expect(screen.getByText('ACCEPT')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 Unsynced')).toBeOnTheScreen();
  });

  it('shows why a ticket cannot be admitted', async () => {
    await lookUpNumber('4821300001');

    expect(screen.getByText('Ticket refunded')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Admit'})).toBeDisabled();
  });

  it.each([
    ['9999999999', /^No ticket for this game has that number/],
    ['48213000001', /^That’s too many digits/],
  ])('explains why %s finds nothing', async (text, message) => {
    await lookUpNumber(text);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('unsynced scans', () => {
  beforeEach(async () => {
    await launchStaff();
    await openScanner();
    await phone.setConnected(false);
    await scanCode(server.getQrPayload(0));
    await advanceTime(1500);
  });

  async function expireSession() {
    phone.api.overrideAll(createErrorResponse(401, 'unauthorized'));
    await phone.setConnected(true);
    phone.api.overrideAll(undefined);
  }

  it('upload after the scanner is closed', async () => {
    await pressControl('Back');
    await pressControl('Back');

    await phone.setConnected(true);

    expect(server.scans.size).toBe(1);
  });

  it('are counted on the setup screen', async () => {
    await pressControl('Back');

    expect(screen.getByText('1 scan is waiting to upload')).toBeOnTheScreen();
  });

  it('still count as used after a relaunch offline', async () => {
    await phone.launch();
    await openScanner();

    await scanCode(server.getQrPayload(0));

    expect(screen.getByText('Already used')).toBeOnTheScreen();
  });

  it('outlive an expired session, unlike the manifest', async () => {
    await expireSession();

    expect(await listStoredKeys('scans/user-1/')).toHaveLength(1);
    expect(await listStoredKeys('user/')).toEqual([]);
  });

  it('upload when that user signs in again', async () => {
    await expireSession();

    await phone.storeSession(account);
    await phone.launch();

    expect(server.scans.size).toBe(1);
  });

  it('are removed with the manifest after 30 days', async () => {
    jest.setSystemTime(Date.now() + 31 * DAY_MS);

    await phone.launch();

    expect(await listStoredKeys('scans/')).toEqual([]);
    expect(await listStoredKeys('user/manifests/')).toEqual([]);
  });
});
