/* global jest */
// Replaces the native code of third-party libraries, with the mocks that they ship where those work.
require('react-native-gesture-handler/jestSetup');
require('@shopify/react-native-skia/jestSetup');

// Node 20 lacks this global, which React Native defines.
globalThis.navigator ??= { product: 'ReactNative' };

// Under Jest, Reanimated reads the gyroscope through the Generic Sensor API. This one never reports a movement.
globalThis.Gyroscope = class {
  addEventListener() {}
  start() {}
  stop() {}
};

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));

// FlashList's own jestSetup replaces the list with an export that version 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));
