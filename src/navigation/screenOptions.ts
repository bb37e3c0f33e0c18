import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';

/** Screens draw their own headers. */
export const stackOptions: NativeStackNavigationOptions = {headerShown: false};

/** For a screen that renders a Sheet. Contained, so toasts stay above it. */
export const sheetOptions: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: {backgroundColor: 'transparent'},
};
