import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { FacesIllustration } from '@/components/FacesIllustration';
import { Button } from '@/components/ui/Button';
import { MessageView } from '@/components/ui/MessageView';
import { ActionDock, ScrollContent } from '@/components/ui/Screen';
import { announceMessage } from '@/components/ui/announceMessage';
import type { ImportPreview } from '@/domain/import/planImport';
import { getMonthKey } from '@/domain/month';

import { describeImportedItems } from './previewText';

export function ResultStep({ preview }: { preview: ImportPreview }): ReactElement {
  const navigation = useNavigation();
  const title = `Imported ${describeImportedItems(preview) ?? 'nothing'}`;
  const month = preview.dateRange ? getMonthKey(preview.dateRange.lastDate) : undefined;

  useEffect(() => announceMessage(title), [title]);

  return (
    <>
      <ScrollContent>
        <MessageView
          illustration={<FacesIllustration />}
          title={title}
          message="Your history is in the calendar, and counts toward your insights."
        />
      </ScrollContent>
      <ActionDock>
        <Button
          label="See insights"
          onPress={() => navigation.navigate('Tabs', { screen: 'Insights' }, { pop: true })}
        />
        <Button
          variant="plain"
          label="See calendar"
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Calendar', params: { month } }, { pop: true })
          }
        />
      </ActionDock>
    </>
  );
}
