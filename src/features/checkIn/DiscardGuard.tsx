import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

import { hasUnsavedInput, type DraftStore } from './draftStore';

interface DiscardGuardProps {
  draftStore: DraftStore;
  /** Closes the screen without asking. */
  isFinished: boolean;
  onDiscard: () => void;
}

/** Asks before Close, a swipe or Back leaves the screen with unsaved input. */
export function DiscardGuard({
  draftStore,
  isFinished,
  onDiscard,
}: DiscardGuardProps): ReactElement {
  const navigation = useNavigation();
  const isUnsaved = useStore(draftStore, hasUnsavedInput);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  usePreventRemove(isUnsaved && !isFinished, () => setIsDialogOpen(true));

  useEffect(() => {
    if (isFinished && navigation.isFocused()) navigation.goBack();
  }, [isFinished, navigation]);

  return (
    <ConfirmDialog
      isOpen={isDialogOpen}
      title="Discard changes?"
      message="Your changes to this day haven’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onClose={() => setIsDialogOpen(false)}
      onClosed={(wasConfirmed) => {
        if (wasConfirmed) onDiscard();
      }}
    />
  );
}
