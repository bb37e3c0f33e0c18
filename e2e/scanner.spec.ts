import {
  alterSignature,
  decodeQrCode,
  expect,
  queryDatabase,
  test,
} from './support';
import {openScanner, scanForVerdict} from './support/scanner';

function getCounter(page, name) {
  return page.getByRole('group', {name, exact: true});
}

function listScans(stack, scenario) {
  return queryDatabase(
    stack.databaseUrl,
    'SELECT gate, result, flagged FROM scans WHERE event_id = $1 ORDER BY scanned_at',
    [scenario.eventIds.nextGame],
  );
}

test.beforeEach(async ({device, page, scenario}) => {
  await page.clock.install();
  await device.launch({email: scenario.emails.gate});
  await openScanner(device);
});

test('accepts a valid ticket once', async ({device, page, scenario}) => {
  const {qrPayload} = scenario.tickets.seasonPass;

  expect(await scanForVerdict(device, qrPayload)).toMatch(/^ACCEPT\. Season/);
  await page.clock.fastForward(2000);

  expect(await scanForVerdict(device, qrPayload)).toMatch(
    /^REJECT\. Already used\. .+ at North gate$/,
  );
});

test('queues a wrong-event scan offline and uploads it on reconnect', async ({
  device,
  page,
  scenario,
  stack,
}) => {
  await device.setAirplaneMode(true);

  expect(
    await scanForVerdict(device, scenario.tickets.secondGamePass.qrPayload),
  ).toMatch(/^REJECT\. Wrong event/);
  await expect(getCounter(page, '1 Unsynced')).toBeVisible();
  await device.setAirplaneMode(false);

  await expect(getCounter(page, '0 Unsynced')).toBeVisible();
  expect(await listScans(stack, scenario)).toEqual([
    {gate: 'North', result: 'reject_wrong_event', flagged: false},
  ]);
});

test('rejects an altered signature', async ({device, scenario}) => {
  const alteredPayload = alterSignature(scenario.tickets.single.qrPayload);

  expect(await scanForVerdict(device, alteredPayload)).toMatch(
    /^REJECT\. Invalid ticket/,
  );
});

test('admits the QR on the fan’s screen, which then turns to Used', async ({
  createDevice,
  device,
  scenario,
}) => {
  const fan = await createDevice();
  await fan.page.clock.install();
  await fan.launch({email: scenario.emails.fan});
  await fan.page.getByRole('button', {name: '3 tickets'}).click();
  await expect.poll(() => decodeQrCode(fan.page)).not.toBeNull();

  const verdict = await scanForVerdict(device, await decodeQrCode(fan.page));
  await expect(getCounter(device.page, '0 Unsynced')).toBeVisible();
  await fan.page.clock.fastForward(15_000);

  expect(verdict).toMatch(/^ACCEPT/);
  await expect(fan.page.getByText(/^Scanned .+ North gate$/)).toBeVisible();
});

test('rejects offline a ticket that another gate admitted earlier', async ({
  createDevice,
  device,
  page,
  scenario,
}) => {
  const {qrPayload} = scenario.tickets.single;
  const admittedCounter = page.getByRole('group', {name: /Admitted$/});
  const initialCount = await admittedCounter.textContent();
  const southGate = await createDevice();
  await southGate.launch({email: scenario.emails.staff});
  await openScanner(southGate, 'South gate');

  await scanForVerdict(southGate, qrPayload);
  await expect(admittedCounter).not.toHaveText(initialCount);
  await device.setAirplaneMode(true);

  expect(await scanForVerdict(device, qrPayload)).toMatch(/at South gate$/);
});
