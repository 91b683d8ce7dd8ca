import { useRef, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { DockedError } from '@/components/ui/DockedError';
import { playHaptic } from '@/components/ui/haptics';
import { showToast } from '@/components/ui/toast';
import { useSubmission } from '@/components/ui/useSubmission';
import { getWriteErrorMessage } from '@/components/writeErrors';
import type { DateKey } from '@/domain/dateKey';
import { findEntry } from '@/domain/entries';
import { useJournalStore } from '@/state/journalContext';
import { useServices } from '@/state/servicesContext';

import { canSaveDraft, hasUnsavedInput, type DraftStore } from './draftStore';

const DOUBLE_TAP_INTERVAL_MS = 600;
const DATE_CHANGED_MESSAGE =
  'The date has just changed, so nothing was saved. Check the day above first.';

interface SaveButtonProps {
  draftStore: DraftStore;
  shownDate: DateKey;
  hasEntry: boolean;
  /** Returns the date at the moment of saving, for a form whose date follows the clock. */
  refreshDate?: () => DateKey;
  onSaved?: () => void;
}

export function SaveButton({
  draftStore,
  shownDate,
  hasEntry,
  refreshDate,
  onSaved,
}: SaveButtonProps): ReactElement {
  const { clock } = useServices();
  const journalStore = useJournalStore();
  const canSave = useStore(draftStore, canSaveDraft);
  const savedAtRef = useRef(0);

  /** A write can finish between the two taps of a double tap. */
  function isRepeatedTap(): boolean {
    const interval = Math.abs(clock.getTimestamp() - savedAtRef.current);
    return interval < DOUBLE_TAP_INTERVAL_MS && !hasUnsavedInput(draftStore.getState());
  }

  const { submit, errorMessage } = useSubmission(async () => {
    const { mood, note, tagIds } = draftStore.getState().draft;
    if (mood === null || isRepeatedTap()) return null;

    const { journal, actions } = journalStore.getState();
    const date = refreshDate?.() ?? shownDate;
    // New input may move to the new date, but a stored entry is never copied or overwritten unseen.
    if (date !== shownDate && (hasEntry || findEntry(journal.entries, date)))
      return DATE_CHANGED_MESSAGE;

    const status = await actions.saveEntry({ date, mood, note, tagIds });
    if (status === 'saved') {
      savedAtRef.current = clock.getTimestamp();
      Keyboard.dismiss();
      playHaptic('success');
      showToast('Saved');
      onSaved?.();
    }
    return getWriteErrorMessage(status);
  });

  return (
    <>
      <DockedError message={errorMessage} />
      <Button label={hasEntry ? 'Update' : 'Save'} isDisabled={!canSave} onPress={submit} />
    </>
  );
}
