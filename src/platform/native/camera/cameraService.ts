import {VisionCamera} from 'react-native-vision-camera';
import type {CameraService} from '../../camera';
import type {PermissionStatus} from '../../types';
import {createPermissionControl} from '../permissionControl';
import {CameraView} from './CameraView';

async function getStatus(): Promise<PermissionStatus> {
  switch (VisionCamera.cameraPermissionStatus) {
    case 'not-determined':
      return 'undetermined';
    case 'authorized':
      return 'granted';
    case 'denied':
    case 'restricted':
      return 'denied';
  }
}

export function createCameraService(): CameraService {
  return {
    ...createPermissionControl({
      getStatus,
      requestAccess: () => VisionCamera.requestCameraPermission(),
    }),
    CameraView,
  };
}
