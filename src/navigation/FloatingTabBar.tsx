import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {AppText} from '../components/AppText';
import {BottomFade} from '../components/BottomFade';
import {Icon} from '../components/Icon';
import type {IconName} from '../components/icons';
import {Touchable} from '../components/Touchable';
import {
  useBottomPadding,
  useTabBarPadding,
} from '../hooks/app/useBottomPadding';
import {
  floatingShadow,
  MOTION_DURATION_MS,
  TAB_BAR_HEIGHT,
} from '../theme/layout';
import type {TabParamList} from './types';

type TabName = keyof TabParamList;

const tabIcons: Record<TabName, IconName> = {
  Tickets: 'ticket',
  Schedule: 'calendar',
  Payments: 'card',
  Profile: 'profile',
};

const timing = {duration: MOTION_DURATION_MS};

interface TabItemProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

function TabItem({name, isSelected, onPress}: TabItemProps) {
  const {t} = useTranslation();
  const label = t(`common.tabs.${name}`);
  const widthStyle = useAnimatedStyle(
    () => ({width: withTiming(isSelected ? 110 : 44, timing)}),
    [isSelected],
  );
  const pillStyle = useAnimatedStyle(
    () => ({opacity: withTiming(isSelected ? 1 : 0, timing)}),
    [isSelected],
  );
  return (
    <Animated.View style={[styles.item, widthStyle]}>
      <Animated.View style={[StyleSheet.absoluteFill, pillStyle]}>
        <View className="flex-1 rounded-full bg-foreground" />
      </Animated.View>
      <Touchable
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        onPress={onPress}
        className="flex-1 flex-row items-center justify-center gap-1.5 overflow-hidden">
        <Icon
          name={tabIcons[name]}
          size={22}
          color={isSelected ? 'inverse' : 'muted'}
          variant={isSelected ? 'Bold' : 'Linear'}
        />
        {isSelected && (
          <AppText
            variant="tab"
            color="inverse"
            numberOfLines={1}
            adjustsFontSizeToFit
            className="shrink">
            {label}
          </AppText>
        )}
      </Touchable>
    </Animated.View>
  );
}

export function FloatingTabBar({state, navigation}: BottomTabBarProps) {
  const bottom = useBottomPadding();
  const fadeHeight = useTabBarPadding();
  return (
    <>
      <BottomFade height={fadeHeight} />
      <View
        role="tablist"
        className="absolute inset-x-gutter flex-row rounded-full border border-border bg-surface p-2"
        style={[floatingShadow, {bottom, height: TAB_BAR_HEIGHT}]}>
        {state.routes.map((route, index) => (
          <TabItem
            key={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            onPress={() => {
              // useScrollToTop listens for this event.
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(route.name);
            }}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({item: {flexGrow: 1}});
