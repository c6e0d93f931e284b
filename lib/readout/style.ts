import type { Language } from './language';

export const MODES = ['fluent', 'char'] as const;
export type Mode = (typeof MODES)[number];

/** How something is to be said. */
export interface SpeechStyle {
  language: Language;
  mode: Mode;
}

/** Something to say, put into words only once the language and mode are settled. */
export type Phrasing = (style: SpeechStyle) => string;

type Part = string | false | undefined;

/** By character, words always stand apart, or an engine reads digits as one number. */
export const spaceOf = ({ language, mode }: SpeechStyle): string => (mode === 'char' ? ' ' : language.space);

export const join = (style: SpeechStyle, ...parts: Part[]): string =>
  parts.filter(Boolean).join(spaceOf(style));

export const withPauses = ({ language }: SpeechStyle, ...parts: Part[]): string =>
  parts.filter(Boolean).join(language.pause);

/** Puts a number's words in place of a phrase's `#`. */
export function fill(style: SpeechStyle, phrase: string, number: string): string {
  const [before, after] = phrase.split('#');
  return join(style, before?.trim(), number, after?.trim());
}
