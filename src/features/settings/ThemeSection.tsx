import type { ReactElement } from 'react';

import { ErrorMessage } from '@/components/ui/ErrorMessage';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSubmission } from '@/components/ui/useSubmission';
import { getWriteErrorMessage } from '@/components/writeErrors';
import type { ThemePreference } from '@/domain/journal';
import { useJournal, useJournalActions } from '@/state/journalContext';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function ThemeSection(): ReactElement {
  const theme = useJournal((journal) => journal.settings.theme);
  const { setTheme } = useJournalActions();
  const { submit, errorMessage } = useSubmission((nextTheme: ThemePreference) =>
    setTheme(nextTheme).then(getWriteErrorMessage),
  );

  return (
    <Section variant="label" title="Theme">
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        selectedValue={theme}
        onChange={submit}
      />
      <ErrorMessage message={errorMessage} />
    </Section>
  );
}
