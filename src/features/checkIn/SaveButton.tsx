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
import { useJournalActions } from '@/state/journalContext';
import { useServices } from '@/state/servicesContext';

import { canSaveDraft, hasUnsavedInput, type DraftStore } from './draftStore';

const DOUBLE_TAP_INTERVAL_MS = 600;

interface SaveButtonProps {
  draftStore: DraftStore;
  hasEntry: boolean;
  /** Called at the moment of saving, because Today's date may have changed since the last render. */
  getDate: () => DateKey;
  onSaved?: () => void;
}

export function SaveButton({
  draftStore,
  hasEntry,
  getDate,
  onSaved,
}: SaveButtonProps): ReactElement {
  const { clock } = useServices();
  const { saveEntry } = useJournalActions();
  const canSave = useStore(draftStore, canSaveDraft);
  const savedAtRef = useRef(0);

  const { submit, errorMessage } = useSubmission(async () => {
    const state = draftStore.getState();
    const { mood, note, tagIds } = state.draft;
    // A write can finish between the two taps of a double tap.
    const isRepeatedTap =
      !hasUnsavedInput(state) &&
      Math.abs(clock.getTimestamp() - savedAtRef.current) < DOUBLE_TAP_INTERVAL_MS;
    if (mood === null || isRepeatedTap) return null;

    const status = await saveEntry({ date: getDate(), mood, note, tagIds });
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
