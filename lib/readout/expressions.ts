import type { Amount } from '@/lib/expression/amount';
import { groupDigits, toFigure } from '@/lib/expression/figure';
import type { Notation } from '@/lib/expression/notation';
import { pieceFigure } from '@/lib/expression/pieces';
import {
  endsOperand,
  isDigit,
  isNumber,
  isPiece,
  toItems,
  touches,
  type Token,
  type Tokens,
} from '@/lib/expression/tokens';
import type { Language } from './language';
import { digitWord, figureWords, numberWords, spellGroups } from './numbers';
import { fill, join, withPauses, type SpeechStyle } from './style';

/** Other bases have no thousands, and are written down in fours. */
const RADIX_GROUP = 4;

export const valueWords = (style: SpeechStyle, amount: Amount): string =>
  figureWords(style, toFigure(amount));

export function tokenWords(style: SpeechStyle, token: Token, isSign = false): string {
  if (isSign) return style.language.words.negative;
  if (isPiece(token)) return figureWords(style, pieceFigure(token));
  if (isDigit(token)) return digitWord(style, token);
  return style.language.symbols[token as keyof Language['symbols']];
}

/** An expression, or the part of one that follows the token `before`, with a pause before each `+` and `−`. */
export function expressionWords(
  style: SpeechStyle,
  tokens: Tokens,
  { radix }: Notation,
  before?: Token,
): string {
  const { symbols } = style.language;
  let phrases: string[] = [];
  const clauses = [phrases];
  let previous = before;
  for (const item of toItems(tokens)) {
    // A typed number behaves as any one of its digits does.
    const token = isNumber(item) ? '0' : item;
    const followsOperand = endsOperand(previous);
    if (followsOperand && (token === '+' || token === '−')) clauses.push((phrases = []));
    if (touches(previous, token)) phrases.push(symbols['×']);

    if (isNumber(item)) {
      phrases.push(
        radix === 10 ? numberWords(style, item) : spellGroups(style, groupDigits(item, RADIX_GROUP)),
      );
    } else if (token === '%' && style.mode === 'fluent' && (isDigit(previous) || isPiece(previous))) {
      phrases.push(fill(style, style.language.phrases.percent, phrases.pop() ?? ''));
    } else {
      phrases.push(tokenWords(style, token, token === '−' && !followsOperand));
    }
    previous = token;
  }
  return withPauses(style, ...clauses.map((clause) => join(style, ...clause)));
}
