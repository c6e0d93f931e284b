import type { Notation } from '@/lib/expression/notation';
import { tooLong, type Refusal } from '@/lib/expression/refusals';
import type { Tokens } from '@/lib/expression/tokens';
import { cannotPaste } from './cannotPaste';
import { DECIMAL_NUMBER } from './decimalNumbers';
import { INTEGER_NUMBER } from './integerNumbers';
import { markAt, type Mark } from './marks';

/** A number or a symbol of pasted text. */
export interface Lexeme {
  /** `n` for a number; otherwise the symbol as the display writes it. */
  kind: string;
  text: string;
  /** Whether a mark stands beside this number. */
  isMarked?: boolean;
}

export type NumberReader = (number: Lexeme) => Tokens | Refusal;

export interface Lexed {
  text: string;
  lexemes: Lexeme[];
  marks: Mark[];
  /** The lexemes' kinds in a row: `$5 x (2+1)` is `n×(n+n)`. */
  shape: string;
}

const SYMBOL = /[-−–+*x×/÷()%]/iy;
const KINDS: Record<string, string> = { '-': '−', '–': '−', '*': '×', x: '×', X: '×', '/': '÷' };
const WORD = /(?:[a-z]+|[^\s\d]){1,20}/iy;

function matchAt(pattern: RegExp, text: string, position: number): string | undefined {
  pattern.lastIndex = position;
  return pattern.exec(text)?.[0];
}

/** Splits a text into numbers, symbols and marks, or refuses the first thing that is none of them, or more than `most`. */
export function lex(text: string, notation: Notation, most: number): Lexed | Refusal {
  const { integer } = notation;
  const lexemes: Lexeme[] = [];
  const marks: Mark[] = [];
  let followsMark = false;
  for (let at = 0; at < text.length;) {
    if (text[at] === ' ' || text[at] === '\n') {
      at++;
      continue;
    }
    const number = matchAt(integer ? INTEGER_NUMBER : DECIMAL_NUMBER, text, at);
    const written = number ?? matchAt(SYMBOL, text, at);
    if (written && !(integer && written === '%')) {
      lexemes.push({
        kind: number ? 'n' : (KINDS[written] ?? written),
        text: written,
        isMarked: followsMark,
      });
      followsMark &&= /^[-−(]$/.test(written);
      if (lexemes.length > most) return tooLong(notation);
      at += written.length;
      continue;
    }
    const mark = integer ? undefined : markAt(text, at);
    if (!mark)
      return integer
        ? cannotPaste(text, 'notWhole')
        : cannotPaste(matchAt(WORD, text, at) ?? text, 'notANumber');
    if (marks.push(mark) > most) return tooLong(notation);
    const previous = lexemes.at(-1);
    if (previous?.kind === 'n') previous.isMarked = true;
    else followsMark = true;
    at += mark.text.length;
  }
  return { text, lexemes, marks, shape: lexemes.map(({ kind }) => kind).join('') };
}
