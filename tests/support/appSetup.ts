import i18next from 'i18next';
import { setI18n } from 'react-i18next';
import { setUpTests } from 'react-native-reanimated';
import english from '../../locales/en';
import { speak } from '../../locales/language';

setUpTests();

// For a component that is shown without the app around it.
beforeEach(() => {
  setI18n(i18next);
  return speak('en', english);
});

// A logged error, such as React's warning of an update outside act(), fails its test.
const logged = jest.spyOn(console, 'error');
afterEach(() => expect(logged.mock.calls.splice(0)).toEqual([]));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// A glyph renders again once its font has loaded, which no test waits for.
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
}));
// Nothing is laid out here, so the list is told of a tall screen and its rows' height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = height => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(64),
  };
});
