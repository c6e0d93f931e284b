import type { Language } from './language';

export const MODES = ['fluent', 'char'] as const;
export type Mode = (typeof MODES)[number];

/** How something is to be said. */
export interface Style {
  language: Language;
  mode: Mode;
}

/** Something to say, put into words only once the language and mode are settled. */
export type Script = (style: Style) => string;

type Part = string | false | undefined;

/** Joins words. By character they always stand apart, or an engine reads digits as one number. */
export const join = ({ language, mode }: Style, ...parts: Part[]): string =>
  parts.filter(Boolean).join(mode === 'char' ? ' ' : language.space);

export const withPauses = ({ language }: Style, ...parts: Part[]): string =>
  parts.filter(Boolean).join(language.pause);

/** Puts a number's words in place of a phrase's `#`. */
export function fill(style: Style, phrase: string, number: string): string {
  const [before, after] = phrase.split('#');
  return join(style, before?.trim(), number, after?.trim());
}
