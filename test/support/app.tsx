import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { AppState, Platform, StyleSheet } from 'react-native';

import { App } from '@/App';
import { deviceAppearance } from '@/services/appearance';

import { createFakeServices } from './fakeServices';

export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Lets pending writes and frames finish. */
const waitForUpdates = () => advanceTime(50);

export async function launchApp(services) {
  render(<App services={{ appearance: deviceAppearance, ...services }} />);
  await waitForUpdates();
  return services;
}

/** Launches the whole app with fakes, and returns them. */
export function renderApp(options) {
  return launchApp(createFakeServices(options));
}

export function restartApp(services) {
  screen.unmount();
  return launchApp(services);
}

export async function resumeApp() {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener('active')));
}

export const getButton = (name) => screen.getByRole('button', { name });
export const queryButton = (name) => screen.queryByRole('button', { name });
export const getRadio = (name) => screen.getByRole('radio', { name });
export const getChip = (name) => screen.getByRole('checkbox', { name });
export const getHeading = (name) => screen.getByRole('heading', { name });
export const getField = (name) => screen.getByLabelText(name);

async function pressElement(element) {
  await userEvent.press(element);
  await waitForUpdates();
}

export async function pressButtons(...names) {
  for (const name of names) await pressElement(getButton(name));
}

export const pressRadio = (name) => pressElement(getRadio(name));
export const pressChip = (name) => pressElement(getChip(name));

/** Replaces the field's text, as a paste does. */
export function enterText(fieldName, text) {
  fireEvent.changeText(getField(fieldName), text);
}

function getTab(name) {
  const role = Platform.OS === 'ios' ? 'button' : 'tab';
  // The tab bar comes after the screens, and an entry row can also be named "Today".
  return screen.getAllByRole(role, { name }).at(-1);
}

export const openTab = (name) => pressElement(getTab(name));

export async function openSettings(...buttonNames) {
  await openTab('Calendar');
  await pressButtons('Settings', ...buttonNames);
}

export async function saveMood(faceName) {
  await pressRadio(faceName);
  await pressButtons(/^(Save|Update)$/);
}

export function getCellColor(date) {
  return StyleSheet.flatten(screen.getByTestId(`day-${date}`).props.style)?.backgroundColor;
}

/** Returns the spoken name of each row in the list of check-ins. */
export function listEntryRows() {
  return screen
    .queryAllByLabelText(
      /^(Today|Yesterday|\w{3}, \w{3} \d+|\w{3} \d+, \d{4}), (Awful|Bad|Okay|Good|Great)/,
    )
    .map((row) => row.props.accessibilityLabel);
}
