import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/toast';
import { getWriteErrorMessage } from '@/components/writeErrors';
import type { DateKey } from '@/domain/dateKey';
import { useDateFormatter } from '@/state/dateContext';
import { useJournalActions } from '@/state/journalContext';

interface DeleteEntryButtonProps {
  date: DateKey;
  isVisible: boolean;
  onDeleted: () => void;
}

export function DeleteEntryButton({
  date,
  isVisible,
  onDeleted,
}: DeleteEntryButtonProps): ReactElement {
  const { deleteEntry } = useJournalActions();
  const { formatDate } = useDateFormatter();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      {isVisible && (
        <Button
          variant="plainDanger"
          icon="trash-outline"
          label="Delete entry"
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      <ConfirmDialog
        isOpen={isDialogOpen}
        title="Delete this entry?"
        message={`Your entry for ${formatDate(date, 'long')} will be removed. This can’t be undone.`}
        confirmLabel="Delete"
        onConfirm={() => deleteEntry(date).then(getWriteErrorMessage)}
        onClose={() => setIsDialogOpen(false)}
        onClosed={(wasConfirmed) => {
          if (!wasConfirmed) return;
          showToast('Entry deleted');
          onDeleted();
        }}
      />
    </>
  );
}
