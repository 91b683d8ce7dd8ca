import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { enterText, openTab, renderApp, saveMood } from '../support/app';
import { buildConsecutiveEntries, buildJournal } from '../support/builders';

/** A component that renders again receives a new props object. */
function listProps(type) {
  return screen.UNSAFE_getAllByType(type).map((instance) => instance.props);
}

function listRenderedAgain(propsBefore, propsAfter) {
  return propsAfter.filter((props) => !propsBefore.includes(props));
}

test('a keystroke renders only the note field', async () => {
  await renderApp();
  const propsBefore = listProps(Text);

  enterText('Note', 'a');

  expect(listRenderedAgain(propsBefore, listProps(Text)).map((props) => props.children)).toEqual([
    'Note',
    '1/80',
  ]);
});

test('a save renders nothing on a hidden tab', async () => {
  await renderApp({
    journal: buildJournal({ entries: buildConsecutiveEntries([{}, {}, {}, {}]).slice(0, 3) }),
  });
  for (const tab of ['Calendar', 'Insights', 'Today']) await openTab(tab);

  await saveMood('Good');

  expect(
    screen.getAllByText(/^(From )?3 check-ins$/, { includeHiddenElements: true }),
  ).toHaveLength(2);
});
