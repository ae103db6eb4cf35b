require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Not `afterEach`: unmounting would pass a fake handle to the real `clearImmediate`, which stalls Node.
beforeEach(() => {
  jest.useRealTimers();
});
