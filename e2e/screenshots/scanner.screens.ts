import {alterSignature, expect, queryDatabase, test} from '../support';
import {
  dismissVerdict,
  openScanner,
  openScannerSetup,
  scanForVerdict,
  startScanning,
} from '../support/scanner';

/** One for each variant that capture can take of a state. */
const TICKETS_PER_STATE = 5;

test.use({scenarioOptions: {schoolName: 'Riverton State'}});

async function issueTickets(devApi, ticket) {
  const {data} = await devApi.client.post('/dev/tickets', {
    email: `buyer-${ticket.ticketTypeId.toLowerCase()}@example.com`,
    ...ticket,
  });
  return data.tickets;
}

async function createTicketType(devApi, scenario, ticketType) {
  const {data} = await devApi.client.post('/dev/ticket-types', {
    eventId: scenario.eventIds.nextGame,
    priceCents: 1000,
    capacity: 5000,
    ...ticketType,
  });
  return data.id;
}

function revokeGateRole(stack, scenario) {
  return queryDatabase(
    stack.databaseUrl,
    'DELETE FROM staff_roles WHERE user_id = $1',
    [scenario.logins.gate.user.id],
  );
}

test('setup', async ({capture, device, page, scenario}) => {
  await device.launch({
    email: scenario.emails.gate,
    network: {isHanging: true},
  });
  await openScannerSetup(device);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('scanner-setup-loading');

  await device.relaunch({network: {isHanging: false, isConnected: false}});
  await openScannerSetup(device);
  await expect(page.getByText('Couldn’t load the games')).toBeVisible();
  await capture('scanner-setup-error');

  await page.route('**/api/events?*', route =>
    route.fulfill({json: {events: []}}),
  );
  await device.setAirplaneMode(false);
  await expect(page.getByText('No home games to scan')).toBeVisible();
  await capture('scanner-setup-empty');

  await page.unrouteAll();
  await page.getByRole('button', {name: 'Check again'}).click();
  await expect(page.getByRole('radio', {name: 'North gate'})).toBeVisible();
  await capture('scanner-setup');

  await startScanning(device);
  await expect(page.getByText('Point the camera at a ticket')).toBeVisible();
  await device.setAirplaneMode(true);
  await scanForVerdict(device, scenario.tickets.single.qrPayload);
  await dismissVerdict(device);
  await page.getByRole('button', {name: 'Back'}).click();
  await expect(page.getByText('1 scan is waiting to upload')).toBeVisible();
  await capture('scanner-setup-offline');

  await page.getByRole('radio', {name: /South Plains/}).click();
  await startScanning(device);
  await expect(page.getByText('This game isn’t downloaded')).toBeVisible();
  await capture('scanner-not-downloaded');

  await device.relaunch();
  await page.getByRole('tab', {name: 'Profile'}).click();
  await page.getByRole('button', {name: 'Sign out'}).click();
  await expect(page.getByText('The school won’t get them')).toBeVisible();
  await capture('profile-sign-out-unsynced');
});

test('download', async ({capture, devApi, device, page, scenario, stack}) => {
  const ticketTypeId = await createTicketType(devApi, scenario, {
    kind: 'single',
    name: 'End zone',
  });
  await issueTickets(devApi, {ticketTypeId, count: 2200});
  await page.clock.install();
  // Leaves every page after the first unanswered.
  await page.route('**/manifest?*cursor=*', () => {});
  await device.launch({email: scenario.emails.gate});
  await openScannerSetup(device);
  await startScanning(device);
  await expect(page.getByText(/^2,000 of [\d,]+ tickets$/)).toBeVisible();
  await capture('scanner-download');

  await device.setAirplaneMode(true);
  await page.clock.fastForward(15_000);
  await expect(page.getByText('Download paused')).toBeVisible();
  await capture('scanner-download-paused');

  await page.unrouteAll();
  await device.runOnFakes(({keyValueStorage}) =>
    keyValueStorage.setFailingWrites(true),
  );
  await device.setAirplaneMode(false);
  await expect(page.getByText('Couldn’t save the ticket list')).toBeVisible();
  await capture('scanner-download-storage-full');

  await page.route('**/manifest?*', route =>
    route.fulfill({status: 503, json: {code: 'unavailable', message: ''}}),
  );
  await expect(page.getByText('Couldn’t save the ticket list')).toBeHidden();
  await capture('scanner-download-server-error');

  await page.unrouteAll();
  await revokeGateRole(stack, scenario);
  await expect(page.getByText('Not allowed', {exact: true})).toBeVisible();
  await capture('scanner-not-allowed');
});

