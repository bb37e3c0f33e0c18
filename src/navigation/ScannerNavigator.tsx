import {View} from 'react-native';

export function ScannerNavigator() {
  return <View />;
}
