require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's window has a font scale of 2, at which the panel is always compact.
const PHONE_DIMENSIONS = {width: 360, height: 800, scale: 3, fontScale: 1};
require('react-native').Dimensions.set({window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS});