test('accepting', async ({capture, devApi, device, page, scenario}) => {
  const count = TICKETS_PER_STATE;
  const seasonPasses = await issueTickets(devApi, {
    ticketTypeId: scenario.ticketTypeIds.footballSeason,
    seat: 'Sec 104 · Row F · Seat 12',
    count,
  });
  const tailgatePasses = await issueTickets(devApi, {
    ticketTypeId: await createTicketType(devApi, scenario, {
      kind: 'tailgate',
      name: 'Tailgate, Lot D',
    }),
    lot: 'Lot D · Space 41',
    count,
  });
  await device.launch({email: scenario.emails.gate});
  await openScanner(device);
  await capture('scanner');
  await device.setAirplaneMode(true);
  const newTickets = await issueTickets(devApi, {
    ticketTypeId: scenario.ticketTypeIds.adult,
    count,
  });

  for (const [stateName, tickets] of Object.entries({
    'scanner-accept': seasonPasses.filter(
      ({eventId}) => eventId === scenario.eventIds.nextGame,
    ),
    'scanner-accept-new-ticket': newTickets,
    'scanner-accept-tailgate': tailgatePasses,
  })) {
    await capture(stateName, {
      prepare: async () =>
        expect(await scanForVerdict(device, tickets.pop().qrPayload)).toMatch(
          /^ACCEPT/,
        ),
    });
  }
  await dismissVerdict(device);
  await page.getByRole('button', {name: 'Turn flashlight on'}).click();
  await capture('scanner-offline');
});

test('rejecting', async ({capture, device, scenario}) => {
  await device.launch({email: scenario.emails.gate});
  await openScanner(device);

  const {crowdUsed, crowdVoided, secondGamePass, single} = scenario.tickets;
  for (const [stateName, qrPayload, reason] of [
    ['scanner-reject-used', crowdUsed.qrPayload, 'Already used'],
    ['scanner-reject-void', crowdVoided.qrPayload, 'Ticket voided'],
    ['scanner-reject-wrong-event', secondGamePass.qrPayload, 'Wrong event'],
    ['scanner-reject-invalid', alterSignature(single.qrPayload), 'Invalid'],
  ]) {
    expect(await scanForVerdict(device, qrPayload)).toContain(reason);
    await capture(stateName);
  }

  await device.runOnFakes(({keyValueStorage}) =>
    keyValueStorage.setFailingWrites(true),
  );
  expect(await scanForVerdict(device, single.qrPayload)).toMatch(/^NOT SAVED/);
  await capture('scanner-not-saved');
});

test('without a camera', async ({capture, device, page, scenario, stack}) => {
  await device.launch({
    email: scenario.emails.gate,
    cameraPermission: {status: 'denied'},
  });
  await openScanner(device);
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await capture('scanner-camera-denied');

  await page.getByRole('button', {name: 'Enter ticket number'}).click();
  const numberField = page.getByRole('textbox', {name: 'Ticket number'});
  await expect(numberField).toBeVisible();
  await capture('scanner-lookup');

  for (const [stateName, ticketNumber, text] of [
    ['scanner-lookup-not-found', scenario.tickets.used.number, /No ticket for/],
    ['scanner-lookup-used', scenario.tickets.crowdUsed.number, /Already used/],
    ['scanner-lookup-valid', scenario.tickets.seasonPass.number, /^Valid$/],
  ]) {
    await numberField.fill(ticketNumber);
    await expect(page.getByText(text)).toBeVisible();
    await capture(stateName);
  }
  await page.getByRole('button', {name: 'Admit', exact: true}).click();
  await expect(page.getByText(/^Last: Season/)).toBeVisible();
  await dismissVerdict(device);

  await device.runOnFakes(({camera}) => {
    camera.permission.setStatus('granted');
    camera.setFailing(true);
  });
  await device.setInBackground(true);
  await device.setInBackground(false);
  await expect(page.getByText('The camera isn’t working')).toBeVisible();
  await capture('scanner-camera-failed');

  await revokeGateRole(stack, scenario);
  await expect(page.getByText('Not allowed', {exact: true})).toBeVisible();
  await capture('scanner-role-revoked');
});
