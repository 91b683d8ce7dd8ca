import {
  buildConsecutiveEntries,
  buildEntry,
  buildJournal,
  buildTag,
  getDateBeforeToday,
} from './builders';

/** The starting states of the acceptance checks, shared by the Jest and browser runs. */
export const ACCEPTANCE_JOURNALS = {
  todayLogged: buildJournal({ entries: [buildEntry({ mood: 4 })] }),
  comparison: buildJournal({
    entries: buildConsecutiveEntries([
      ...[5, 5, 4].map((mood) => ({ mood, tagIds: ['preset-exercise'] })),
      ...[3, 3, 2].map((mood) => ({ mood, tagIds: ['preset-work'] })),
    ]),
  }),
  readingOnTwoDays: buildJournal({
    customTags: [buildTag('Reading')],
    entries: buildConsecutiveEntries([
      {},
      {},
      {},
      { tagIds: ['tag-reading'] },
      { tagIds: ['tag-reading'] },
    ]),
  }),
  averages: buildJournal({
    entries: [
      buildEntry({ mood: 4 }),
      buildEntry({ date: getDateBeforeToday(3), mood: 2 }),
      buildEntry({ date: getDateBeforeToday(20), mood: 5 }),
    ],
  }),
};
