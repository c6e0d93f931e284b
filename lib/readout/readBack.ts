import type { Amount } from '@/lib/expression/amount';
import { outcomeOf, subtotalOf } from '@/lib/expression/decimal';
import type { Outcome } from '@/lib/expression/evaluate';
import { DECIMAL } from '@/lib/expression/notation';
import { numberSpans, pastPercents, type Span } from '@/lib/expression/operands';
import { tokenize } from '@/lib/expression/tokens';
import { expressionWords, valueWords } from './expressions';
import { join, spaceOf, type Phrasing, type SpeechStyle } from './style';

/** One utterance of a reading, and what it is about. */
export interface Passage {
  words: Phrasing;
  /** The number of the expression that it ends with. */
  number?: Span;
  /** Whether it ends with the result that is on the display. */
  endsWithResult?: boolean;
}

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
 * not every one tells of words, so the reading can be followed on all of them.
 */
export function readBack(input: string, outcome: Outcome<Amount> = outcomeOf(input)): Passage[] {
  const tokens = tokenize(input);
  const passages: Passage[] = [];
  let read = 0;

  function readTo(end: number, number?: Span): void {
    const start = read;
    const pauses = end < tokens.length ? tokens[end] === '+' || tokens[end] === '−' : outcome.fault;
    const words: Phrasing = (style) =>
      expressionWords(style, tokens.slice(start, end), DECIMAL, tokens[start - 1]) +
      (pauses ? style.language.pause : spaceOf(style));
    passages.push({ words, number });
    read = end;
  }

  for (const number of numberSpans(tokens)) readTo(pastPercents(tokens, number[1]), number);
  if (read < tokens.length) readTo(tokens.length);

  const total = totalPassage(input, outcome);
  if (outcome.fault || tokens.length === 0) return [...passages, total];
  return [...passages, { ...total, words: (style) => equalsWords(style, total.words(style)) }];
}
