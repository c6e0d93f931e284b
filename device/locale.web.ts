/** expo-localization would load Intl's number formats, which slows start-up. */
export const deviceLanguage = (): string | null => navigator.language.split('-')[0] ?? null;

export const hasDecimalComma = (): boolean => (0.5).toLocaleString(navigator.language).includes(',');
