import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AD_TIMEOUT_MS } from '@/features/checkIn/AdSlot';
import { deviceAdBanner, type AdBanner } from '@/services/adBanner';

const BANNER_DELAY_MS = 1000;
/** Longer than the slot waits. */
const SLOW_DELAY_MS = 2 * AD_TIMEOUT_MS;

function TestBanner(): ReactElement {
  return (
    <View className="h-[50px] w-[320px] max-w-full items-center justify-center rounded-lg bg-surfaceMuted">
      <AppText variant="caption" color="textMuted">
        Test ad
      </AppText>
    </View>
  );
}

/** `mode` is `banner` or `slow`. Any other value fails to load. */
export function createFakeAdBanner(mode: string | null): AdBanner {
  if (mode !== 'banner' && mode !== 'slow') return deviceAdBanner;

  const delay = mode === 'slow' ? SLOW_DELAY_MS : BANNER_DELAY_MS;
  return { load: () => new Promise((resolve) => setTimeout(() => resolve(<TestBanner />), delay)) };
}
