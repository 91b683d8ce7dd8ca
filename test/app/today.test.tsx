import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import {
  advanceTime,
  enterText,
  getButton,
  getChip,
  getField,
  getRadio,
  openTab,
  pressButtons,
  pressChip,
  pressRadio,
  renderApp,
  restartApp,
  saveMood,
} from '../support/app';
import { buildEntry, buildJournal, TIMESTAMP } from '../support/builders';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

const loggedJournal = buildJournal({
  entries: [buildEntry({ mood: 4, note: 'Long walk', tagIds: ['preset-food'] })],
});

describe('saving', () => {
  test('opens pre-filled after a restart', async () => {
    const services = await renderApp();
    enterText('Note', '  Long walk ');
    await pressChip('Food');
    await saveMood('Good');

    await restartApp(services);

    expect(getRadio('Good')).toBeChecked();
    expect(getField('Note')).toHaveDisplayValue('Long walk');
    expect(getChip('Food')).toBeChecked();
    expect(getButton('Update')).toBeEnabled();
  });

  test('an update changes updatedAt and keeps createdAt', async () => {
    const { clock, storage } = await renderApp({ journal: loggedJournal });
    clock.timestamp += 5000;

    await pressButtons('Update');

    expect(storage.journal.entries).toMatchObject([
      { createdAt: TIMESTAMP, updatedAt: TIMESTAMP + 5000 },
    ]);
  });

  test('a failed write shows the error and keeps the input', async () => {
    const { storage } = await renderApp();
    storage.isRejectingWrites = true;

    enterText('Note', 'Long walk');
    await saveMood('Good');

    expect(screen.getByText("Couldn't save. Try again.")).toBeOnTheScreen();
    expect(getField('Note')).toHaveDisplayValue('Long walk');
    expect(getRadio('Good')).toBeChecked();
  });

  test('a failed write removes the toast of an earlier save', async () => {
    const { storage } = await renderApp();
    await saveMood('Good');
    storage.isRejectingWrites = true;

    await saveMood('Bad');

    expect(screen.queryByText('Saved')).toBeNull();
  });

  test('a retry after a failed write saves and clears the error', async () => {
    const { storage } = await renderApp();
    storage.isRejectingWrites = true;
    await saveMood('Good');
    storage.isRejectingWrites = false;

    await pressButtons('Save');

    expect(storage.journal.entries).toHaveLength(1);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([
    ['before the write ends', 0],
    ['after the write ends', 100],
  ])('a second tap %s does not write again', async (_, delay) => {
    const { storage } = await renderApp({ journal: buildJournal() });
    await pressRadio('Good');

    fireEvent.press(getButton('Save'));
    if (delay > 0) await advanceTime(delay);
    fireEvent.press(getButton(/^(Save|Update)$/));
    await advanceTime(100);

    expect(storage.writeCount).toBe(1);
  });
});

describe('feedback', () => {
  beforeEach(() => jest.clearAllMocks());

  test('choosing a face gives a selection haptic', async () => {
    await renderApp();
    await pressRadio('Good');
    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
  });

  test('saving gives a success haptic', async () => {
    await renderApp();
    await saveMood('Good');
    expect(Haptics.notificationAsync).toHaveBeenCalledWith(
      Haptics.NotificationFeedbackType.Success,
    );
  });

  test.each([
    ['Saved', false],
    ["Couldn't save. Try again.", true],
  ])('a screen reader announces "%s"', async (message, isRejectingWrites) => {
    const { storage } = await renderApp();
    storage.isRejectingWrites = isRejectingWrites;

    await saveMood('Good');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message);
  });
});

describe('unsaved input', () => {
  test('survives switching tabs', async () => {
    await renderApp();
    enterText('Note', 'Half a thought');

    await openTab('Insights');
    await openTab('Today');

    expect(getField('Note')).toHaveDisplayValue('Half a thought');
  });

  test('survives opening New tag', async () => {
    await renderApp();
    enterText('Note', 'Half a thought');

    await pressButtons('+ New tag', 'Close');

    expect(getField('Note')).toHaveDisplayValue('Half a thought');
  });

  test('is kept when the Day editor changes today', async () => {
    await renderApp({ journal: loggedJournal });
    await pressRadio('Great');

    await openTab('Calendar');
    await pressButtons(/^Today, Good/);
    await saveMood('Bad');
    await openTab('Today');

    expect(getRadio('Great')).toBeChecked();
  });
});

describe('an untouched form', () => {
  test('shows a change made in the Day editor', async () => {
    await renderApp({ journal: loggedJournal });

    await openTab('Calendar');
    await pressButtons(/^Today, Good/);
    await saveMood('Bad');
    await openTab('Today');

    expect(getRadio('Bad')).toBeChecked();
  });

  test("empties when today's entry is deleted", async () => {
    await renderApp({ journal: loggedJournal });

    await openTab('Calendar');
    await pressButtons(/^Today, Good/, 'Delete entry', 'Delete');
    await openTab('Today');

    expect(getField('Note')).toHaveDisplayValue('');
    expect(getButton('Save')).toBeDisabled();
  });
});
