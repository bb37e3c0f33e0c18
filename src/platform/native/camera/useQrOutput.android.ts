import type {CameraOutput} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type {QrOutputOptions} from './useQrOutput';

// A new array would reconfigure the capture session on each render.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function useQrOutput({
  onCodeScanned,
  onError,
}: QrOutputOptions): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const {rawValue} of barcodes) {
        if (rawValue !== undefined) {
          onCodeScanned(rawValue);
        }
      }
    },
    onError,
  });
}
