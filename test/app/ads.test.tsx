import { screen } from '@testing-library/react-native';
import { use } from 'react';
import { Text } from 'react-native';

import { deviceAdBanner } from '@/services/adBanner';
import { JournalContext } from '@/state/journalContext';
import { ServicesContext } from '@/state/servicesContext';

import { createFakeAdBanner } from '../../dev/fakeAdBanner';
import { advanceTime, renderApp } from '../support/app';

test('the slot takes no space until a banner has loaded', async () => {
  await renderApp({ adBanner: createFakeAdBanner('banner') });
  expect(screen.queryByTestId('ad-slot')).toBeNull();

  await advanceTime(2000);

  expect(screen.getByText('Test ad')).toBeOnTheScreen();
});

test.each([
  ['a slow load', createFakeAdBanner('slow')],
  ['the production implementation', deviceAdBanner],
])('%s leaves no slot and no error', async (_, adBanner) => {
  await renderApp({ adBanner });

  await advanceTime(20_000);

  expect(screen.queryByTestId('ad-slot')).toBeNull();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a banner that throws leaves the app running', async () => {
  function BrokenBanner() {
    throw new Error('Banner failure');
  }
  const errorSpy = jest.mocked(console.error).mockImplementation(() => undefined);

  await renderApp({ adBanner: { load: async () => <BrokenBanner /> } });
  errorSpy.mockClear();

  expect(screen.getByLabelText('Note')).toBeOnTheScreen();
});

test('a banner can reach neither the journal nor storage', async () => {
  function ContextProbe() {
    return <Text>{JSON.stringify([use(JournalContext), use(ServicesContext)])}</Text>;
  }

  await renderApp({ adBanner: { load: async () => <ContextProbe /> } });

  expect(screen.getByText('[null,null]')).toBeOnTheScreen();
});
