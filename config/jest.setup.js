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
jest.mock('@modules/speech', () => ({
  nativeSpeech: require('@/__tests__/support/fakeSpeech').fakeSpeech.api,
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
jest.mock('@/features/pose/sources/CameraPoseSource', () =>
  require('@/__tests__/support/fakeCamera')
);
jest.mock('@/features/pose/useCameraPermission', () => require('@/__tests__/support/fakeCamera'));
// Each Skia element becomes a plain host element that keeps its props. The browser tests draw.
jest.mock('@shopify/react-native-skia', () => new Proxy({}, { get: (_, name) => name }));
// Jest's iPhone has no version, and Screen Time asks for one.
Object.defineProperty(require('react-native').Platform, 'Version', { get: () => '18.0' });

fc.configureGlobal({ seed: 20270106 });

beforeEach(() => {
  require('@/__tests__/support/fakeCamera').fakeCamera.wipe();
  require('@/__tests__/support/fakeScreenTime').fakeScreenTime.wipe();
  require('@/__tests__/support/fakeStoreKit').fakeStoreKit.wipe();
  require('@/__tests__/support/fakeSpeech').fakeSpeech.wipe();
  require('@/__tests__/support/fakeStorage').fakeStorage.wipe();
  require('@/__tests__/support/forgetfulZustand').forgetMemory();
});
