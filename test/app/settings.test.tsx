import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import { palettes } from '@/theme/tokens';

import { version } from '../../package.json';
import {
  advanceTime,
  enterText,
  getButton,
  getCellColor,
  getField,
  getHeading,
  getRadio,
  openSettings,
  openTab,
  pressButtons,
  pressRadio,
  queryButton,
  renderApp,
  restartApp,
} from '../support/app';
import {
  buildConsecutiveEntries,
  buildJournal,
  buildNumberedTags,
  buildTag,
  TODAY,
} from '../support/builders';

const journal = buildJournal({
  customTags: [buildTag('reading')],
  entries: buildConsecutiveEntries([{ tagIds: ['tag-reading'] }, { tagIds: ['tag-reading'] }, {}]),
});

async function openSettingsPage(...buttonNames) {
  const services = await renderApp({ journal });
  await openSettings(...buttonNames);
  return services;
}

test('shows the version', async () => {
  await openSettingsPage();
  expect(screen.getByText(`Dayhue ${version}`)).toBeOnTheScreen();
});

describe('the theme', () => {
  test('applies at once to the status bar', async () => {
    await openSettingsPage();
    await pressRadio('Dark');
    expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
  });

  test('applies at once to the keyboard', async () => {
    await openSettingsPage();
    await pressRadio('Dark');
    await pressButtons('Manage tags', 'New tag');
    expect(getField('Name')).toHaveProp('keyboardAppearance', 'dark');
  });

  test('is kept across launches', async () => {
    const services = await openSettingsPage();
    await pressRadio('Dark');

    await restartApp(services);
    await openTab('Calendar');

    expect(getCellColor(TODAY)).toBe(palettes.dark.mood3);
  });

  test('stays as it was when the write fails', async () => {
    const { storage } = await openSettingsPage();
    storage.isRejectingWrites = true;

    await pressRadio('Dark');

    expect(getRadio('System')).toBeChecked();
    expect(screen.getByText("Couldn't save. Try again.")).toBeOnTheScreen();
  });
});

describe('deleting all entries', () => {
  async function confirmDeletion() {
    enterText('Type DELETE to confirm', 'DELETE');
    await pressButtons('Delete all');
  }

  test('states the entry count', async () => {
    await openSettingsPage('Delete all entries');
    expect(screen.getByText(/This deletes 3 entries/)).toBeOnTheScreen();
  });

  test.each(['', 'delete', 'DELET'])('is disabled with "%s" typed', async (text) => {
    await openSettingsPage('Delete all entries');
    enterText('Type DELETE to confirm', text);
    expect(getButton('Delete all')).toBeDisabled();
  });

  test('keeps tags and settings', async () => {
    const { storage } = await openSettingsPage();
    await pressRadio('Light');

    await pressButtons('Delete all entries');
    await confirmDeletion();

    expect(storage.journal).toEqual({
      entries: [],
      tags: journal.tags,
      settings: { theme: 'light' },
    });
  });

  test('also empties the recovery copy and removes set-aside files', async () => {
    const { storage, recoveryFiles } = await openSettingsPage('Delete all entries');
    recoveryFiles.setAsideTexts.push('damaged');

    await confirmDeletion();
    await advanceTime(1000);

    expect(recoveryFiles).toMatchObject({ copyText: storage.text, setAsideTexts: [] });
  });

  test('keeps set-aside files when the write fails', async () => {
    const { storage, recoveryFiles } = await openSettingsPage('Delete all entries');
    recoveryFiles.setAsideTexts.push('damaged');
    storage.isRejectingWrites = true;

    await confirmDeletion();

    expect(recoveryFiles.setAsideTexts).toEqual(['damaged']);
  });

  test('offers to save a copy first', async () => {
    const { storage } = await openSettingsPage('Delete all entries', 'Save a copy first');

    expect(getHeading('Save a copy')).toBeOnTheScreen();
    expect(storage.journal).toEqual(journal);
  });
});

describe('managing tags', () => {
  test('presets cannot be renamed or deleted', async () => {
    await openSettingsPage('Manage tags');
    expect(screen.getByText('Sleep')).toBeOnTheScreen();
    expect(queryButton(/(Rename|Delete) Sleep/)).toBeNull();
  });

  test('shows the usage of a tag and the number of custom tags', async () => {
    await openSettingsPage('Manage tags');
    expect(screen.getByText('2 entries')).toBeOnTheScreen();
    expect(screen.getByText('1 of 30')).toBeOnTheScreen();
  });

  test('renaming to another letter case keeps the ID and the history', async () => {
    const { storage } = await openSettingsPage('Manage tags', 'Rename reading');

    enterText('Name', 'Reading');
    await pressButtons('Rename');

    expect(storage.journal.tags.at(-1)).toMatchObject({ id: 'tag-reading', name: 'Reading' });
    expect(storage.journal.entries).toEqual(journal.entries);
  });

  test("renaming to another tag's name is refused", async () => {
    await openSettingsPage('Manage tags', 'Rename reading');
    enterText('Name', ' WORK ');
    expect(screen.getByText('Tag already exists')).toBeOnTheScreen();
  });

  test('has an empty state', async () => {
    await renderApp();
    await openSettings('Manage tags');
    expect(screen.getByText(/No tags of your own yet/)).toBeOnTheScreen();
  });

  test('offers no new tag at the limit', async () => {
    await renderApp({ journal: buildJournal({ customTags: buildNumberedTags(30) }) });
    await openSettings('Manage tags');
    expect(queryButton('New tag')).toBeNull();
  });
});
