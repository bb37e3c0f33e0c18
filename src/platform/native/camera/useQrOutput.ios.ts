import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type {QrOutputOptions} from './useQrOutput';

// A new array would reconfigure the capture session on each render.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

export function useQrOutput({onCodeScanned}: QrOutputOptions): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      for (const object of objects) {
        if (isScannedCode(object) && object.value !== undefined) {
          onCodeScanned(object.value);
        }
      }
    },
  });
}
