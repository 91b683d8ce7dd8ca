import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { durations } from '@/theme/tokens';

/**
 * Covers its parent for a moment after mounting, so that the second tap of a double tap does not
 * reach the content that the first tap brought up.
 */
export function TransitionGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), durations.long);
    return () => clearTimeout(timeoutId);
  }, []);

  return isActive ? <View collapsable={false} className="absolute inset-0" /> : null;
}
