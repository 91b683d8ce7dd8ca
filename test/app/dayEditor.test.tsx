import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Modal } from 'react-native';

import {
  enterText,
  getButton,
  getField,
  getHeading,
  openTab,
  pressButtons,
  queryButton,
  renderApp,
  saveMood,
} from '../support/app';
import { buildEntry, buildJournal, getDateBeforeToday } from '../support/builders';

const journal = buildJournal({
  entries: [buildEntry({ date: getDateBeforeToday(1), mood: 2, note: 'Rain' })],
});

async function openYesterday(options = { journal }) {
  const services = await renderApp(options);
  await pressButtons('Yesterday');
  return services;
}

test('"Yesterday" opens the last day of the previous month on a fresh install', async () => {
  await openYesterday({ time: '2027-02-01T09:00:00Z' });
  expect(getHeading('January 31, 2027')).toBeOnTheScreen();
});

test('closes after a successful save', async () => {
  await openYesterday();
  await saveMood('Good');
  expect(queryButton('Close')).toBeNull();
});

test('stays open with an inline error after a failed save', async () => {
  const { storage } = await openYesterday();
  storage.isRejectingWrites = true;

  await saveMood('Good');

  expect(screen.getByText("Couldn't save. Try again.")).toBeOnTheScreen();
  expect(getButton('Close')).toBeOnTheScreen();
});

describe('deleting', () => {
  test('is not offered for a day without an entry', async () => {
    await openYesterday({});
    expect(queryButton('Delete entry')).toBeNull();
  });

  test('returns the day to the no-entry state', async () => {
    await openYesterday();

    await pressButtons('Delete entry', 'Delete');
    await openTab('Calendar');

    expect(getButton('Saturday, January 23, 2027, no entry')).toBeOnTheScreen();
  });

  test('keeps the entry when cancelled', async () => {
    const { storage } = await openYesterday();
    await pressButtons('Delete entry', 'Cancel');
    expect(storage.journal).toEqual(journal);
  });

  test('cannot be cancelled once its write has started', async () => {
    const { storage } = await openYesterday();
    storage.setItem = () => new Promise(() => undefined);

    await pressButtons('Delete entry', 'Delete', 'Cancel');

    expect(getHeading('Delete this entry?')).toBeOnTheScreen();
  });

  test('shows a failed write in the dialog', async () => {
    const { storage } = await openYesterday();
    storage.isRejectingWrites = true;

    await pressButtons('Delete entry', 'Delete');

    expect(screen.getByText("Couldn't save. Try again.")).toBeOnTheScreen();
    expect(getButton('Delete')).toBeOnTheScreen();
  });

  test('is hidden while the keyboard is open', async () => {
    await openYesterday();

    const endCoordinates = { screenX: 0, screenY: 340, width: 320, height: 300 };
    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));

    expect(queryButton('Delete entry')).toBeNull();
  });
});

describe('leaving', () => {
  test('does not ask when nothing changed', async () => {
    await openYesterday();
    await pressButtons('Close');
    expect(getHeading('How was your day?')).toBeOnTheScreen();
  });

  test('does not ask when a change was undone', async () => {
    await openYesterday();
    enterText('Note', 'Rain all day');
    enterText('Note', 'Rain');

    await pressButtons('Close');

    expect(queryButton('Discard')).toBeNull();
  });

  test('"Keep editing" keeps the input', async () => {
    await openYesterday();
    enterText('Note', 'Rain all day');

    await pressButtons('Close', 'Keep editing');

    expect(getField('Note')).toHaveDisplayValue('Rain all day');
  });

  test('"Discard" closes without saving', async () => {
    const { storage } = await openYesterday();
    enterText('Note', 'Rain all day');

    await pressButtons('Close', 'Discard');

    expect(queryButton('Close')).toBeNull();
    expect(storage.journal).toEqual(journal);
  });

  test("Android's Back asks before discarding", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openYesterday();
    enterText('Note', 'Rain all day');

    await act(async () => addListener.mock.lastCall[1]());

    expect(getHeading('Discard changes?')).toBeOnTheScreen();
  });

  test("Android's Back closes a dialog and not the editor under it", async () => {
    await openYesterday();
    await pressButtons('Delete entry');

    const openModal = screen.UNSAFE_getAllByType(Modal).find((modal) => modal.props.visible);
    await act(async () => openModal.props.onRequestClose());

    expect(queryButton('Delete')).toBeNull();
    expect(getButton('Delete entry')).toBeOnTheScreen();
  });
});
