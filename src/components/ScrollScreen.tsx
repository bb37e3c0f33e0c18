import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useBottomPadding} from '../hooks/app/useBottomPadding';
import {FormScrollView} from './FormScrollView';
import {KeyboardAvoider} from './KeyboardAvoider';
import {Screen, type ScreenProps} from './Screen';

interface ScrollScreenProps extends ScreenProps {
  header?: ReactNode;
  /** Stays visible at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** A page with a fixed header, scrolling content and a fixed footer. */
export function ScrollScreen({
  glow,
  header,
  footer,
  children,
}: ScrollScreenProps) {
  const paddingBottom = useBottomPadding();
  return (
    <Screen glow={glow}>
      <KeyboardAvoider>
        {header}
        <FormScrollView contentContainerClassName="grow px-gutter pb-2">
          {children}
        </FormScrollView>
        <View className="gap-2.5 px-gutter pt-2" style={{paddingBottom}}>
          {footer}
        </View>
      </KeyboardAvoider>
    </Screen>
  );
}
