import {configure} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {NOW} from './clock';

configure({asyncUtilTimeout: 3000});

beforeEach(() => {
  jest.useFakeTimers({now: NOW, doNotFake: ['nextTick']});
  jest.mocked(AppState.addEventListener).mockClear();
});

afterEach(() => {
  jest.clearAllTimers();
});
