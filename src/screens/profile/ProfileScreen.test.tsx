import {fireEvent, screen, within} from '@testing-library/react-native';
import {
  confirmCash,
  launchIntoCheckout,
} from '../../../dev/testing/boxOfficeSteps';
import {createErrorResponse} from '../../../dev/testing/FakeApi';
import {
  createEventFixture,
  createSchoolFixture,
  createTicketFixture,
  createUserFixture,
} from '../../../dev/testing/fixtures';
import {
  advanceTime,
  launchSignedIn,
  pressControl,
} from '../../../dev/testing/TestPhone';
import appConfig from '../../../app.json';
import {saveQueuedScan} from '../../storage/queuedScans';

const ticketData = {
  events: [createEventFixture()],
  tickets: [createTicketFixture()],
};

async function openProfile(data?) {
  const phone = await launchSignedIn(data);
  await pressControl('Profile', 'tab');
  return phone;
}

function openProfileWithRoles(...roles) {
  return openProfile({user: createUserFixture({roles: ['fan', ...roles]})});
}

function queryButton(name) {
  return screen.queryByRole('button', {name});
}

it('shows the email, the school and the version', async () => {
  await openProfile();

  expect(screen.getByText('fan@example.com')).toBeOnTheScreen();
  expect(queryButton('School, Riverton State')).toBeOnTheScreen();
  expect(screen.getByText(`Homestand ${appConfig.version}`)).toBeOnTheScreen();
});

describe('Staff mode', () => {
  it('has no entry for a fan', async () => {
    await openProfileWithRoles();

    expect(screen.queryByText('Staff mode')).not.toBeOnTheScreen();
  });

  it.each([
    [['gate'], ['Gate scanner']],
    [['boxoffice'], ['Box office']],
    [
      ['boxoffice', 'gate'],
      ['Gate scanner', 'Box office'],
    ],
  ])('lists for the roles %j only %j', async (roles, expectedLabels) => {
    await openProfileWithRoles(...roles);

    await pressControl('Staff mode');

    const tools = screen.getAllByRole('button', {
      name: /Gate scanner|Box office/,
    });
    expect(tools.map(tool => tool.props.accessibilityLabel)).toEqual(
      expectedLabels,
    );
  });

  it('opens after an offline launch', async () => {
    const phone = await openProfileWithRoles('gate');
    await phone.setConnected(false);
    await phone.launch();

    await pressControl('Profile', 'tab');
    await pressControl('Staff mode');

    expect(queryButton('Gate scanner')).toBeEnabled();
  });

  it('explains a role that was revoked while it was open', async () => {
    const phone = await openProfileWithRoles('gate');
    await pressControl('Staff mode');
    await phone.setAppState('background');

    phone.serve();
    await phone.setAppState('active');

    expect(await screen.findByText('No staff access')).toBeOnTheScreen();
  });
});

