import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/theme/tokens';

interface ContentPadding {
  paddingHorizontal: number;
  paddingBottom: number;
}

/**
 * Centers content on a wide screen and keeps it clear of the gesture bar. Padding, not a maximum
 * width, so that a scroll view also scrolls from its margins.
 */
export function useContentPadding(): ContentPadding {
  const { width } = useSafeAreaFrame();
  const { left, right, bottom } = useSafeAreaInsets();

  return {
    paddingHorizontal: Math.max(
      layout.screenPadding + Math.max(left, right),
      (width - layout.contentMaxWidth) / 2,
    ),
    paddingBottom: bottom + layout.screenPadding,
  };
}
