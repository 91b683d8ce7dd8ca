import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useDateFormatter } from '@/state/dateContext';

import { getCarriedInputDate, type DraftStore } from './draftStore';

/** Says so when the form still holds unsaved input from before the date changed. */
export function CarriedInputNotice({
  draftStore,
}: {
  draftStore: DraftStore;
}): ReactElement | null {
  const { formatDate } = useDateFormatter();
  const inputDate = useStore(draftStore, getCarriedInputDate);

  if (inputDate === null) return null;
  return (
    <Card className="px-5 pt-4">
      <AppText variant="label">
        {`You started this on ${formatDate(inputDate, 'fullWithoutYear')}. Saving it now makes it today’s entry.`}
      </AppText>
      <Button variant="plain" label="Clear it" onPress={draftStore.getState().discardInput} />
    </Card>
  );
}
