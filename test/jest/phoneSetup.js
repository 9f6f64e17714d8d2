/* global jest */

// Makes React Native's Animated finish at once, so that no frame is rendered outside `act`.
require('react-native').Platform.constants.isDisableAnimations = true;

require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
