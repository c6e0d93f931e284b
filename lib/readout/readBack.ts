import type { Amount } from '@/lib/expression/amount';
import { outcomeOf, subtotalOf } from '@/lib/expression/decimal';
import type { Fault, Outcome } from '@/lib/expression/evaluate';
import { DECIMAL } from '@/lib/expression/notation';
import { countTerms, numberSpans, pastPercents, type Span } from '@/lib/expression/operands';
import { tokenize, waitsForOperand, withoutPendingTail } from '@/lib/expression/tokens';
import { expressionWords, valueWords } from './expressions';
import { fill, join, spaceOf, withPauses, type Phrasing, type SpeechStyle } from './style';

/** One utterance of a reading, and what it is about. */
export interface Passage {
  words: Phrasing;
  /** The number of the expression that it ends with. */
  number?: Span;
  /** Whether it ends with the result that is on the display. */
  endsWithResult?: boolean;
}

/** A sum of this many terms starts with their count, which shows a missing one. */
const COUNTED_FROM = 4;

export const itemsWords = (style: SpeechStyle, count: number): string =>
  fill(
    { ...style, mode: 'fluent' },
    style.language.phrases.items,
    style.language.spellWhole(String(count), true),
  );

/** A fault and, if it lies in mid-line, the number that it follows. */
export function faultWords(style: SpeechStyle, input: string, fault: Fault, at?: Span): string {
  const { reasons, phrases } = style.language;
  const tokens = tokenize(input);
  const number = at && at[1] < tokens.length && numberSpans(tokens.slice(0, at[0])).at(-1);
  const place =
    number && fill(style, phrases.faultAfter, expressionWords(style, tokens.slice(...number), DECIMAL));
  return withPauses(style, reasons[fault], place);
}

/** A converter's value, which is only a subtotal while its line waits for an operand. */
export const withSoFar =
  (input: string, value: Phrasing): Phrasing =>
  (style) =>
    join(style, waitsForOperand(tokenize(input)) && style.language.words.soFar, value(style));

export const equalsWords = (style: SpeechStyle, result: string): string =>
  join(style, style.language.symbols['='], result);

/** A line's result, the subtotal if it waits for an operand, or why it has neither. */
export const totalPassage = (input: string, outcome: Outcome<Amount> = outcomeOf(input)): Passage => ({
  endsWithResult: !outcome.fault,
  words(style) {
    const { value, fault } = outcome.fault ? subtotalOf(input) : outcome;
    const { reasons, words } = style.language;
    return fault ? reasons[fault] : join(style, outcome.fault && words.soFar, valueWords(style, value));
  },
});

/**
 * A line and its total, cut after each number. Every engine tells when an utterance ends, though
 * not every one tells of words, so the reading can be followed on all of them. With `resumeAt`, it
 * starts at that number.
 */
export function readBack(
  input: string,
  outcome: Outcome<Amount> = outcomeOf(input),
  resumeAt?: Span,
): Passage[] {
  const tokens = tokenize(input);
  const passages: Passage[] = [];
  let read = 0;

  function readTo(end: number, number?: Span): void {
    const start = read;
    const pauses = end < tokens.length ? tokens[end] === '+' || tokens[end] === '−' : outcome.fault;
    const words: Phrasing = (style) =>
      expressionWords(style, tokens.slice(start, end), DECIMAL, tokens[start - 1]) +
      (pauses ? style.language.pause : spaceOf(style));
    if (!resumeAt || end > resumeAt[0]) passages.push({ words, number });
    read = end;
  }

  const terms = countTerms(withoutPendingTail(tokens));
  if (terms >= COUNTED_FROM && !resumeAt)
    passages.push({ words: (style) => itemsWords(style, terms) + style.language.pause });
  for (const number of numberSpans(tokens)) readTo(pastPercents(tokens, number[1]), number);
  if (read < tokens.length) readTo(tokens.length);

  const total = totalPassage(input, outcome);
  if (outcome.fault || tokens.length === 0) return [...passages, total];
  return [...passages, { ...total, words: (style) => equalsWords(style, total.words(style)) }];
}
