import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  phone as mockPhone,
  rateSource as mockRateSource,
  resetStandIns,
  speaker as mockSpeaker,
} from './standIns';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('@/device/rateSource', () => ({ rateSource: mockRateSource }));
jest.mock('@/device/speech/speaker', () => ({ speaker: mockSpeaker }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: async (style) => void mockPhone.haptics.push(style),
  notificationAsync: async (type) => void mockPhone.haptics.push(type),
}));
jest.mock('expo-clipboard', () => ({
  getStringAsync: async () => mockPhone.clipboard,
  setStringAsync: async (text) => ((mockPhone.clipboard = text), true),
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: mockPhone.connected }),
  addNetworkStateListener: (listener) => ((mockPhone.onNetwork = listener), { remove() {} }),
}));

let errors;

beforeEach(async () => {
  resetStandIns();
  await AsyncStorage.clear();
  errors = jest.spyOn(console, 'error').mockImplementation(() => {});
});

// A test that expects a console error clears the mock.
afterEach(() => {
  const logged = errors.mock.calls.map((call) => call.join(' '));
  errors.mockRestore();
  expect(logged).toEqual([]);
});
