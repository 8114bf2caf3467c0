// Stand-ins for the native views that screens draw, which Jest has no phone for.
import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@expo/ui/community/bottom-sheet', () => {
  const { View } = jest.requireActual('react-native');
  return { BottomSheet: View, BottomSheetView: View };
});
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
// An icon is a glyph of text, which the queries here would count into its button's name.
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => ({
  __esModule: true,
  default: Object.assign(() => null, { font: {} }),
}));
