import type { Token } from '@/lib/expression/tokens';
import { isMoney, type Mark } from './marks';

/** The smallest part of a pasted text that means something. A break is a tab or a line break. */
export interface Lexeme {
  kind: 'number' | 'mark' | 'symbol' | 'word' | 'break';
  text: string;
  /** What parts it from the lexeme before. */
  gap?: 'space' | 'break';
  /** A symbol as the display writes it, if an expression can hold it. */
  token?: Token;
  mark?: Mark;
}

export type Lexemes = readonly Lexeme[];

export const isNumeral = (lexeme?: Lexeme): boolean => lexeme?.kind === 'number';

/** A word, whether or not it names a currency or a unit. */
export const isWordOrMark = (lexeme?: Lexeme): boolean => lexeme?.kind === 'word' || lexeme?.kind === 'mark';

/** A hyphen or a dash, which unlike a minus sign has other uses. */
export const isDash = (lexeme?: Lexeme): boolean => lexeme?.token === '−' && lexeme.text !== '−';

export const hasMoney = (lexemes: Lexemes): boolean => lexemes.some(({ mark }) => isMoney(mark));

export const marksOf = (marked: readonly { mark?: Mark }[]): Mark[] =>
  marked.flatMap(({ mark }) => mark ?? []);

/** On one line, to be quoted. */
export const textOf = (lexemes: Lexemes): string =>
  lexemes.map(({ gap, text }, index) => (gap && index > 0 ? ` ${text}` : text)).join('');

/** The numbers and symbols in a row, with `?` for what no sum holds: `$5 x (2+1)` is `n×(n+n)`. */
export const shapeOf = (lexemes: Lexemes): string =>
  lexemes.map((lexeme) => (isNumeral(lexeme) ? 'n' : lexeme.mark ? '' : (lexeme.token ?? '?'))).join('');
