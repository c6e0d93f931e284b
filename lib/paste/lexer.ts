import type { Token } from '@/lib/expression/tokens';
import { LETTER, UNSPACED_LETTER } from './letters';
import type { Lexeme } from './lexemes';
import { markAt } from './marks';
import { matchAt } from './matchAt';
import type { Target } from './pasted';
import { SCALE_SIGN } from './scales';
import { SEPARATED_DIGITS } from './separators';

/** 千克 and 千米 are units. */
const SCALE = ` ?(?!千[克米])${SCALE_SIGN.source}`;
/** The dash that ends a round price, as in `100,-` or `500/-`. Before an operand it is a minus. */
const PRICE_DASH = String.raw`[.,:/][-–](?! ?[\d.(])(?=$|[\s+*/x×÷)"])`;
const OTHER_BASE = String.raw`0(?:x[\da-f]+|b[01]+|o[0-7]+)`;
const DECIMAL_NUMBER = new RegExp(
  String.raw`${OTHER_BASE}|${SEPARATED_DIGITS}(?:(?:${SCALE}${SEPARATED_DIGITS}?)+|${PRICE_DASH}|\.?(?:e[-−+]?\d+)?)`,
  'iy',
);
/** Digits, also across spaces and underscores, up to the next number's `0x` or `0o`. */
const INTEGER_NUMBER = /(?:0[xo]_?)?[\da-f]+(?:(?:[ \u00A0_]|[,'](?=\d))(?!0[xo])[\da-f]+)*/iy;
/** On Base, where the letters of a label would pass for hex digits. `aa:bb` has none. */
const LABEL = /(?![a-f]+:\S)[^\d:]*:/iy;

const SYMBOL = /[!-/:-@[-`{-~−–×÷。、“”「」【】†‡※…]/y;
const WORD = new RegExp(`${LETTER.source}+`, 'y');
const TOKENS: Record<string, Token> = {
  ...Object.fromEntries([...'+−×÷()%'].map((token) => [token, token])),
  '-': '−',
  '–': '−',
  '*': '×',
  '/': '÷',
};

function wordAt(text: string, start: number): string {
  let end = start;
  while (UNSPACED_LETTER.test(text.charAt(end)) && (end === start || !markAt(text, end))) end++;
  if (end > start) return text.slice(start, end);
  return matchAt(WORD, text, start) ?? String.fromCodePoint(text.codePointAt(start) ?? 0);
}

function symbolOrWordAt(text: string, at: number): Lexeme {
  const symbol = matchAt(SYMBOL, text, at);
  if (symbol) return { kind: 'symbol', text: symbol, token: TOKENS[symbol] };
  return { kind: 'word', text: wordAt(text, at) };
}

function markLexemeAt(text: string, at: number, { unit }: Target): Lexeme | undefined {
  const mark = markAt(text, at, unit);
  return mark && { kind: 'mark', text: mark.text, mark };
}

/** The number or the mark at a position. On Base, an amount has no mark. */
function operandAt(text: string, at: number, target: Target): Lexeme | undefined {
  const { integer } = target.notation;
  // A comma after a Chinese word is punctuation, though no space follows it.
  if (text[at] === ',' && UNSPACED_LETTER.test(text.charAt(at - 1))) return undefined;
  const number = matchAt(integer ? INTEGER_NUMBER : DECIMAL_NUMBER, text, at);
  if (number) return { kind: 'number', text: number };
  return integer ? undefined : markLexemeAt(text, at, target);
}

/** An `x` means times unless it starts a word. */
function timesAt(text: string, at: number, target: Target): Lexeme | undefined {
  const letter = text.charAt(at);
  if (letter !== 'x' && letter !== 'X') return undefined;
  const startsWord = LETTER.test(text.charAt(at + 1)) && !operandAt(text, at + 1, target);
  return startsWord ? undefined : { kind: 'symbol', text: letter, token: '×' };
}

/** Splits a tidied text into lexemes. What is nothing else is a word, so no text is refused here. */
export function lex(text: string, target: Target): Lexeme[] {
  const labelEnd = target.notation.integer ? (matchAt(LABEL, text, 0)?.length ?? 0) : 0;
  const lexemes: Lexeme[] = [];
  let gap: Lexeme['gap'];
  for (let at = 0; at < text.length;) {
    const character = text.charAt(at);
    if (character === ' ' || character === '\u00A0') {
      gap ??= 'space';
      at++;
    } else if (character === '\n' || character === '\t') {
      lexemes.push({ kind: 'break', text: character });
      gap = 'break';
      at++;
    } else {
      const known =
        at < labelEnd
          ? markLexemeAt(text, at, target)
          : (operandAt(text, at, target) ?? timesAt(text, at, target));
      const lexeme = known ?? symbolOrWordAt(text, at);
      lexeme.gap = gap;
      lexemes.push(lexeme);
      gap = undefined;
      at += lexeme.text.length;
    }
  }
  return lexemes;
}
