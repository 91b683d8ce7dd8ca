import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Tone } from './tones';

interface InfoCardProps {
  icon: IconName;
  message: string;
  tone?: Tone;
}

export function InfoCard({ icon, message, tone = 'neutral' }: InfoCardProps): ReactElement {
  return (
    <Card className="flex-row gap-3 p-4">
      <IconTile icon={icon} tone={tone} />
      <AppText variant="label" color="textMuted" className="flex-1 self-center">
        {message}
      </AppText>
    </Card>
  );
}
