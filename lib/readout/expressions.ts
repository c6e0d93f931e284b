import type { Outcome } from '@/lib/expression/evaluate';
import { groupDigits, toFigure } from '@/lib/expression/figure';
import type { Notation } from '@/lib/expression/notation';
import {
  endsOperand,
  isDigit,
  isNumber,
  isPiece,
  pieceValue,
  toItems,
  type Token,
  type Tokens,
} from '@/lib/expression/tokens';
import type { Language } from './language';
import { digitWord, figureWords, numberWords, spellGroups } from './numbers';
import { fill, join, withPauses, type SpeechStyle } from './style';

/** Other bases have no thousands, and are written down in fours. */
const RADIX_GROUP = 4;

export const valueWords = (style: SpeechStyle, value: string): string => figureWords(style, toFigure(value));

export function tokenWords(style: SpeechStyle, token: Token, isSign: boolean): string {
  if (isSign) return style.language.words.negative;
  if (isPiece(token)) return valueWords(style, pieceValue(token));
  if (isDigit(token)) return digitWord(style, token);
  return style.language.symbols[token as keyof Language['symbols']];
}

export function expressionWords(style: SpeechStyle, tokens: Tokens, { radix }: Notation): string {
  const items = toItems(tokens);
  const phrases: string[] = [];
  items.forEach((item, index) => {
    const previous = items[index - 1] ?? '';
    const followsNumber = isNumber(previous) || isPiece(previous);
    if (isNumber(item)) {
      phrases.push(
        radix === 10 ? numberWords(style, item) : spellGroups(style, groupDigits(item, RADIX_GROUP)),
      );
    } else if (item === '%' && followsNumber && style.mode === 'fluent') {
      phrases.push(fill(style, style.language.percent, phrases.pop() ?? ''));
    } else {
      phrases.push(tokenWords(style, item, item === '−' && !followsNumber && !endsOperand(previous)));
    }
  });
  return phrases.reduce((words, phrase) => join(style, words, phrase), '');
}

/** A whole line: the expression, then its result or the error that it ends in. */
export function calculationWords(
  style: SpeechStyle,
  expression: string,
  { value, fault }: Outcome<string>,
): string {
  const { symbols, faults } = style.language;
  if (fault) return withPauses(style, expression, fault !== 'malformed' && faults[fault]);
  return join(style, expression, expression && symbols['='], valueWords(style, value));
}
