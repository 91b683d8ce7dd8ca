import { unparse } from 'papaparse';

import type { Journal } from './journal';
import { FORMULA_PATTERN, joinTagNames } from './spreadsheetCells';

/** Excel reads a CSV file as UTF-8 only when it starts with this character. */
const BYTE_ORDER_MARK = '\ufeff';

export function formatSpreadsheet({ entries, tags }: Journal): string {
  const tagNameById = new Map(tags.map((tag) => [tag.id, tag.name]));
  const rows = entries.map(({ date, mood, note, tagIds }) => [
    date,
    mood,
    note,
    joinTagNames(tagIds.map((tagId) => tagNameById.get(tagId) as string)),
  ]);
  const csv = unparse([['date', 'mood', 'note', 'tags'], ...rows], {
    escapeFormulae: FORMULA_PATTERN,
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
