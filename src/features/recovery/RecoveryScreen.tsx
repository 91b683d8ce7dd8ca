import { useState, type ReactElement } from 'react';

import { pickImportFile } from '@/components/pickImportFile';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { DockedError } from '@/components/ui/DockedError';
import { ActionRow } from '@/components/ui/ListRow';
import { useSubmission } from '@/components/ui/useSubmission';
import { getWriteErrorMessage } from '@/components/writeErrors';
import { createJournal, type Journal } from '@/domain/journal';
import { formatEntryCount } from '@/domain/text';
import { useDateFormatter } from '@/state/dateContext';
import { useServices } from '@/state/servicesContext';
import type { JournalLoad } from '@/state/useJournalLoad';
import { readBackupFile } from '@/storage/importFile';

import { FailureScreen } from './FailureScreen';

const RETRY_FAILED_MESSAGE =
  'It still won’t open. Closing Dayhue completely and opening it again can help.';

interface RecoveryScreenProps extends Omit<JournalLoad, 'loadState'> {
  recoveryCopy: Journal | null;
}

export function RecoveryScreen({
  recoveryCopy,
  loadJournal,
  replaceJournal,
}: RecoveryScreenProps): ReactElement {
  const { clock, fileAccess } = useServices();
  const { formatDate } = useDateFormatter();
  const [backup, setBackup] = useState<Journal>();
  const [openDialog, setOpenDialog] = useState<'backup' | 'startOver' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  // One submission for every action, so that a retry and a restore cannot overlap.
  const { submit, errorMessage } = useSubmission((action: () => Promise<string | null>) =>
    action(),
  );

  function describeJournal({ entries }: Journal): string {
    const lastEntry = entries.at(-1);
    const entryCount = formatEntryCount(entries.length);
    return lastEntry
      ? `${entryCount}, the last on ${formatDate(lastEntry.date, 'long')}`
      : entryCount;
  }

  function replaceWith(journal: Journal): Promise<string | null> {
    return replaceJournal(journal).then(getWriteErrorMessage);
  }

  async function retryLoad(): Promise<string | null> {
    return (await loadJournal()) ? null : RETRY_FAILED_MESSAGE;
  }

  async function pickBackup(): Promise<string | null> {
    const result = await pickImportFile(fileAccess, readBackupFile);
    if (result.status === 'read') {
      setBackup(result.journal);
      setOpenDialog('backup');
    }
    return result.status === 'failed' ? result.message : null;
  }

  return (
    <FailureScreen
      icon="book-outline"
      title="Your journal didn’t open"
      message={
        recoveryCopy
          ? 'Nothing has been changed, and Dayhue has a safe copy on this phone. Try again, or restore the copy.'
          : 'Nothing has been changed. This is often temporary, so try again first.'
      }
      actions={
        <>
          <DockedError message={errorMessage} />
          <Button label="Try again" onPress={() => submit(retryLoad)} />
        </>
      }
    >
      <ListCard>
        {recoveryCopy && (
          <ActionRow
            icon="shield-checkmark-outline"
            title="Restore the copy"
            description={describeJournal(recoveryCopy)}
            onPress={() => submit(() => replaceWith(recoveryCopy))}
          />
        )}
        <ActionRow
          icon="folder-open-outline"
          title="Restore from a backup"
          description="A file that you saved from Dayhue"
          onPress={() => submit(pickBackup)}
        />
        {!recoveryCopy && (
          <ActionRow
            tone="danger"
            icon="refresh-outline"
            title="Start over"
            description="Begin with an empty journal"
            onPress={() => setOpenDialog('startOver')}
          />
        )}
      </ListCard>
      {backup && (
        <ConfirmDialog
          isOpen={openDialog === 'backup'}
          title="Restore this backup?"
          message={`It has ${describeJournal(backup)}. It takes the place of the journal that didn’t open.`}
          confirmLabel="Restore"
          onClose={closeDialog}
          onClosed={(wasConfirmed) => {
            if (wasConfirmed) submit(() => replaceWith(backup));
          }}
        />
      )}
      <ConfirmDialog
        isOpen={openDialog === 'startOver'}
        title="Start over?"
        message="An empty journal takes the place of the one that didn’t open. This can’t be undone."
        requiredText="DELETE"
        confirmLabel="Erase and start over"
        onClose={closeDialog}
        onClosed={(wasConfirmed) => {
          if (wasConfirmed) submit(() => replaceWith(createJournal(clock.getTimestamp())));
        }}
      />
    </FailureScreen>
  );
}
