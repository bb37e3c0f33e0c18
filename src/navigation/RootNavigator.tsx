import {QueryClientProvider} from '@tanstack/react-query';
import {useRuntime} from '../hooks/app/useRuntime';
import {SessionContext, useSessionStore} from '../hooks/session/useSession';
import {LaunchScreen} from '../screens/launch/LaunchScreen';
import {AuthNavigator} from './AuthNavigator';
import {MainNavigator} from './MainNavigator';
import {ThemedNavigationContainer} from './ThemedNavigationContainer';

/** Chooses the navigator from stored data alone; it waits for no request. */
export function RootNavigator() {
  const {publicQueryClient} = useRuntime();
  const launchStatus = useSessionStore(state => state.launchStatus);
  const session = useSessionStore(state => state.session);

  if (launchStatus !== 'ready') {
    return <LaunchScreen hasFailed={launchStatus === 'failed'} />;
  }
  return (
    <SessionContext key={session?.user.id} value={session}>
      <QueryClientProvider
        client={session?.scope.queryClient ?? publicQueryClient}>
        <ThemedNavigationContainer>
          {session ? <MainNavigator /> : <AuthNavigator />}
        </ThemedNavigationContainer>
      </QueryClientProvider>
    </SessionContext>
  );
}
