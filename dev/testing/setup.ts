import {configure} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {NOW} from './clock';

// React captures a stack for every element, and Jest raises the depth to 100.
Error.stackTraceLimit = 8;

configure({asyncUtilTimeout: 3000});

beforeEach(() => {
  jest.useFakeTimers({now: NOW, doNotFake: ['nextTick']});
  jest.mocked(AppState.addEventListener).mockClear();
});

afterEach(() => {
  jest.clearAllTimers();
});
