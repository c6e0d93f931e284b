import { getLocales, useLocales } from 'expo-localization';

export const deviceLanguage = (): string | null => getLocales()[0].languageCode;

export const useDeviceLanguage = (): string | null => useLocales()[0].languageCode;

/** Tells the platform which language the interface is in. A phone knows. */
export function declareLanguage(_tag: string): void {}

export const hasDecimalComma = (): boolean => getLocales()[0].decimalSeparator === ',';
