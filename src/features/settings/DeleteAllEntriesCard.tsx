import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ActionRow } from '@/components/ui/ListRow';
import { showToast } from '@/components/ui/toast';
import { getWriteErrorMessage } from '@/components/writeErrors';
import { formatEntryCount } from '@/domain/text';
import { useJournalActions, useJournalStore } from '@/state/journalContext';

export function DeleteAllEntriesCard(): ReactElement {
  const navigation = useNavigation();
  const journalStore = useJournalStore();
  const { deleteAllEntries } = useJournalActions();
  // The count at opening, so that the message does not change while the dialog fades out.
  const [dialog, setDialog] = useState({ isOpen: false, entryCount: 0 });
  const isCopyRequestedRef = useRef(false);

  function openDialog(): void {
    isCopyRequestedRef.current = false;
    setDialog({ isOpen: true, entryCount: journalStore.getState().journal.entries.length });
  }

  function closeDialog(): void {
    setDialog({ ...dialog, isOpen: false });
  }

  return (
    <>
      <ListCard>
        <ActionRow
          tone="danger"
          icon="trash-outline"
          title="Delete all entries"
          description="Keeps your tags and settings"
          onPress={openDialog}
        />
      </ListCard>
      <ConfirmDialog
        isOpen={dialog.isOpen}
        title="Delete all entries?"
        message={`This deletes ${formatEntryCount(dialog.entryCount)} and can’t be undone. Your tags and settings stay.`}
        requiredText="DELETE"
        confirmLabel="Delete all"
        onConfirm={() => deleteAllEntries().then(getWriteErrorMessage)}
        onClose={closeDialog}
        onClosed={(wasConfirmed) => {
          if (wasConfirmed) showToast('All entries deleted');
          if (isCopyRequestedRef.current) navigation.navigate('SaveCopy');
        }}
      >
        {dialog.entryCount > 0 && (
          <Button
            variant="secondary"
            icon="download-outline"
            label="Save a copy first"
            onPress={() => {
              isCopyRequestedRef.current = true;
              closeDialog();
            }}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
