import {createContext, use, useMemo, type PropsWithChildren} from 'react';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import {PHONE_MODELS} from './phoneModels';

export const PhoneModelContext = createContext(PHONE_MODELS.standard);

/** Replaces SafeAreaProvider, which reports no insets in a desktop browser. */
export function PhoneSafeArea({children}: PropsWithChildren) {
  const {width, height, topInset, bottomInset} = use(PhoneModelContext);
  const frame = useMemo(() => ({x: 0, y: 0, width, height}), [width, height]);
  const insets = useMemo(
    () => ({top: topInset, right: 0, bottom: bottomInset, left: 0}),
    [topInset, bottomInset],
  );

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
