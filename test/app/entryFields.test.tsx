import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  getButton,
  getChip,
  getField,
  pressButtons,
  renderApp,
} from '../support/app';
import { buildEntry, buildJournal, buildNumberedTags, buildTag } from '../support/builders';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

describe('the note', () => {
  test('counts a joined emoji as one character and keeps it whole', async () => {
    await renderApp();

    enterText('Note', `${'a'.repeat(79)}${FAMILY_EMOJI}b`);

    expect(getField('Note')).toHaveDisplayValue('a'.repeat(79) + FAMILY_EMOJI);
    expect(screen.getByText('80/80')).toBeOnTheScreen();
  });

  test('keeps its end when typing in the middle of a full note', async () => {
    await renderApp();
    const fullNote = `${'a'.repeat(77)}end`;
    enterText('Note', fullNote);

    enterText('Note', `aX${fullNote.slice(1)}`);

    expect(getField('Note')).toHaveDisplayValue(fullNote);
  });

  test('turns a run of newlines into one space', async () => {
    await renderApp();
    enterText('Note', 'one\r\n\ntwo');
    expect(getField('Note')).toHaveDisplayValue('one two');
  });

  test('asks to shorten a stored note that is over the limit', async () => {
    await renderApp({ journal: buildJournal({ entries: [buildEntry({ note: 'a'.repeat(90) })] }) });

    expect(screen.getByText('Shorten the note to 80 characters to save')).toBeOnTheScreen();
    expect(getButton('Update')).toBeDisabled();
  });
});

describe('tags', () => {
  test('lists the presets, then custom tags A to Z', async () => {
    await renderApp({
      journal: buildJournal({ customTags: ['yoga', 'Zoo', 'Art'].map((name) => buildTag(name)) }),
    });

    const names = screen.getAllByRole('checkbox').map((chip) => chip.props.accessibilityLabel);

    expect(names).toEqual(['Sleep', 'Exercise', 'Work', 'Social', 'Food', 'Art', 'yoga', 'Zoo']);
  });

  test('disables "+ New tag" and shows a hint at 30 custom tags', async () => {
    await renderApp({ journal: buildJournal({ customTags: buildNumberedTags(30) }) });

    expect(getButton('+ New tag')).toBeDisabled();
    expect(screen.getByText(/You have 30 tags of your own/)).toBeOnTheScreen();
  });

  test('a double tap on "Create tag" creates one tag', async () => {
    const generateId = jest.fn(() => 'tag-reading');
    await renderApp({ idGenerator: { generateId } });
    await pressButtons('+ New tag');
    enterText('Name', 'Reading');

    fireEvent.press(getButton('Create tag'));
    fireEvent.press(getButton('Create tag'));
    await advanceTime(100);

    expect(generateId).toHaveBeenCalledTimes(1);
    expect(getChip('Reading')).toBeChecked();
  });

  test('a failed write keeps the name in the sheet', async () => {
    const { storage } = await renderApp();
    storage.isRejectingWrites = true;
    await pressButtons('+ New tag');
    enterText('Name', 'Reading');

    await pressButtons('Create tag');

    expect(screen.getByText("Couldn't save. Try again.")).toBeOnTheScreen();
    expect(getField('Name')).toHaveDisplayValue('Reading');
  });
});
