import { millisecondsInHour } from 'date-fns/constants';

import { getWeekday, shiftDate, type DateKey } from '@/domain/dateKey';
import { createJournal, type Entry, type Journal } from '@/domain/journal';
import type { Mood } from '@/domain/mood';

import { createSeededRandom, roundToMood } from './seededRandom';

const SEED = 11;
const DAY_COUNT = 400;
const SKIPPED_DAY_RATE = 0.1;
const EMPTY_NOTE_RATE = 0.15;
/** Days before today with no entries at all, as on a trip. */
const GAP = { from: 68, to: 57 };
const CUSTOM_TAG_NAMES = ['Outdoors', 'Family', 'Reading', 'Late night', 'Pottery'];

/** `effect` is added to the day's mood. The rates are the chances of the tag on such a day. */
const TAG_PROFILES = [
  {
    id: 'preset-sleep',
    effect: 0.35,
    weekdayRate: 0.25,
    weekendRate: 0.45,
    notes: ['Slept nine hours straight', 'In bed by ten for once'],
  },
  {
    id: 'preset-exercise',
    effect: 0.85,
    weekdayRate: 0.3,
    weekendRate: 0.4,
    notes: ['Swam before breakfast', 'Ran the canal loop', 'Cycled home the long way'],
  },
  {
    id: 'preset-work',
    effect: -0.5,
    weekdayRate: 0.65,
    weekendRate: 0.04,
    notes: ['Finally sent the report', 'A quiet day at the desk'],
  },
  {
    id: 'preset-social',
    effect: 0.4,
    weekdayRate: 0.15,
    weekendRate: 0.4,
    notes: ['Dinner with old friends', 'Quiz night, came fourth'],
  },
  {
    id: 'preset-food',
    effect: 0.05,
    weekdayRate: 0.2,
    weekendRate: 0.25,
    notes: ['Made a big pot of soup', 'Tried the new noodle place'],
  },
  {
    id: 'sample-outdoors',
    effect: 0.55,
    weekdayRate: 0.1,
    weekendRate: 0.45,
    notes: ['Long walk by the river', 'Lunch in the park'],
  },
  {
    id: 'sample-family',
    effect: 0.15,
    weekdayRate: 0.06,
    weekendRate: 0.3,
    notes: ['Long call home', 'Pancakes with the cousins'],
  },
  {
    id: 'sample-reading',
    effect: 0,
    weekdayRate: 0.14,
    weekendRate: 0.2,
    notes: ['Finished the novel on the train'],
  },
  {
    id: 'sample-late night',
    effect: -0.7,
    weekdayRate: 0.1,
    weekendRate: 0.12,
    notes: ['Up late, but worth it'],
  },
  {
    id: 'sample-pottery',
    effect: 0.5,
    weekdayRate: 0.003,
    weekendRate: 0.003,
    notes: ['Made a lopsided bowl'],
  },
];

const NOTES_BY_MOOD: Record<Mood, string[]> = {
  1: [
    'Migraine from morning to night',
    'Bad news, could not settle',
    'Everything went wrong at once',
  ],
  2: [
    'Deadline moved up, barely slept',
    'Grey all day, low on energy',
    'Snapped over nothing',
    'Coming down with a cold',
    'Missed the bus, then the next one',
  ],
  3: [
    'Errands and laundry',
    'An ordinary sort of day',
    'Rain, tea, paperwork',
    'Slow start, better evening',
    'Tidied the kitchen drawer at last',
  ],
  4: ['A steady, easy day', 'Sun came out after lunch', 'Repotted the tomatoes'],
  5: ['One to remember', 'Laughed until it hurt', 'Woke up happy and stayed that way'],
};

/** Returns a little over a year of check-ins that ends yesterday, so today is free to try. */
export function createSampleJournal(today: DateKey): Journal {
  const { nextFloat, nextNormal } = createSeededRandom(SEED);
  const pickNote = (notes: string[]): string => notes[Math.floor(nextFloat() * notes.length)] ?? '';
  const entries: Entry[] = [];
  let drift = 0;

  for (let daysAgo = DAY_COUNT; daysAgo >= 1; daysAgo -= 1) {
    drift = 0.8 * drift + 0.25 * nextNormal();
    const isInGap = daysAgo <= GAP.from && daysAgo >= GAP.to;
    if (isInGap || (nextFloat() < SKIPPED_DAY_RATE && daysAgo > 1)) continue;

    const date = shiftDate(today, -daysAgo);
    const isWeekend = [0, 6].includes(getWeekday(date));
    const profiles = TAG_PROFILES.filter(
      (profile) => nextFloat() < (isWeekend ? profile.weekendRate : profile.weekdayRate),
    );
    const score = profiles.reduce((sum, { effect }) => sum + effect, 3.2 + drift);
    const mood = roundToMood(score + 0.55 * nextNormal());
    const tagNotes = mood >= 4 ? profiles.flatMap((profile) => profile.notes) : [];
    const note =
      nextFloat() < EMPTY_NOTE_RATE ? '' : pickNote([...tagNotes, ...NOTES_BY_MOOD[mood]]);
    const createdAt = Date.parse(date) + 20 * millisecondsInHour;
    entries.push({
      date,
      mood,
      note,
      tagIds: profiles.map(({ id }) => id),
      createdAt,
      updatedAt: createdAt,
    });
  }

  const createdAt = Date.parse(shiftDate(today, -DAY_COUNT));
  const journal = createJournal(createdAt);
  const customTags = CUSTOM_TAG_NAMES.map((name) => ({
    id: `sample-${name.toLowerCase()}`,
    name,
    isPreset: false,
    createdAt,
  }));
  return { ...journal, entries, tags: [...journal.tags, ...customTags] };
}
