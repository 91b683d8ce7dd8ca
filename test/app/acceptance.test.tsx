import { screen } from '@testing-library/react-native';

import { palettes } from '@/theme/tokens';

import {
  enterText,
  getButton,
  getCellColor,
  getChip,
  getField,
  getHeading,
  listEntryRows,
  openSettings,
  openTab,
  pressButtons,
  pressChip,
  pressRadio,
  queryButton,
  renderApp,
  saveMood,
} from '../support/app';
import { TODAY } from '../support/builders';
import { ACCEPTANCE_JOURNALS } from '../support/acceptanceJournals';

test('1: the first save shows a toast, colors the cell and adds a row', async () => {
  await renderApp();

  await pressRadio('Good');
  enterText('Note', 'Long walk');
  await pressChip('Exercise');
  await pressButtons('Save');
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  await openTab('Calendar');
  expect(getCellColor(TODAY)).toBe(palettes.light.mood4);
  expect(listEntryRows()).toEqual(['Today, Good. Long walk. Exercise']);
});

test('2: editing updates the entry in place', async () => {
  const { storage } = await renderApp({ journal: ACCEPTANCE_JOURNALS.todayLogged });

  await pressRadio('Bad');
  await pressButtons('Update');
  await openTab('Calendar');

  expect(storage.journal.entries).toMatchObject([{ date: TODAY, mood: 2 }]);
  expect(getCellColor(TODAY)).toBe(palettes.light.mood2);
});

test('3: Save needs a face', async () => {
  await renderApp();

  enterText('Note', 'No face yet');

  expect(getButton('Save')).toBeDisabled();
});

test('4: a pasted note is capped at 80 characters', async () => {
  await renderApp();

  enterText('Note', 'x'.repeat(120));

  expect(getField('Note')).toHaveDisplayValue('x'.repeat(80));
  expect(screen.getByText('80/80')).toBeOnTheScreen();
});

test('5: a past day is saved under its own date', async () => {
  const { storage } = await renderApp();

  await openTab('Calendar');
  await pressButtons('Wednesday, January 20, 2027, no entry');
  await saveMood('Great');

  expect(getCellColor('2027-01-20')).toBe(palettes.light.mood5);
  expect(storage.journal.entries).toMatchObject([{ date: '2027-01-20', mood: 5 }]);
});

test('6: a future day does not open', async () => {
  await renderApp();

  await openTab('Calendar');
  await pressButtons('Monday, January 25, 2027, no entry');

  expect(queryButton('Close')).toBeNull();
});

test('7: a duplicate tag name is refused inline', async () => {
  const { storage } = await renderApp();

  await pressButtons('+ New tag');
  enterText('Name', 'sleep');
  await pressButtons('Create tag');

  expect(screen.getByRole('alert')).toHaveTextContent(/Tag already exists/);
  expect(storage.journal.tags).toHaveLength(5);
});

test('7: a new tag is created and selected', async () => {
  await renderApp();

  await pressButtons('+ New tag');
  enterText('Name', 'Reading');
  await pressButtons('Create tag');

  expect(getChip('Reading')).toBeChecked();
});

test('8: a tag shows its figures, ranks first and stands out', async () => {
  await renderApp({ journal: ACCEPTANCE_JOURNALS.comparison });

  await openTab('Insights');

  expect(screen.getAllByLabelText(/With: /)[0]).toHaveAccessibleName(
    'Exercise, +2.0. With: 4.7 over 3 days. Without: 2.7 over 3 days. Could be chance',
  );
  expect(screen.getByText('Days tagged Exercise tend to go better (+2.0).')).toBeOnTheScreen();
});

test('9: a tag on two days needs one more', async () => {
  await renderApp({ journal: ACCEPTANCE_JOURNALS.readingOnTwoDays });

  await openTab('Insights');

  expect(getHeading('Not enough data yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reading, 1 more tagged day needed')).toHaveTextContent(
    /1 more tagged day needed/,
  );
});

test('10: the averages cover 7 and 30 days', async () => {
  await renderApp({ journal: ACCEPTANCE_JOURNALS.averages });

  await openTab('Insights');

  expect(screen.getByLabelText('Last 7 days, average 3.0, 2 entries')).toHaveTextContent(/3\.0/);
  expect(screen.getByLabelText('Last 30 days, average 3.7, 3 entries')).toHaveTextContent(/3\.7/);
});

test('11: every tab works offline, with no banner and no error', async () => {
  await renderApp({ adBanner: { load: () => Promise.reject(new Error('Airplane mode')) } });

  await saveMood('Good');
  expect(screen.queryByTestId('ad-slot')).toBeNull();
  expect(screen.queryByRole('alert')).toBeNull();

  await openTab('Calendar');
  expect(listEntryRows()).toEqual(['Today, Good']);

  await openTab('Insights');
  expect(getButton('Check in today')).toBeOnTheScreen();
});

test('12: deleting a tag states its usage and removes it from the entries', async () => {
  await renderApp({ journal: ACCEPTANCE_JOURNALS.readingOnTwoDays });

  await openSettings('Manage tags', 'Delete Reading');
  expect(screen.getByText(/This tag is used on 2 entries/)).toBeOnTheScreen();
  await pressButtons('Delete tag', 'Back', 'Back');

  expect(listEntryRows().slice(0, 2)).toEqual(['Today, Okay', 'Yesterday, Okay']);
});
