import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ScreenErrorBoundary } from './src/components/ScreenErrorBoundary';
import { ToastProvider } from './src/components/ToastProvider';
import { PreferencesProvider } from './src/context/PreferencesProvider';
import { ServicesContext, useServices } from './src/context/ServicesContext';
import { SessionProvider, useSession } from './src/context/SessionProvider';
import { WorkspaceProvider } from './src/context/WorkspaceProvider';
import { SignInNavigator } from './src/navigation/SignInNavigator';
import { WorkspaceNavigator } from './src/navigation/WorkspaceNavigator';
import type { Services } from './src/services/Services';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ServicesContext value={services}>
            <PreferencesProvider>
              <ScreenErrorBoundary>
                <SessionProvider>
                  <SessionBranch />
                </SessionProvider>
              </ScreenErrorBoundary>
            </PreferencesProvider>
          </ServicesContext>
        </SafeAreaProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function SessionBranch(): ReactNode {
  const { deviceSettings } = useServices();
  const { session } = useSession();
  // The key discards the previous session's workspace and toast.
  return (
    <ToastProvider key={session?.token} deviceSettings={deviceSettings}>
      {session ? (
        <WorkspaceProvider session={session}>
          <WorkspaceNavigator />
        </WorkspaceProvider>
      ) : (
        <SignInNavigator />
      )}
    </ToastProvider>
  );
}
