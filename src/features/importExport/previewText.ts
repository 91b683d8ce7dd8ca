import type { IconName } from '@/components/ui/Icon';
import { NOTE_MAX_LENGTH } from '@/domain/entries';
import {
  SKIP_REASON_MESSAGES,
  type SkippedRow,
  type SkipReason,
} from '@/domain/import/importErrors';
import type { ImportPreview } from '@/domain/import/planImport';
import { compareTagNames, CUSTOM_TAG_LIMIT, TAG_NAME_MAX_LENGTH } from '@/domain/tags';
import { formatCount, formatInteger } from '@/domain/text';

/** Bounds the length of one text view, whatever the file holds. */
const MAX_LISTED_ITEMS = 100;

interface PreviewNotice {
  icon: IconName;
  count: number;
  title: string;
  description: string;
}

function formatList(items: readonly (string | number)[]): string {
  const list = items.slice(0, MAX_LISTED_ITEMS).join(', ');
  const hiddenCount = items.length - MAX_LISTED_ITEMS;
  return hiddenCount > 0 ? `${list} and ${formatInteger(hiddenCount)} more` : list;
}

/** Returns one line per reason, such as "Rows 3, 7: There is no date." */
function describeSkippedRows(skippedRows: readonly SkippedRow[]): string {
  const reasons = new Set<SkipReason>(skippedRows.map((row) => row.reason));
  return Array.from(reasons, (reason) => {
    const rowNumbers = skippedRows
      .filter((row) => row.reason === reason)
      .map((row) => row.rowNumber);
    return `${rowNumbers.length === 1 ? 'Row' : 'Rows'} ${formatList(rowNumbers)}: ${SKIP_REASON_MESSAGES[reason]}`;
  }).join('\n');
}

function createNotice(
  icon: IconName,
  count: number,
  noun: string,
  outcome: string,
  description: string,
): PreviewNotice {
  return { icon, count, title: `${formatCount(count, noun)} ${outcome}`, description };
}

/** Returns everything that the import will skip, leave out, shorten, merge or add, losses first. */
export function listPreviewNotices(preview: ImportPreview): PreviewNotice[] {
  const { newTagNames, omittedTagNames, skippedRows, unusedColumnNames } = preview;

  return [
    createNotice(
      'alert-circle-outline',
      skippedRows.length,
      'row',
      'skipped',
      describeSkippedRows(skippedRows),
    ),
    createNotice(
      'remove-circle-outline',
      omittedTagNames.length,
      'tag',
      'left out',
      `There is room for ${CUSTOM_TAG_LIMIT} tags of your own, so the least used stay behind: ${formatList(omittedTagNames)}`,
    ),
    createNotice(
      'remove-circle-outline',
      unusedColumnNames.length,
      'column',
      'left out',
      formatList(unusedColumnNames),
    ),
    createNotice(
      'cut-outline',
      preview.shortenedNoteCount,
      'note',
      'shortened',
      `A note keeps its first ${NOTE_MAX_LENGTH} characters.`,
    ),
    createNotice(
      'cut-outline',
      preview.shortenedTagCount,
      'tag name',
      'shortened',
      `A name keeps its first ${TAG_NAME_MAX_LENGTH} characters.`,
    ),
    createNotice(
      'git-merge-outline',
      preview.mergedDayCount,
      'day',
      'merged',
      'Several entries on one day become one, with their average mood, their tags and their notes joined.',
    ),
    createNotice(
      'pricetag-outline',
      newTagNames.length,
      'tag',
      'added',
      formatList([...newTagNames].sort(compareTagNames)),
    ),
  ].filter((notice) => notice.count > 0);
}

/** Returns "212 days", "2 tags" for a backup that adds only tags, or null when nothing changes. */
export function describeImportedItems({
  writtenDayCount,
  newTagNames,
}: ImportPreview): string | null {
  if (writtenDayCount > 0) return formatCount(writtenDayCount, 'day');
  return newTagNames.length > 0 ? formatCount(newTagNames.length, 'tag') : null;
}