describe('change of school', () => {
  const birchCreek = createSchoolFixture({
    id: 'school-2',
    name: 'Birch Creek Academy',
  });

  async function openSchoolList() {
    const phone = await openProfileWithRoles('gate');
    phone.api.on('GET /schools', {
      body: {schools: [birchCreek, createSchoolFixture()], nextCursor: null},
    });
    phone.api.on('PATCH /me', {
      body: createUserFixture({schoolId: birchCreek.id}),
    });
    await pressControl(/^School,/);
    return phone;
  }

  it('marks the current school', async () => {
    await openSchoolList();

    expect(
      await screen.findByRole('button', {name: /Riverton State.*Your school/}),
    ).toBeOnTheScreen();
  });

  it('saves the school and returns to Profile', async () => {
    const phone = await openSchoolList();

    await pressControl(/Birch Creek Academy/);

    expect(phone.api.getRequests('PATCH /me')[0].body).toEqual({
      schoolId: 'school-2',
    });
    expect(queryButton('School, Birch Creek Academy')).toBeOnTheScreen();
  });

  it('removes Staff mode at a school without a role', async () => {
    await openSchoolList();

    await pressControl(/Birch Creek Academy/);

    expect(queryButton('Staff mode')).not.toBeOnTheScreen();
  });

  it('reports a failure and keeps the school', async () => {
    const phone = await openSchoolList();
    phone.api.on('PATCH /me', createErrorResponse(500, 'internal_error'));

    await pressControl(/Birch Creek Academy/);

    expect(screen.getByText('Couldn’t change your school')).toBeOnTheScreen();
    expect(queryButton(/Riverton State.*Your school/)).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  async function confirmSignOut() {
    const sheet = within(screen.getByLabelText('Sign out?'));
    fireEvent.press(sheet.getByRole('button', {name: 'Sign out'}));
    await advanceTime();
  }

  it('names its consequence before it happens', async () => {
    const phone = await openProfile();

    await pressControl('Sign out');

    expect(screen.getByText('Your tickets leave this phone')).toBeOnTheScreen();
    expect(await phone.services.secureStorage.getToken()).not.toBeNull();
  });

  it('warns offline that no ticket can be shown afterwards', async () => {
    const phone = await openProfile();
    await phone.setConnected(false);

    await pressControl('Sign out');

    expect(
      screen.getByText(/won’t be able to show a ticket/),
    ).toBeOnTheScreen();
  });

  it('warns about gate scans that have not uploaded', async () => {
    const phone = await openProfileWithRoles('gate');
    await saveQueuedScan(phone.services.keyValueStorage, 'user-1', {
      id: 'scan-1',
      eventId: 'event-1',
      scannedAt: new Date().toISOString(),
      result: 'reject_invalid',
    });
    await phone.setConnected(false);
    await phone.launch();
    await pressControl('Profile', 'tab');

    await pressControl('Sign out');

    expect(
      screen.getByText('1 gate scan that hasn’t synced'),
    ).toBeOnTheScreen();
  });

  it('warns about a box-office sale without an outcome', async () => {
    const phone = await launchIntoCheckout();
    phone.api.on('POST /orders', {status: 502, body: 'Bad Gateway'});
    await confirmCash();
    await phone.launch();
    await pressControl('Profile', 'tab');

    await pressControl('Sign out');

    expect(screen.getByText('A sale isn’t finished')).toBeOnTheScreen();
  });

  it('does not show the notice for an expired session', async () => {
    await openProfile();
    await pressControl('Sign out');

    await confirmSignOut();

    expect(screen.queryByText('You were signed out')).not.toBeOnTheScreen();
  });

  it('wipes the phone without a connection', async () => {
    const phone = await openProfile(ticketData);
    await phone.setConnected(false);
    await pressControl('Sign out');

    await confirmSignOut();

    expect(screen.getByText('Find your school')).toBeOnTheScreen();
    expect(await phone.services.secureStorage.getToken()).toBeNull();
    expect(await phone.services.keyValueStorage.getAllKeys()).toEqual([
      'formatVersion',
    ]);
  });

  it('cancels the reminders', async () => {
    const phone = await openProfile(ticketData);
    expect(phone.services.reminders.state.scheduled).toHaveLength(1);
    await pressControl('Sign out');

    await confirmSignOut();

    expect(phone.services.reminders.state.scheduled).toEqual([]);
  });
});

describe('account deletion', () => {
  async function openDeletionSheet() {
    const phone = await openProfile(ticketData);
    phone.api.on('DELETE /me', {});
    await pressControl('Delete account');
    return phone;
  }

  it('names the upcoming tickets before it sends a request', async () => {
    const phone = await openDeletionSheet();

    expect(screen.getByText('1 upcoming ticket')).toBeOnTheScreen();
    expect(phone.api.getRequests('DELETE /me')).toEqual([]);
  });

  it('deletes the account and signs out', async () => {
    const phone = await openDeletionSheet();

    await pressControl('Delete my account');

    expect(phone.api.getRequests('DELETE /me')).toHaveLength(1);
    expect(screen.getByText('Your account was deleted')).toBeOnTheScreen();
    expect(screen.getByText('Find your school')).toBeOnTheScreen();
  });

  it('stays signed in and says so when it fails', async () => {
    const phone = await openDeletionSheet();
    phone.api.on('DELETE /me', createErrorResponse(500, 'internal_error'));

    await pressControl('Delete my account');

    expect(
      await screen.findByText('Couldn’t delete your account'),
    ).toBeOnTheScreen();
    expect(await phone.services.secureStorage.getToken()).not.toBeNull();
  });

  it('cannot be closed while the request is in flight', async () => {
    const phone = await openDeletionSheet();
    phone.services.network.setHanging(true);
    await pressControl('Delete my account');

    await pressControl('Close');

    expect(screen.getByText('Delete your account?')).toBeOnTheScreen();
  });

  it('is disabled offline, with the reason', async () => {
    const phone = await openDeletionSheet();

    await phone.setConnected(false);

    expect(queryButton('Delete my account')).toBeDisabled();
    expect(
      screen.getByText('Connect to delete your account.'),
    ).toBeOnTheScreen();
  });
});
