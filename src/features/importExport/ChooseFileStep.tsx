import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { DockedError } from '@/components/ui/DockedError';
import { ListRow } from '@/components/ui/ListRow';
import { ActionDock, ScrollContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';

interface ChooseFileStepProps {
  errorMessage: string | null;
  onChoose: () => void;
}

export function ChooseFileStep({ errorMessage, onChoose }: ChooseFileStepProps): ReactElement {
  return (
    <>
      <ScrollContent>
        <AppText color="textMuted" className="px-1">
          Bring your history with you. The file is read on this phone, and you see what will be
          added before anything changes.
        </AppText>
        <Section variant="label" title="What Dayhue can read">
          <ListCard>
            <ListRow
              icon="archive-outline"
              title="A Dayhue backup"
              description="From Save a copy, on any phone"
            />
            <ListRow icon="happy-outline" title="Daylio" description="Its CSV export" />
            <ListRow
              icon="apps-outline"
              title="Pixels, Pixy or Moodinator"
              description="Their JSON exports"
            />
            <ListRow
              icon="grid-outline"
              title="Your own spreadsheet"
              description="A CSV file with date and mood columns. Note and tags are optional."
            />
          </ListCard>
        </Section>
      </ScrollContent>
      <ActionDock>
        <DockedError message={errorMessage} />
        <Button label="Choose a file" onPress={onChoose} />
      </ActionDock>
    </>
  );
}
