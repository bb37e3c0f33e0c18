import notifee, {AuthorizationStatus} from 'react-native-notify-kit';
import {createPushService} from './push';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const {AUTHORIZED, DENIED, NOT_DETERMINED, PROVISIONAL} = AuthorizationStatus;

function mockStatus(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({authorizationStatus});
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['granted', AUTHORIZED],
  ['denied', DENIED],
])('returns the answer %s and no token', async (permission, answer) => {
  mockStatus(NOT_DETERMINED);
  notifee.requestPermission.mockResolvedValue({authorizationStatus: answer});

  expect(await createPushService().register()).toEqual({
    permission,
    token: null,
  });
});

it('does not prompt again after a refusal', async () => {
  mockStatus(DENIED);

  await createPushService().register();

  expect(notifee.requestPermission).not.toHaveBeenCalled();
});

it('treats a provisional authorization as granted', async () => {
  mockStatus(PROVISIONAL);

  expect((await createPushService().register()).permission).toBe('granted');
});

it('rejects when the prompt fails', async () => {
  mockStatus(NOT_DETERMINED);
  notifee.requestPermission.mockRejectedValue(new Error('no activity'));

  await expect(createPushService().register()).rejects.toThrow('no activity');
});
