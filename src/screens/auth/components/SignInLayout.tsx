import {useRef, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {KeyboardAvoider} from '../../../components/KeyboardAvoider';
import {Screen} from '../../../components/Screen';
import {TopBar} from '../../../components/TopBar';
import type {School} from '../../../domain/models';
import {useBottomPadding} from '../../../hooks/app/useBottomPadding';

interface SignInLayoutProps {
  school: School;
  illustration: ReactNode;
  title: string;
  message: ReactNode;
  children: ReactNode;
  footer: ReactNode;
}

/**
 * One sign-in step. The field and its errors come last, so the page stays
 * scrolled to its end when the keyboard or a new error makes it overflow.
 */
export function SignInLayout({
  school,
  illustration,
  title,
  message,
  children,
  footer,
}: SignInLayoutProps) {
  const paddingBottom = useBottomPadding();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToEnd() {
    scrollViewRef.current?.scrollToEnd({animated: false});
  }

  return (
    <Screen glow={school}>
      <KeyboardAvoider>
        <TopBar />
        <ScrollView
          ref={scrollViewRef}
          onLayout={scrollToEnd}
          onContentSizeChange={scrollToEnd}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="px-gutter pt-3.5">
          {illustration}
          <AppText role="heading" variant="title" className="mt-3">
            {title}
          </AppText>
          <View className="mb-5 mt-2">{message}</View>
          {children}
        </ScrollView>
        <View className="px-gutter pt-2" style={{paddingBottom}}>
          {footer}
        </View>
      </KeyboardAvoider>
    </Screen>
  );
}
