import { calculate } from '@/lib/expression/decimal';
import type { Counted, Edit, EditEvent, Line, SideEffects } from '@/lib/expression/line';
import type { Notation } from '@/lib/expression/notation';
import { numberSpan, numberSpans, pastPercents } from '@/lib/expression/operands';
import { percentTermAt } from '@/lib/expression/percentNote';
import {
  countBrackets,
  endsOperand,
  isDigit,
  isNumberPart,
  isOperator,
  isSign,
  tokenize,
  touches,
  type Token,
  type Tokens,
} from '@/lib/expression/tokens';
import { choiceWords, countedWords } from './conversions';
import { expressionWords, tokenWords, valueWords } from './expressions';
import { faultWords, itemsWords } from './readBack';
import { fill, join, withPauses, type SpeechStyle } from './style';

/** Undo says a line of more numbers than this only at the cursor. */
const MOST_RETOLD = 3;

/** What went in, with each automatic `×` that it brought. */
function withTimes(style: SpeechStyle, words: string, { timesBefore, timesAfter }: SideEffects): string {
  const times = style.language.symbols['×'];
  return join(style, timesBefore && times, words, timesAfter && times);
}

/** What was removed from after the token `before`. The tail of a number is no number, so it is spelled. */
function deletionWords(style: SpeechStyle, tokens: Tokens, notation: Notation, before?: Token): string {
  const { words, space } = style.language;
  const [first = ''] = tokens;
  const isTail = isNumberPart(before) && isNumberPart(first);
  const removed =
    tokens.length === 1
      ? tokenWords(style, first, first === '−' && !endsOperand(before))
      : expressionWords(isTail ? { ...style, mode: 'char' } : style, tokens, notation, before);
  return words.delete + space + removed;
}

/** What follows a key's name: the number that an operator ended, how a bracket stands, or what a percentage is. */
function keyRemark(
  style: SpeechStyle,
  { token, opensAtStart }: Extract<EditEvent, { type: 'entered' }>,
  { input, cursor }: Line,
  notation: Notation,
): string | false {
  const { words, phrases, brackets, spellWhole } = style.language;
  const tokens = tokenize(input);
  if (opensAtStart) return words.fromStart;
  const share = token === '%' && percentTermAt(tokens, cursor);
  if (share) return fill(style, phrases.thatIs, valueWords(style, share));
  if (token === '(' || token === ')') {
    const { open } = countBrackets(tokens.slice(0, cursor));
    return (
      open > (token === '(' ? 1 : 0) && fill(style, brackets[token], spellWhole(String(open), token === ')'))
    );
  }
  if (!isOperator(token) || style.mode !== 'fluent') return false;
  const [start, end] = numberSpan(tokens, cursor - 1);
  if (tokens.slice(start, end).filter(isDigit).length < 2) return false;
  const number = tokens.slice(isSign(tokens, start - 1) ? start - 1 : start, end);
  return join(style, words.after, expressionWords(style, number, notation));
}

/** The number that the cursor is in or after, with the operator before it and all that leads on to the cursor. */
export function placeWords(style: SpeechStyle, { input, cursor }: Line, notation: Notation): string {
  if (cursor === 0) return style.language.words.start;
  const tokens = tokenize(input);
  let [start, end] = numberSpans(tokens)
    .filter(([first]) => first < cursor)
    .at(-1) ?? [0, 0];
  while (isOperator(tokens[start - 1]) || tokens[start - 1] === '(') start--;
  end = pastPercents(tokens, end);
  return expressionWords(style, tokens.slice(start, Math.max(end, cursor)), notation, tokens[start - 1]);
}

function insertionWords(
  style: SpeechStyle,
  event: Extract<EditEvent, { type: 'inserted' }>,
  notation: Notation,
): string {
  const total = event.count && calculate(event.tokens).value;
  if (!total || !event.count)
    return countedWords(style, expressionWords(style, event.tokens, notation), event);
  const amount = countedWords(style, valueWords(style, total), event);
  return withPauses(style, itemsWords(style, event.count), fill(style, style.language.phrases.total, amount));
}

function undoWords(style: SpeechStyle, line: Line, notation: Notation, counted: Counted): string {
  const { words, symbols } = style.language;
  const tokens = tokenize(line.input);
  const stands =
    numberSpans(tokens).length > MOST_RETOLD
      ? withPauses(style, choiceWords(style, counted), placeWords(style, line, notation))
      : countedWords(style, expressionWords(style, tokens, notation), counted);
  return withPauses(
    style,
    words.undo,
    join(style, stands, line.phase === 'evaluated' && symbols['=']) || words.empty,
  );
}

/** What an edit did, as it is said with keys on. A result's words are the tab's own. */
export function eventWords(style: SpeechStyle, { line, event }: Edit, notation: Notation): string {
  const { words, symbols, reasons } = style.language;
  switch (event.type) {
    case 'entered':
      return withPauses(
        style,
        event.clears && words.clear,
        event.over && deletionWords(style, event.over, notation),
        withTimes(style, tokenWords(style, event.token, event.isSign), event),
        keyRemark(style, event, line, notation),
      );
    case 'removed':
      return withPauses(
        style,
        deletionWords(style, event.tokens, notation, tokenize(line.input)[line.cursor - 1]),
        event.timesAfter && symbols['×'],
      );
    case 'inserted':
      return withTimes(style, insertionWords(style, event, notation), event);
    case 'signed':
      return event.negative ? words.negative : words.positive;
    case 'passed': {
      const tokens = tokenize(line.input);
      const token = tokens[event.index] ?? '';
      const timesBefore = touches(tokens[event.index - 1], token);
      return withTimes(style, tokenWords(style, token, isSign(tokens, event.index)), { timesBefore });
    }
    case 'placed':
    case 'stepped':
      return placeWords(style, line, notation);
    case 'stuck':
      return words[event.at];
    case 'reopened':
      return words.edit;
    case 'cleared':
      return words.clear;
    case 'undone':
      return undoWords(style, line, notation, event);
    case 'converted':
      return choiceWords(style, event);
    case 'refused':
      return withPauses(style, words.refused, reasons[event.reason]);
    case 'error':
      return faultWords(style, line.input, event.fault, event.at);
    case 'nothingToEvaluate':
    case 'result':
      return symbols['='];
  }
}

/** Whether an edit has nothing to say but its key's name, which a screen reader has said already. */
export function isBareName(style: SpeechStyle, edit: Edit, notation: Notation): boolean {
  const { event } = edit;
  if (event.type === 'entered') return eventWords(style, edit, notation) === tokenWords(style, event.token);
  return event.type === 'cleared' || event.type === 'nothingToEvaluate';
}
