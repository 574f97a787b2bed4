const fc = require('fast-check');

require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () => ({
  __esModule: true,
  default: require('@/__tests__/support/fakeStorage').fakeStorage.api,
}));
jest.mock('zustand', () => require('@/__tests__/support/forgetfulZustand'));
jest.mock('@modules/store-kit', () => ({
  StoreKit: require('@/__tests__/support/fakeStoreKit').fakeStoreKit.api,
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

jest.mock('react-native-device-activity/build/ReactNativeDeviceActivityModule', () => ({
  __esModule: true,
  default: require('@/__tests__/support/fakeScreenTime').fakeScreenTime.deviceActivity,
}));
jest.mock('react-native-device-activity/build/DeviceActivitySelectionSheetView', () =>
  require('@/__tests__/support/fakeSystemPicker')
);
jest.mock('@modules/clock', () => ({
  nativeClock: require('@/__tests__/support/fakeScreenTime').fakeScreenTime.clock,
}));
// Jest's iPhone has no version, and Screen Time asks for one.
Object.defineProperty(require('react-native').Platform, 'Version', { get: () => '18.0' });

fc.configureGlobal({ seed: 20270106 });

beforeEach(() => {
  require('@/__tests__/support/fakeScreenTime').fakeScreenTime.wipe();
  require('@/__tests__/support/fakeStoreKit').fakeStoreKit.wipe();
  require('@/__tests__/support/fakeStorage').fakeStorage.wipe();
  require('@/__tests__/support/forgetfulZustand').forgetMemory();
});
