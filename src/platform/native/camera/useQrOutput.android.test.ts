import {renderHook} from '@testing-library/react-native';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import {useQrOutput} from './useQrOutput';

jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

function renderQrOutput() {
  const callbacks = {onCodeScanned: jest.fn(), onError: jest.fn()};
  renderHook(() => useQrOutput(callbacks));
  return {...callbacks, decoder: useBarcodeScannerOutput.mock.lastCall[0]};
}

it('reports each code in a frame that has text', () => {
  const {decoder, onCodeScanned} = renderQrOutput();

  decoder.onBarcodeScanned([{rawValue: 'first'}, {}, {rawValue: 'second'}]);

  expect(onCodeScanned.mock.calls).toEqual([['first'], ['second']]);
});

it('reports a decoder failure', () => {
  const {decoder, onError} = renderQrOutput();
  const error = new Error('decoder failed');

  decoder.onError(error);

  expect(onError).toHaveBeenCalledWith(error);
});
