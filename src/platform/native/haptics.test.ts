import {Platform, Vibration} from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import {createHapticsService} from './haptics';

jest.mock('react-native-haptic-feedback', () => ({
  triggerPattern: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('plays two short pulses for success', () => {
    createHapticsService().trigger('success');

    expect(HapticFeedback.triggerPattern.mock.lastCall[0]).toMatchObject([
      {time: 0, duration: 40},
      {time: 80, duration: 60},
    ]);
  });

  it('plays three long pulses for error', () => {
    createHapticsService().trigger('error');

    expect(HapticFeedback.triggerPattern.mock.lastCall[0]).toMatchObject([
      {time: 0, duration: 300},
      {time: 400, duration: 300},
      {time: 800, duration: 300},
    ]);
  });

  it('falls back to a vibration on a phone without Core Haptics', () => {
    createHapticsService().trigger('error');

    expect(HapticFeedback.triggerPattern.mock.lastCall[1]).toEqual({
      enableVibrateFallback: true,
    });
  });
});

describe('on Android', () => {
  it.each(['success', 'error'])(
    'vibrates %s with too many entries to count as touch feedback',
    pattern => {
      jest.replaceProperty(Platform, 'OS', 'android');

      createHapticsService().trigger(pattern);

      expect(Vibration.vibrate.mock.lastCall[0].length).toBeGreaterThan(3);
    },
  );
});
