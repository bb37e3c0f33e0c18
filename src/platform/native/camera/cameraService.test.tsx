import {act, render} from '@testing-library/react-native';
import {Camera, VisionCamera} from 'react-native-vision-camera';
import {createCameraService} from './cameraService';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  VisionCamera: {requestCameraPermission: jest.fn()},
  useObjectOutput: () => 'qr-output',
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: () => 'qr-output',
}));

describe('permission', () => {
  it.each([
    ['not-determined', 'undetermined'],
    ['authorized', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ])('maps the status %s to %s', async (status, expected) => {
    VisionCamera.cameraPermissionStatus = status;

    expect(await createCameraService().getPermission()).toBe(expected);
  });

  it('is granted when the user allows the prompt', async () => {
    VisionCamera.requestCameraPermission.mockResolvedValue(true);

    expect(await createCameraService().requestPermission()).toBe('granted');
  });

  it('stays denied after a refusal that Android would ask about again', async () => {
    VisionCamera.cameraPermissionStatus = 'not-determined';
    VisionCamera.requestCameraPermission.mockResolvedValue(false);
    const camera = createCameraService();

    await camera.requestPermission();

    expect(await camera.getPermission()).toBe('denied');
  });
});

describe('CameraView', () => {
  const {CameraView} = createCameraService();

  function getCameraProps() {
    return Camera.mock.lastCall[0];
  }

  function renderCamera({hasTorch = true, ...overrides} = {}) {
    const props = {
      isActive: true,
      isTorchOn: false,
      onCodeScanned: jest.fn(),
      onTorchDetected: jest.fn(),
      onError: jest.fn(),
      ...overrides,
    };
    const {rerender} = render(<CameraView {...props} />);
    const setTorchMode = jest.fn().mockResolvedValue(undefined);
    getCameraProps().ref.current = {
      controller: {device: {hasTorch}, setTorchMode},
    };
    return {
      onTorchDetected: props.onTorchDetected,
      onError: props.onError,
      setTorchMode,
      updateProps: changes => rerender(<CameraView {...props} {...changes} />),
    };
  }

  function emitCameraEvent(name, ...args) {
    return act(async () => getCameraProps()[name](...args));
  }

  it('scans with the back camera', () => {
    renderCamera();

    expect(getCameraProps()).toMatchObject({
      device: 'back',
      outputs: ['qr-output'],
      isActive: true,
    });
  });

  it('pauses the camera when inactive', () => {
    renderCamera({isActive: false});

    expect(getCameraProps().isActive).toBe(false);
  });

  it('reports a session failure', async () => {
    const {onError} = renderCamera();
    const error = new Error('no back camera');

    await emitCameraEvent('onError', error);

    expect(onError).toHaveBeenCalledWith(error);
  });

  it.each([true, false])('reports hasTorch %s on start', async hasTorch => {
    const {onTorchDetected} = renderCamera({hasTorch});

    await emitCameraEvent('onStarted');

    expect(onTorchDetected).toHaveBeenCalledWith(hasTorch);
  });

  it('switches the torch while the session runs', async () => {
    const {setTorchMode, updateProps} = renderCamera();
    await emitCameraEvent('onStarted');

    updateProps({isTorchOn: true});

    expect(setTorchMode).toHaveBeenLastCalledWith('on');
  });

  it('does not switch the torch before the session starts', () => {
    const {setTorchMode, updateProps} = renderCamera();

    updateProps({isTorchOn: true});

    expect(setTorchMode).not.toHaveBeenCalled();
  });

  it('turns the torch on again when the session restarts', async () => {
    const {setTorchMode} = renderCamera({isTorchOn: true});
    await emitCameraEvent('onStarted');
    await emitCameraEvent('onStopped');

    await emitCameraEvent('onStarted');

    expect(setTorchMode.mock.calls).toEqual([['on'], ['on']]);
  });

  it('does not switch the torch of a device that has none', async () => {
    const {setTorchMode} = renderCamera({isTorchOn: true, hasTorch: false});

    await emitCameraEvent('onStarted');

    expect(setTorchMode).not.toHaveBeenCalled();
  });

  it('logs a torch failure instead of reporting a session failure', async () => {
    const logWarning = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const {setTorchMode, onError} = renderCamera({isTorchOn: true});
    setTorchMode.mockRejectedValue(new Error('overheated'));

    await emitCameraEvent('onStarted');

    expect(logWarning).toHaveBeenCalled();
    expect(onError).not.toHaveBeenCalled();
  });
});
