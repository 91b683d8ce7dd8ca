import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import type { AdBanner } from '@/services/adBanner';
import { JournalContext } from '@/state/journalContext';
import { ServicesContext } from '@/state/servicesContext';

export const AD_TIMEOUT_MS = 5000;

/** Renders nothing unless a banner loads within the timeout. */
export function AdSlot({ adBanner }: { adBanner: AdBanner }): ReactElement | null {
  const [banner, setBanner] = useState<ReactElement | null>(null);

  useEffect(() => {
    let isWaiting = true;
    const stopWaiting = (): void => {
      isWaiting = false;
      clearTimeout(timeoutId);
    };
    const timeoutId = setTimeout(stopWaiting, AD_TIMEOUT_MS);

    adBanner.load().then((loadedBanner) => {
      if (isWaiting) setBanner(loadedBanner);
    }, stopWaiting);
    return stopWaiting;
  }, [adBanner]);

  if (banner === null) return null;
  // A banner renders inside the app's tree, so the contexts that lead to the journal are cleared.
  return (
    <ServicesContext value={null}>
      <JournalContext value={null}>
        <View testID="ad-slot" className="mt-auto items-center">
          <ErrorBoundary>{banner}</ErrorBoundary>
        </View>
      </JournalContext>
    </ServicesContext>
  );
}
