import {
  getBrightnessLevel,
  setBrightnessLevel,
} from '@adrianso/react-native-device-brightness';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {Platform} from 'react-native';
import {createBrightnessService, createWakeLockService} from './display';

jest.mock('@adrianso/react-native-device-brightness', () => ({
  getBrightnessLevel: jest.fn(),
  setBrightnessLevel: jest.fn(),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('brightness', () => {
  let screenLevel;
  let brightness;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    screenLevel = 0.4;
    getBrightnessLevel.mockImplementation(async () => screenLevel);
    setBrightnessLevel.mockImplementation(async level => {
      screenLevel = level;
    });
    brightness = createBrightnessService();
  });

  it('sets the maximum level', async () => {
    await brightness.maximize();

    expect(screenLevel).toBe(1);
  });

  it('restores the level from before the first of two maximize calls', async () => {
    await brightness.maximize();
    await brightness.maximize();

    await brightness.restore();

    expect(screenLevel).toBe(0.4);
  });

  it('restores a level that the user changed between two uses', async () => {
    await brightness.maximize();
    await brightness.restore();
    screenLevel = 0.7;
    await brightness.maximize();

    await brightness.restore();

    expect(screenLevel).toBe(0.7);
  });

  it('restores the level when maximize is still reading it', async () => {
    let restoring;
    getBrightnessLevel.mockImplementationOnce(async () => {
      restoring = brightness.restore();
      return screenLevel;
    });

    await brightness.maximize();
    await restoring;

    expect(screenLevel).toBe(0.4);
  });

  it('does not dim for a restore directly followed by a maximize', async () => {
    await brightness.maximize();

    await Promise.all([brightness.restore(), brightness.maximize()]);

    expect(setBrightnessLevel).not.toHaveBeenCalledWith(0.4);
  });

  it('ignores a restore without a maximize', async () => {
    await brightness.restore();

    expect(setBrightnessLevel).not.toHaveBeenCalled();
  });

  it('works again after a failed call', async () => {
    getBrightnessLevel.mockRejectedValueOnce(new Error('unavailable'));
    await expect(brightness.maximize()).rejects.toThrow('unavailable');

    await brightness.maximize();

    expect(screenLevel).toBe(1);
  });

  it('removes the window override on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await brightness.maximize();

    await brightness.restore();

    expect(setBrightnessLevel).toHaveBeenLastCalledWith(-1);
  });
});

describe('wake lock', () => {
  it('keeps the display awake on acquire', () => {
    createWakeLockService().acquire();

    expect(activateKeepAwake).toHaveBeenCalled();
  });

  it('lets the display sleep on release', () => {
    const wakeLock = createWakeLockService();
    wakeLock.acquire();

    wakeLock.release();

    expect(deactivateKeepAwake).toHaveBeenCalled();
  });

  it('keeps the display awake while another holder remains', () => {
    const wakeLock = createWakeLockService();
    wakeLock.acquire();
    wakeLock.acquire();

    wakeLock.release();

    expect(deactivateKeepAwake).not.toHaveBeenCalled();
  });
});
