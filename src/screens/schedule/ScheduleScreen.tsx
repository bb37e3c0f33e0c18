import {View} from 'react-native';

export function ScheduleScreen() {
  return <View />;
}
