import AsyncStorage from '@react-native-async-storage/async-storage';

export type RecordName =
  | 'calculator'
  | 'history'
  | 'voice'
  | 'voiceToggle'
  | 'voiceNotice'
  | 'rates'
  | 'currency'
  | 'base'
  | 'units'
  | 'theme'
  | 'settings';

export const keyOf = (name: RecordName): string => `saysum:${name}`;

/** Null if there is no such record. */
export const readStored = (name: RecordName): Promise<string | null> => AsyncStorage.getItem(keyOf(name));

export const writeStored = (name: RecordName, text: string): Promise<void> =>
  AsyncStorage.setItem(keyOf(name), text);

/** Keeps a text that this version cannot read, under a key that nothing writes again. */
export const setAside = (name: RecordName, text: string): Promise<void> =>
  AsyncStorage.setItem(`${keyOf(name)}:aside:${Date.now()}`, text);
