import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'react-native';
import {useScheme} from '../theme/ThemeScope';

/** Matches the status bar to the enclosing theme while this screen has focus. */
export function FocusedStatusBar() {
  const barStyle = useScheme() === 'dark' ? 'light-content' : 'dark-content';
  return useIsFocused() ? <StatusBar barStyle={barStyle} /> : null;
}
