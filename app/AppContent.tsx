import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { RecoveryScreen } from '@/components/common/RecoveryScreen';
import { ToastProvider } from '@/components/common/ToastProvider';
import { useServices } from '@/context/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { loadStoredData } from '@/store/session/loadStoredData';
import { selectLoadStatus, selectUser } from '@/store/session/sessionSlice';
import { StackNavigator } from './navigation/StackNavigator';
import { PreferencesProvider } from './PreferencesProvider';

/** Renders nothing behind the splash screen until the stored data has been read. */
export function AppContent(): ReactNode {
  const { crashReporter, shareSheet } = useServices();
  const dispatch = useAppDispatch();
  const loadStatus = useAppSelector(selectLoadStatus);
  const userId = useAppSelector((state) => selectUser(state)?.id);

  useEffect(() => {
    if (loadStatus !== 'loading') {
      SplashScreen.hide();
    }
  }, [loadStatus]);

  // Exported files must not outlive the session on a shared phone.
  useEffect(() => {
    if (loadStatus === 'ready' && userId === undefined) {
      shareSheet.deleteSharedFiles().catch(crashReporter.reportError);
    }
  }, [loadStatus, userId, shareSheet, crashReporter]);

  if (loadStatus === 'loading') {
    return null;
  }
  return (
    <PreferencesProvider>
      {loadStatus === 'failed' ? (
        <RecoveryScreen cause="storageUnreadable" onRetry={() => dispatch(loadStoredData())} />
      ) : (
        // The key discards all screens and toasts when the user changes.
        <ToastProvider key={userId}>
          <StackNavigator />
        </ToastProvider>
      )}
    </PreferencesProvider>
  );
}
