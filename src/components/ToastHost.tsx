import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {floatingShadow} from '../theme/layout';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './icons';
import {Touchable} from './Touchable';

interface ToastOptions {
  title: string;
  message?: string;
  icon?: IconName;
  onPress?: () => void;
}

export function showToast({
  title,
  message = '',
  icon = 'info',
  onPress,
}: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(`${title} ${message}`);
  Toast.show({
    type: 'message',
    text1: title,
    text2: message,
    props: {icon},
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
}

const toastConfig: ToastConfig = {
  message: ({isVisible, text1, text2, props, onPress}) => (
    <View aria-hidden={!isVisible} className="w-full px-gutter">
      <Touchable
        disabled={!isVisible}
        onPress={onPress}
        className="flex-row items-center gap-3 rounded-field border border-white/30 bg-ink px-4 py-3"
        style={floatingShadow}>
        <Icon name={props.icon} size={22} color="accent" variant="Bold" />
        <View className="flex-1">
          <AppText weight="semibold" color="white">
            {text1}
          </AppText>
          {text2 !== '' && (
            <AppText variant="caption" color="white-muted">
              {text2}
            </AppText>
          )}
        </View>
      </Touchable>
    </View>
  ),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + 8} />;
}
