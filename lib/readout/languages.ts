import { english } from './en';
import type { Language } from './language';
import { chinese } from './zh';

/** Keyed by ISO 639-1 code. */
export const LANGUAGES = { en: english, zh: chinese } satisfies Record<string, Language>;

export type LanguageCode = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as LanguageCode[];

/**
 * For a voice of some other language, which reads numerals in its own. The point stays a word, as
 * a German voice takes 1.234 for a thousand.
 */
export const NUMERALS: Language = { ...english, digits: [...'0123456789'], spellWhole: (digits) => digits };
