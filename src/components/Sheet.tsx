import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBottomPadding} from '../hooks/app/useBottomPadding';
import {MOTION_DURATION_MS} from '../theme/layout';
import {AppText} from './AppText';
import {FormScrollView} from './FormScrollView';
import {IconButton} from './IconButton';
import {KeyboardAvoider} from './KeyboardAvoider';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children?: ReactNode;
  footer: ReactNode;
}

/** The body of a screen registered with sheetOptions. */
export function Sheet({
  title,
  subtitle,
  onClose,
  children,
  footer,
}: SheetProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardAvoider className="justify-end bg-black/60">
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        className="grow"
        style={{minHeight: insets.top + 8}}
      />
      <Animated.View
        entering={FadeInDown.duration(MOTION_DURATION_MS)}
        style={styles.panel}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="-mx-px shrink rounded-t-sheet border border-b-0 border-border bg-background"
          style={{paddingBottom}}>
          <View className="flex-row items-center gap-3 px-gutter pb-3 pt-5">
            <View className="flex-1">
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {subtitle && (
                <AppText variant="caption" color="muted">
                  {subtitle}
                </AppText>
              )}
            </View>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          <FormScrollView
            className="grow-0"
            contentContainerClassName="px-gutter">
            {children}
          </FormScrollView>
          <View className="gap-2.5 px-gutter pt-3.5">{footer}</View>
        </View>
      </Animated.View>
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({panel: {flexShrink: 1}});
