import './global.css';
import {
  useEffect,
  useState,
  type ComponentType,
  type PropsWithChildren,
} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ToastHost} from './src/components/ToastHost';
import {RuntimeContext} from './src/hooks/app/useRuntime';
import {i18n} from './src/i18n';
import {RootNavigator} from './src/navigation/RootNavigator';
import type {PlatformServices} from './src/platform/PlatformServices';
import {observeDevice} from './src/store/deviceStore';
import {createRuntime} from './src/store/runtime';
import {ThemeScope} from './src/theme/ThemeScope';

interface AppProps {
  services: PlatformServices;
  /** Provides the safe area insets. */
  SafeAreaRoot?: ComponentType<PropsWithChildren>;
}

export function App({services, SafeAreaRoot = SafeAreaProvider}: AppProps) {
  const [runtime] = useState(() => createRuntime(services));
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    runtime.sessionStore.getState().restoreSession();
    return observeDevice(runtime.deviceStore, runtime.services.network);
  }, [runtime]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaRoot>
        <I18nextProvider i18n={i18n}>
          <RuntimeContext value={runtime}>
            <ThemeScope scheme={scheme} className="flex-1">
              <RootNavigator />
              <ToastHost />
            </ThemeScope>
          </RuntimeContext>
        </I18nextProvider>
      </SafeAreaRoot>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
