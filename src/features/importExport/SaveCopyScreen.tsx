import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/Card';
import { ErrorMessage } from '@/components/ui/ErrorMessage';
import { playHaptic } from '@/components/ui/haptics';
import { BackHeader } from '@/components/ui/headers';
import { InfoCard } from '@/components/ui/InfoCard';
import { ActionRow } from '@/components/ui/ListRow';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { showToast } from '@/components/ui/toast';
import { useSubmission } from '@/components/ui/useSubmission';
import { formatSpreadsheet } from '@/domain/spreadsheetExport';
import { formatEntryCount } from '@/domain/text';
import type { OutputFile } from '@/services/fileAccess';
import { useToday } from '@/state/dateContext';
import { useJournal } from '@/state/journalContext';
import { useServices } from '@/state/servicesContext';
import { encodeJournal } from '@/storage/journalCodec';

export function SaveCopyScreen(): ReactElement {
  const { fileAccess } = useServices();
  const today = useToday();
  const journal = useJournal((currentJournal) => currentJournal);

  const { submit, errorMessage } = useSubmission(async (file: OutputFile) => {
    try {
      if ((await fileAccess.saveFile(file)) === 'saved') {
        playHaptic('success');
        showToast('Copy saved');
      }
      return null;
    } catch {
      return 'Couldn’t save the file there. Your journal is safe. Try another folder.';
    }
  });

  return (
    <Screen>
      <BackHeader title="Save a copy" />
      <ScrollContent>
        <Section
          variant="label"
          title="Choose a format"
          detail={formatEntryCount(journal.entries.length)}
        >
          <ListCard>
            <ActionRow
              icon="archive-outline"
              title="Backup file"
              description="Everything exactly as it is, to restore on any phone with Dayhue"
              onPress={() =>
                submit({
                  name: `dayhue-backup-${today}.json`,
                  mimeType: 'application/json',
                  text: encodeJournal(journal),
                })
              }
            />
            <ActionRow
              icon="grid-outline"
              title="Spreadsheet"
              description="One row a day, for Excel, Numbers or Sheets"
              onPress={() =>
                submit({
                  name: `dayhue-${today}.csv`,
                  mimeType: 'text/csv',
                  text: formatSpreadsheet(journal),
                })
              }
            />
          </ListCard>
          <ErrorMessage message={errorMessage} />
        </Section>
        <InfoCard
          icon="lock-open-outline"
          message="You pick the folder, and Dayhue sends the file nowhere else. Anyone who can open the file can read it, so keep it somewhere private."
        />
      </ScrollContent>
    </Screen>
  );
}
