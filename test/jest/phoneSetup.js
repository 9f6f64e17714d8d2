/* global jest */

// Makes React Native's Animated finish at once, so that no frame is rendered outside `act`.
require('react-native').Platform.constants.isDisableAnimations = true;

require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// A screen waits on SQLite and HTTP, which can take longer than the default second on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });

// React Query's cache eviction timers would keep Jest running for minutes after the last test.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: timer => clearInterval(timer),
});
