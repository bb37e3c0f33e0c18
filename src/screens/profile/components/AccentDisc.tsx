import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import type {IconName} from '../../../components/icons';

export function AccentDisc({icon}: {icon: IconName}) {
  return (
    <View className="size-[52px] items-center justify-center rounded-full bg-accent">
      <Icon name={icon} size={26} color="ink" />
    </View>
  );
}
