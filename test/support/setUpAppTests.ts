import { act } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { toast } from 'sonner-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// There is no layout in Jest. The viewport is tall enough for FlashList to render every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 9000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 9000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

setUpTests();

let consoleSpies;

beforeEach(() => {
  jest.useFakeTimers();
  consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
});

afterEach(() => {
  // sonner-native keeps its toasts in module state.
  act(() => void toast.dismiss());
  jest.clearAllTimers();

  const loggedCalls = consoleSpies.flatMap((spy) => spy.mock.calls);
  consoleSpies.forEach((spy) => spy.mockRestore());
  expect(loggedCalls).toEqual([]);
});
