import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { DockedError } from '@/components/ui/DockedError';
import { ListRow } from '@/components/ui/ListRow';
import { ActionDock, ScrollContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { IMPORT_FORMAT_NAMES } from '@/domain/import/importSource';
import type { ImportPreview } from '@/domain/import/planImport';
import { formatCount } from '@/domain/text';
import { useDateFormatter } from '@/state/dateContext';

import { describeImportedItems, listPreviewNotices } from './previewText';

const EXISTING_DAY_OPTIONS = [
  { value: false, label: 'Keep mine' },
  { value: true, label: 'Replace' },
];

interface PreviewStepProps {
  preview: ImportPreview;
  replaceExistingDays: boolean;
  errorMessage: string | null;
  onChangeReplace: (replaceExistingDays: boolean) => void;
  onConfirm: () => void;
  onCancel: () => void;
}

function describeReplacement({ replacedDayCount }: ImportPreview): string {
  return replacedDayCount === 0
    ? 'They are the same in the file, so nothing is replaced.'
    : `The file’s version replaces yours on ${formatCount(replacedDayCount, 'day')}.`;
}

export function PreviewStep({
  preview,
  replaceExistingDays,
  errorMessage,
  onChangeReplace,
  onConfirm,
  onCancel,
}: PreviewStepProps): ReactElement {
  const { formatDate } = useDateFormatter();
  const { format, dateRange, addedDayCount, existingDayCount } = preview;
  const notices = listPreviewNotices(preview);
  const importedItems = describeImportedItems(preview);

  return (
    <>
      <ScrollContent>
        <Card accessible className="gap-1 p-5">
          <AppText variant="eyebrow" color="primary">
            {IMPORT_FORMAT_NAMES[format]}
          </AppText>
          <AppText variant="title">{formatCount(addedDayCount, 'new day')}</AppText>
          {dateRange && (
            <AppText variant="label" color="textMuted">
              {Array.from(new Set([dateRange.firstDate, dateRange.lastDate]), (date) =>
                formatDate(date, 'medium'),
              ).join(' to ')}
            </AppText>
          )}
        </Card>
        {existingDayCount > 0 && (
          <Section
            variant="label"
            title={`${formatCount(existingDayCount, 'day')} already in your journal`}
          >
            <SegmentedControl
              label="Days already in your journal"
              options={EXISTING_DAY_OPTIONS}
              selectedValue={replaceExistingDays}
              onChange={onChangeReplace}
            />
            <AppText variant="caption" color="textMuted" className="px-1">
              {replaceExistingDays
                ? describeReplacement(preview)
                : 'What you already have stays as it is.'}
            </AppText>
          </Section>
        )}
        {notices.length > 0 && (
          <Section variant="label" title="With this import">
            <ListCard>
              {notices.map(({ icon, title, description }) => (
                <ListRow
                  key={title}
                  tone="neutral"
                  icon={icon}
                  title={title}
                  description={description}
                />
              ))}
            </ListCard>
          </Section>
        )}
      </ScrollContent>
      <ActionDock>
        <DockedError message={errorMessage} />
        <Button
          label={importedItems === null ? 'Nothing new to import' : `Import ${importedItems}`}
          isDisabled={importedItems === null}
          onPress={onConfirm}
        />
        <Button variant="plain" label="Cancel" onPress={onCancel} />
      </ActionDock>
    </>
  );
}
