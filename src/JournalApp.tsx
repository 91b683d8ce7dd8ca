import { hide as hideSplashScreen } from 'expo-splash-screen';
import { use, useEffect, useLayoutEffect, type ReactElement } from 'react';

import { showToast, ToastHost } from '@/components/ui/toast';
import { RootNavigator } from '@/navigation/RootNavigator';
import { useJournal } from '@/state/journalContext';
import { useServices } from '@/state/servicesContext';
import { ColorSchemeContext } from '@/theme/ColorSchemeContext';

/** Applies the stored theme, and keeps the splash screen up until it has taken effect. */
function ThemeSync(): null {
  const { appearance } = useServices();
  const theme = useJournal((journal) => journal.settings.theme);
  const colorScheme = use(ColorSchemeContext);
  const isApplied = theme === 'system' || theme === colorScheme;

  useLayoutEffect(() => appearance.applyTheme(theme), [appearance, theme]);

  useEffect(() => {
    if (isApplied) hideSplashScreen();
  }, [isApplied]);

  return null;
}

/** The app with an open journal. */
export function JournalApp({ wasRestored }: { wasRestored: boolean }): ReactElement {
  useEffect(() => {
    if (wasRestored) showToast('Your journal was restored from a copy.');
  }, [wasRestored]);

  return (
    <>
      <ThemeSync />
      <RootNavigator />
      <ToastHost />
    </>
  );
}
