import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { TitleHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/IconButton';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { ActionDock, ScrollContent } from '@/components/ui/Screen';
import { useIsKeyboardVisible } from '@/components/ui/useIsKeyboardVisible';
import type { DateKey } from '@/domain/dateKey';
import { useDateFormatter } from '@/state/dateContext';

import { DeleteEntryButton } from './DeleteEntryButton';
import { DiscardGuard } from './DiscardGuard';
import { EntryFields } from './EntryFields';
import { SaveButton } from './SaveButton';
import { useEntryDraft } from './useEntryDraft';

function DayEditor({ date }: { date: DateKey }): ReactElement {
  const navigation = useNavigation();
  const { formatDate } = useDateFormatter();
  const { draftStore, hasEntry } = useEntryDraft(date);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isFinished, setIsFinished] = useState(false);
  const finishEditing = (): void => setIsFinished(true);

  return (
    <ModalScreen>
      <ScrollContent>
        <TitleHeader
          variant="subtitle"
          eyebrow={formatDate(date, 'weekdayLong')}
          title={formatDate(date, 'long')}
        >
          <IconButton label="Close" icon="close" onPress={() => navigation.goBack()} />
        </TitleHeader>
        <EntryFields draftStore={draftStore} />
      </ScrollContent>
      <ActionDock>
        <SaveButton
          draftStore={draftStore}
          hasEntry={hasEntry}
          shownDate={date}
          onSaved={finishEditing}
        />
        <DeleteEntryButton
          date={date}
          isVisible={hasEntry && !isKeyboardVisible}
          onDeleted={finishEditing}
        />
      </ActionDock>
      <DiscardGuard draftStore={draftStore} isFinished={isFinished} onDiscard={finishEditing} />
    </ModalScreen>
  );
}

export function DayEditorScreen({ route }: StaticScreenProps<{ date: DateKey }>): ReactElement {
  // Two quick taps on different days reuse the route, and each date needs its own draft.
  return <DayEditor key={route.params.date} date={route.params.date} />;
}
