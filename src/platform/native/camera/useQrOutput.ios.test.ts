import {renderHook} from '@testing-library/react-native';
import {useObjectOutput} from 'react-native-vision-camera';
import {useQrOutput} from './useQrOutput';

jest.mock('react-native-vision-camera', () => ({
  useObjectOutput: jest.fn(),
  isScannedCode: object => 'value' in object,
}));

it('reports each code in a frame that has text', () => {
  const onCodeScanned = jest.fn();
  renderHook(() => useQrOutput({onCodeScanned, onError: jest.fn()}));
  const [{onObjectsScanned}] = useObjectOutput.mock.lastCall;

  onObjectsScanned([{value: 'first'}, {value: undefined}, {value: 'second'}]);

  expect(onCodeScanned.mock.calls).toEqual([['first'], ['second']]);
});
