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

fc.configureGlobal({ seed: 20270106 });

beforeEach(() => {
  require('@/__tests__/support/fakeStoreKit').fakeStoreKit.wipe();
  require('@/__tests__/support/fakeStorage').fakeStorage.wipe();
  require('@/__tests__/support/forgetfulZustand').forgetMemory();
});
