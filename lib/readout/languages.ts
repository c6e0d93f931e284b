import { english } from './en';
import type { Language } from './language';
import { chinese } from './zh';

/** Keyed by ISO 639-1 code. */
export const LANGUAGES = { en: english, zh: chinese } satisfies Record<string, Language>;

export type LanguageCode = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as LanguageCode[];
