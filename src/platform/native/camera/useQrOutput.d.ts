import type {CameraOutput} from 'react-native-vision-camera';
import type {CameraViewProps} from '../../camera';

export type QrOutputOptions = Pick<
  CameraViewProps,
  'onCodeScanned' | 'onError'
>;

/** Returns a camera output that decodes QR codes. Each platform has its own. */
export function useQrOutput(options: QrOutputOptions): CameraOutput;
