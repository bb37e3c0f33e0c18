import {renderHook} from '@testing-library/react-native';
import {useObjectOutput} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import {useQrOutput as useAndroidQrOutput} from './useQrOutput.android';
import {useQrOutput as useIosQrOutput} from './useQrOutput.ios';

jest.mock('react-native-vision-camera', () => ({
  useObjectOutput: jest.fn(),
  isScannedCode: object => 'value' in object,
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const onCodeScanned = jest.fn();
const onError = jest.fn();

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  beforeEach(() => {
    renderHook(() => useIosQrOutput({onCodeScanned, onError}));
  });

  it('reports each code in a frame that has text', () => {
    const [{onObjectsScanned}] = useObjectOutput.mock.lastCall;

    onObjectsScanned([{value: 'first'}, {value: undefined}, {value: 'second'}]);

    expect(onCodeScanned.mock.calls).toEqual([['first'], ['second']]);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    renderHook(() => useAndroidQrOutput({onCodeScanned, onError}));
  });

  it('reports each code in a frame that has text', () => {
    const [{onBarcodeScanned}] = useBarcodeScannerOutput.mock.lastCall;

    onBarcodeScanned([{rawValue: 'first'}, {}, {rawValue: 'second'}]);

    expect(onCodeScanned.mock.calls).toEqual([['first'], ['second']]);
  });

  it('reports a decoder failure', () => {
    const [options] = useBarcodeScannerOutput.mock.lastCall;
    const error = new Error('decoder failed');

    options.onError(error);

    expect(onError).toHaveBeenCalledWith(error);
  });
});
