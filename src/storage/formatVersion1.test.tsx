import {screen} from '@testing-library/react-native';
import storedEntries from '../../dev/testing/storageFormat1.json';
import {TestGate} from '../../dev/testing/TestGate';
import {pressControl, TestPhone} from '../../dev/testing/TestPhone';
import {migrateStorage} from './migrations';

// storageFormat1.json is what release 1.0.0 stored. Never edit it: when the
// format changes, add the migration that makes these tests pass.

async function launchOfflineOnFormat1() {
  const phone = new TestPhone();
  await phone.services.keyValueStorage.setMany(storedEntries);
  phone.services.network.setConnected(false);
  await phone.launch();
}

async function startOfflineGateOnFormat1() {
  const gate = new TestGate();
  await gate.storage.setMany(storedEntries);
  await migrateStorage(gate.storage);
  await gate.setConnected(false);
  return gate.start();
}

it('opens the stored tickets', async () => {
  await launchOfflineOnFormat1();

  expect(screen.getByText('Sec 104 · Row F · Seat 12')).toBeOnTheScreen();
});

it('opens the stored schedule', async () => {
  await launchOfflineOnFormat1();

  await pressControl('Schedule', 'tab');

  expect(screen.getByText('Home · Hawk Stadium')).toBeOnTheScreen();
});

it('opens the stored payment plans', async () => {
  await launchOfflineOnFormat1();

  await pressControl('Payments', 'tab');

  expect(screen.getByText('$200.00')).toBeOnTheScreen();
});

it('opens the stored manifest with its admissions', async () => {
  const gate = await startOfflineGateOnFormat1();

  expect(gate.manifestState).toMatchObject({
    phase: 'ready',
    ticketCount: 3,
    admittedCount: 2,
  });
});

it('opens the stored scan queue', async () => {
  const gate = await startOfflineGateOnFormat1();

  expect(gate.unsyncedCount).toBe(1);
});
