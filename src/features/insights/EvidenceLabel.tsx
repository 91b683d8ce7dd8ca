import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { Comparison } from '@/domain/statistics/comparison';

import { getEvidenceLabel } from './comparisonText';

export function EvidenceLabel({ comparison }: { comparison: Comparison }): ReactElement {
  return (
    <AppText
      variant="caption"
      color={comparison.isClearPattern ? 'primary' : 'textMuted'}
      className="max-w-full"
    >
      {getEvidenceLabel(comparison)}
    </AppText>
  );
}
