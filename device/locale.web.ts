import { useSyncExternalStore } from 'react';

/** expo-localization would load Intl's number formats, which slows start-up. */
export const deviceLanguage = (): string | null => navigator.language.split('-')[0] ?? null;

function watchLanguage(report: () => void): () => void {
  window.addEventListener('languagechange', report);
  return () => window.removeEventListener('languagechange', report);
}

export const useDeviceLanguage = (): string | null => useSyncExternalStore(watchLanguage, deviceLanguage);

export function declareLanguage(tag: string): void {
  document.documentElement.lang = tag;
}

export const hasDecimalComma = (): boolean => (0.5).toLocaleString(navigator.language).includes(',');
