import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { decodeJournal, encodeJournal } from '@/storage/journalCodec';
import { migrateDocument } from '@/storage/migrations';

import { journalArbitrary } from '../support/journalArbitrary';

// Never edit this fixture: it is what version 1 wrote to people's phones.
const VERSION_1_TEXT = readFileSync('test/fixtures/storage/version-1.json', 'utf8');

function decodeEdited(editDocument) {
  const storedDocument = JSON.parse(VERSION_1_TEXT);
  editDocument(storedDocument);
  return decodeJournal(JSON.stringify(storedDocument));
}

test('the frozen version 1 document opens whole', () => {
  const customTagId = '6f1c2a52-8f0e-4b53-9d1a-3c7e5b9a0d14';
  const presets = ['Sleep', 'Exercise', 'Work', 'Social', 'Food'].map((name) => ({
    id: `preset-${name.toLowerCase()}`,
    name,
    isPreset: true,
    createdAt: 1700000000000,
  }));

  expect(decodeJournal(VERSION_1_TEXT).journal).toEqual({
    entries: [
      {
        date: '2024-02-29',
        mood: 1,
        note: '',
        tagIds: [],
        createdAt: 1709236800000,
        updatedAt: 1709236800000,
      },
      {
        date: '2026-12-31',
        mood: 5,
        note: 'Fireworks, "loud" 🎆 花火',
        tagIds: ['preset-social', customTagId],
        createdAt: 1798747200000,
        updatedAt: 1798833600000,
      },
      {
        date: '2027-01-24',
        mood: 4,
        note: 'Long walk',
        tagIds: ['preset-exercise'],
        createdAt: 1800800000000,
        updatedAt: 1800800000000,
      },
    ],
    tags: [
      ...presets,
      { id: customTagId, name: 'Café', isPreset: false, createdAt: 1750000000000 },
    ],
    settings: { theme: 'dark' },
  });
});

test('encoding then decoding returns any journal unchanged', () => {
  fc.assert(
    fc.property(journalArbitrary, (journal) => {
      expect(decodeJournal(encodeJournal(journal))).toEqual({ status: 'valid', journal });
    }),
    { seed: 1 },
  );
});

test.each([
  ['a mood of 6', ({ entries }) => (entries[0][1] = 6)],
  ['a date that does not exist', ({ entries }) => (entries[0][0] = '2023-02-29')],
  ['a repeated date', ({ entries }) => (entries[1][0] = entries[0][0])],
  ['dates out of order', ({ entries }) => entries.reverse()],
  ['a tag index past the end', ({ entries }) => entries[0][3].push(6)],
  ['a repeated tag index', ({ entries }) => entries[1][3].push(3)],
  ['a short row', ({ entries }) => entries[0].pop()],
  ['a repeated tag ID', ({ tags }) => (tags[1].id = tags[0].id)],
  ['an unknown theme', ({ settings }) => (settings.theme = 'sepia')],
  ['version 0', (storedDocument) => (storedDocument.schemaVersion = 0)],
  ['no entries key', (storedDocument) => delete storedDocument.entries],
])('a document with %s is invalid', (_, editDocument) => {
  expect(decodeEdited(editDocument)).toEqual({ status: 'invalid' });
});

test('a note over the editing limit still opens', () => {
  expect(decodeEdited(({ entries }) => (entries[0][2] = 'a'.repeat(500))).status).toBe('valid');
});

describe('migrations', () => {
  const createStep = (name) => (storedDocument) => ({ steps: [...storedDocument.steps, name] });
  const steps = [createStep('1 to 2'), createStep('2 to 3')];

  test.each([
    [1, ['1 to 2', '2 to 3']],
    [2, ['2 to 3']],
    [3, []],
  ])('a version %i document runs the steps %j', (schemaVersion, expectedSteps) => {
    expect(migrateDocument({ schemaVersion, steps: [] }, steps)).toEqual({
      schemaVersion: 3,
      steps: expectedSteps,
    });
  });

  test('an older document is migrated before it is validated', () => {
    const { settings, ...olderDocument } = JSON.parse(VERSION_1_TEXT);
    const addSettings = (storedDocument) => ({ ...storedDocument, settings });

    expect(decodeJournal(JSON.stringify(olderDocument), [addSettings])).toEqual(
      decodeJournal(VERSION_1_TEXT),
    );
  });

  test('a step that throws makes the document invalid', () => {
    expect(decodeJournal(VERSION_1_TEXT, [createStep('reads a missing key')])).toEqual({
      status: 'invalid',
    });
  });
});
