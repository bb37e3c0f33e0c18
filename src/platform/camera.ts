import type {ComponentType} from 'react';
import type {PermissionControl} from './types';

export interface CameraViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that holds a QR code, so a code in view repeats. */
  onCodeScanned(text: string): void;
  /** Called when the capture session starts. */
  onTorchDetected(hasTorch: boolean): void;
  /** Called when the device has no camera or the capture session fails. */
  onError(error: Error): void;
}

export interface CameraService extends PermissionControl {
  /** Fills its parent with the back camera's preview. */
  CameraView: ComponentType<CameraViewProps>;
}
