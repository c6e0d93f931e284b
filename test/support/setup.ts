import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, Dimensions } from 'react-native';
import {
  engine as mockEngine,
  locale as mockLocale,
  phone as mockPhone,
  rateSource as mockRateSource,
  resetStandIns,
} from './standIns';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('@/device/rateSource', () => ({ rateSource: mockRateSource }));
jest.mock('expo-speech', () => mockEngine);
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => void mockPhone.awake.add(tag),
  deactivateKeepAwake: async (tag) => void mockPhone.awake.delete(tag),
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-localization', () => ({
  getLocales: () => [mockLocale.getState()],
  useLocales: () => [jest.requireActual('zustand').useStore(mockLocale)],
}));
jest.mock('expo-haptics', () => {
  const play = async (effect) => void mockPhone.haptics.push(effect);
  return {
    ...jest.requireActual('expo-haptics'),
    impactAsync: play,
    notificationAsync: play,
    performAndroidHapticsAsync: play,
  };
});
jest.mock('expo-clipboard', () => ({
  getStringAsync: jest.fn(async () => mockPhone.clipboard),
  setStringAsync: jest.fn(async (text) => ((mockPhone.clipboard = text), true)),
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: mockPhone.connected }),
  addNetworkStateListener: (listener) => ((mockPhone.onNetwork = listener), { remove() {} }),
}));

AppState.addEventListener = (_type, listener) => {
  mockPhone.appListeners.add(listener);
  return { remove: () => mockPhone.appListeners.delete(listener) };
};

let errors;

beforeEach(async () => {
  resetStandIns();
  Dimensions.set({ window: { width: 400, height: 800, scale: 2, fontScale: 1 } });
  await AsyncStorage.clear();
  errors = jest.spyOn(console, 'error').mockImplementation(() => {});
  console.warn = jest.fn();
});

// A test that expects a console error clears the mock.
afterEach(() => {
  const logged = errors.mock.calls.map((call) => call.join(' '));
  errors.mockRestore();
  expect(logged).toEqual([]);
});
