import { useState, type ReactElement } from 'react';

import { ErrorMessage } from '@/components/ui/ErrorMessage';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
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
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function changeTheme(nextTheme: ThemePreference): void {
    void setTheme(nextTheme).then(getWriteErrorMessage).then(setErrorMessage);
  }

  return (
    <Section variant="label" title="Theme">
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        selectedValue={theme}
        onChange={changeTheme}
      />
      <ErrorMessage message={errorMessage} />
    </Section>
  );
}
