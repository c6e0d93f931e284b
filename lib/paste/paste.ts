import { refuse } from '@/lib/expression/editor';
import type { Edit, Line } from '@/lib/expression/line';
import { refusal, tooLong, type Refusal } from '@/lib/expression/refusals';
import { allows, type Notation } from '@/lib/expression/notation';
import {
  countBrackets,
  endsOperand,
  isNumberPart,
  isOperator,
  isPiece,
  touches,
  type Token,
  type Tokens,
} from '@/lib/expression/tokens';
import { CURRENCY_SIGN } from './currencySigns';
import { decimalScanner } from './decimalNumbers';
import { integerScanner } from './integerNumbers';
import { pasteTokens } from './placement';
import { cannotPaste, matchAt } from './scanner';
import { tidy } from './tidy';

/** No token is written with more characters than this, so a longer text is refused unread. */
const MOST_CHARACTERS_A_TOKEN = 50;
const SYMBOLS: Record<string, Token> = { '-': '−', '*': '×', x: '×', X: '×', '/': '÷' };
const WORD = /(?:[a-z]+|[^\s\d]){1,20}/iy;
/** A line or cell that ends in an operand, then one that starts with an operand or a sign. */
const SEVERAL_CELLS = /[^-+*/x×÷(\n]\n(?![*/x×÷)]|[-+]\s)/i;
const BRACKETED_AMOUNT = /^[^\d(]*\([^-+*/x×÷()]+\)[^\d)]*$/;
const GROUPED = /\d,\d{3}/;
const DATE = /^(19|20)\d\d([-/])(0\d|1[0-2])\2[0-3]\d$/;

function addSymbol(tokens: Token[], symbol: Token): Refusal | undefined {
  const previous = tokens.at(-1);
  const lacksOperand = !endsOperand(previous) && (previous !== undefined || !isOperator(symbol));
  if (lacksOperand && symbol === '+') return undefined;
  if (lacksOperand && symbol !== '−' && symbol !== '(') {
    return refusal('needsNumber', symbol);
  }
  if (touches(previous, symbol)) tokens.push('×');
  tokens.push(symbol);
  return undefined;
}

function readTokens(text: string, notation: Notation): Tokens | Refusal {
  const scanNumber = notation.integer ? integerScanner(text, notation) : decimalScanner(text);
  const tokens: Token[] = [];
  let hasCurrency = false;

  for (let position = 0; position < text.length;) {
    if (tokens.length > notation.maxLength) return tooLong(notation);
    const number = scanNumber(position);
    if (number && !('tokens' in number)) return number;
    if (number) {
      const previous = tokens.at(-1);
      if (isNumberPart(previous) || isPiece(previous)) return cannotPaste(text, 'severalNumbers');
      if (touches(previous, number.tokens[0])) tokens.push('×');
      for (const token of number.tokens) tokens.push(token);
      position += number.length;
      continue;
    }

    const character = text.charAt(position);
    const symbol = SYMBOLS[character] ?? character;
    const sign = notation.integer ? null : matchAt(CURRENCY_SIGN, text, position);
    if (sign) hasCurrency = true;
    else if (allows(notation, symbol) && symbol !== '.') {
      const refused = addSymbol(tokens, symbol);
      if (refused) return refused;
    } else if (character.trim()) {
      const cause = notation.integer ? 'notWhole' : 'notANumber';
      return cannotPaste(matchAt(WORD, text, position)?.[0] ?? character, cause);
    }
    position += sign?.[0].length ?? 1;
  }

  if (tokens.length === 0) return refusal('noNumber');
  if (SEVERAL_CELLS.test(text)) return refusal('severalLines');
  if (countBrackets(tokens).stray > 0) return refusal('nothingToClose');
  if (DATE.test(text)) return cannotPaste(text, 'dateOrPhone');
  if (BRACKETED_AMOUNT.test(text) && (hasCurrency || GROUPED.test(text))) {
    return cannotPaste(text, 'ambiguous', 'a negative amount');
  }
  return tokens;
}

/** Puts text, as people copy it, into the line; or refuses it whole and names the cause. */
export function paste(line: Line, text: string, notation: Notation): Edit {
  if (text.length > notation.maxLength * MOST_CHARACTERS_A_TOKEN) return refuse(line, tooLong(notation));
  const read = readTokens(tidy(text), notation);
  return 'type' in read ? refuse(line, read) : pasteTokens(line, read, notation);
}
