import {useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, type CameraRef} from 'react-native-vision-camera';
import type {CameraViewProps} from '../../camera';
import {useQrOutput} from './useQrOutput';

export function CameraView({
  isActive,
  isTorchOn,
  onCodeScanned,
  onTorchDetected,
  onError,
}: CameraViewProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const qrOutput = useQrOutput({onCodeScanned, onError});

  // The torchMode prop would report a torch failure to onError, as if the
  // session had failed, and Android rejects the call until the session runs.
  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (isRunning && controller?.device.hasTorch) {
      controller
        .setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(error => console.warn('setTorchMode failed', error));
    }
  }, [isRunning, isTorchOn]);

  function handleStarted() {
    setIsRunning(true);
    onTorchDetected(cameraRef.current?.controller?.device.hasTorch ?? false);
  }

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[qrOutput]}
      isActive={isActive}
      orientationSource="interface"
      allowHapticsAndSystemSoundsPlayback
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
