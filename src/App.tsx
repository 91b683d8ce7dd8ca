import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { NewerVersionScreen } from '@/features/recovery/NewerVersionScreen';
import { RecoveryScreen } from '@/features/recovery/RecoveryScreen';
import { RenderErrorScreen } from '@/features/recovery/RenderErrorScreen';
import type { AppServices } from '@/services/appServices';
import { DateProvider } from '@/state/dateContext';
import { JournalContext } from '@/state/journalContext';
import { ServicesContext } from '@/state/servicesContext';
import { useJournalLoad } from '@/state/useJournalLoad';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { useAppFonts } from '@/theme/useAppFonts';

import { JournalApp } from './JournalApp';

void preventAutoHideAsync();

/** Renders nothing, under the splash screen, until the fonts and the journal have loaded. */
function LoadedApp(): ReactElement | null {
  const areFontsReady = useAppFonts();
  const { loadState, ...recoveryActions } = useJournalLoad();

  if (!areFontsReady) return null;
  return (
    <ErrorBoundary renderFallback={(retry) => <RenderErrorScreen onRetry={retry} />}>
      {loadState.status === 'ready' && (
        <JournalContext value={loadState.store}>
          <JournalApp wasRestored={loadState.wasRestored} />
        </JournalContext>
      )}
      {loadState.status === 'needsRecovery' && (
        <RecoveryScreen recoveryCopy={loadState.recoveryCopy} {...recoveryActions} />
      )}
      {loadState.status === 'newerVersion' && <NewerVersionScreen />}
    </ErrorBoundary>
  );
}

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ThemeProvider>
            <DateProvider>
              <LoadedApp />
            </DateProvider>
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
