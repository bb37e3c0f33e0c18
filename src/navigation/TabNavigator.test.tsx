import {screen} from '@testing-library/react-native';
import {launchSignedIn, pressControl} from '../../dev/testing/TestPhone';

it('opens on the Tickets tab', async () => {
  await launchSignedIn();

  expect(screen.getByRole('tab', {name: 'Tickets'})).toBeSelected();
});

it('selects a pressed tab', async () => {
  await launchSignedIn();

  await pressControl('Schedule', 'tab');

  expect(screen.getByRole('tab', {name: 'Schedule'})).toBeSelected();
});
