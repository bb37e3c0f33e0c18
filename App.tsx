import './global.css';
import {View} from 'react-native';
import type {PlatformServices} from './src/platform/PlatformServices';

export function App(_props: {services: PlatformServices}) {
  return <View className="flex-1 bg-accent" />;
}
