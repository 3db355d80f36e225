import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { CrashBoundary } from '@/components/common/CrashBoundary';
import { RecoveryScreen } from '@/components/common/RecoveryScreen';
import { ServicesContext } from '@/context/ServicesContext';
import type { AppServices } from '@/services/appServices';
import { createAppStore } from '@/store/createAppStore';
import { AppContent } from './AppContent';
import { PreferencesProvider } from './PreferencesProvider';

function renderCrashScreen(retry: () => void): ReactNode {
  return (
    <PreferencesProvider>
      <RecoveryScreen cause="crash" onRetry={retry} />
    </PreferencesProvider>
  );
}

export function App({ services }: { services: AppServices }): ReactNode {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    void store.start();
    return store.stop;
  }, [store]);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <CrashBoundary crashReporter={services.crashReporter} renderFallback={renderCrashScreen}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <AppContent />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </CrashBoundary>
      </StoreProvider>
    </ServicesContext>
  );
}
