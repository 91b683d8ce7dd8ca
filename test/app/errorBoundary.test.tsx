import { screen } from '@testing-library/react-native';

import { getField, getHeading, pressButtons, renderApp } from '../support/app';
import { buildEntry, buildJournal } from '../support/builders';

const NOTE = 'A private line';

/** Launches with a theme service that throws once. */
async function renderFailingApp() {
  const applyTheme = jest.fn().mockImplementationOnce(() => {
    throw new Error('Theme failure');
  });
  const errorSpy = jest.mocked(console.error).mockImplementation(() => undefined);
  await renderApp({
    journal: buildJournal({ entries: [buildEntry({ note: NOTE })] }),
    appearance: { applyTheme },
  });
  errorSpy.mockClear();
}

test('shows a calm screen without the error text', async () => {
  await renderFailingApp();
  expect(getHeading('Something went wrong')).toBeOnTheScreen();
  expect(screen.queryByText(/Theme failure/)).toBeNull();
});

test('"Try again" returns to the journal', async () => {
  await renderFailingApp();
  await pressButtons('Try again');
  expect(getField('Note')).toHaveDisplayValue(NOTE);
});
