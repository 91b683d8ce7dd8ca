import fs from 'node:fs';
import path from 'node:path';

import { planImport } from '@/domain/import/planImport';
import { readImportFile } from '@/storage/importFile';

import { buildJournal, TIMESTAMP, TODAY } from '../../support/builders';

let idCount = 0;

export function readFixture(fileName) {
  return fs.readFileSync(path.join(__dirname, '../../fixtures/import', fileName), 'utf8');
}

export function encodeText(text) {
  return new TextEncoder().encode(text);
}

export function readSource(text) {
  const result = readImportFile(encodeText(text));
  if (result.status === 'failed') throw new Error(`readImportFile failed: ${result.error.code}`);
  return result.source;
}

export function readError(text) {
  return readImportFile(encodeText(text)).error;
}

/** Returns each entry as `[date, mood, tagNames, note]`. */
export function listDays({ entries, tags }) {
  const getTagName = (tagId) => tags.find((tag) => tag.id === tagId).name;
  return entries.map((entry) => [entry.date, entry.mood, entry.tagIds.map(getTagName), entry.note]);
}

/** Imports `text`, by default into an empty journal, and returns the plan with its `days`. */
export function importText(
  text,
  { journal = buildJournal(), moods = {}, dateOrder = null, ...options } = {},
) {
  const plan = planImport(
    journal,
    readSource(text),
    { moodByName: new Map(Object.entries(moods)), dateOrder },
    {
      replaceExistingDays: false,
      today: TODAY,
      timestamp: TIMESTAMP,
      generateId: () => `generated-${++idCount}`,
      ...options,
    },
  );
  return { ...plan, days: listDays(plan.journal) };
}

export function buildSpreadsheet(...rows) {
  return ['date,mood,note,tags', ...rows].join('\n');
}
