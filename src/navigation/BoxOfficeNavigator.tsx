import {View} from 'react-native';

export function BoxOfficeNavigator() {
  return <View />;
}
