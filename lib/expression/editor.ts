import { enter, place, remove, toggleSign, type Change, type Draft } from './changes';
import { isArrow, step } from './cursor';
import { outcomeOf } from './decimal';
import { EMPTY_LINE, openedAt, toLine, type Edit, type Key, type Line } from './line';
import { allows, RADIX_NAME, type Notation } from './notation';
import { isOneNumber } from './operands';
import { toPiece, withAllDigits } from './pieces';
import { isRefusal, refusal, tooLong, type Refusal } from './refusals';
import { isDigit, startsOperand, tokenize, withBracketsClosed, type Tokens } from './tokens';

/** What an operator goes on from: the line itself or, after `=`, its result. */
function continuation({ input, cursor, phase }: Line): Draft {
  const result = phase === 'evaluated' ? outcomeOf(input).value : undefined;
  return result
    ? { tokens: [toPiece(result)], cursor: 1 }
    : { tokens: tokenize(withAllDigits(input)), cursor };
}

/** Whether a new number, be it typed, pasted or reused, takes the line's place. */
export const startsAfresh = ({ input, phase }: Line): boolean => input === '' || phase !== 'editing';

export const refuse = (line: Line, event: Refusal): Edit => ({ line, event });

/** Makes a change to the line or, if it `replaces` that, to an empty one. */
export function apply(
  line: Line,
  change: (draft: Draft) => Change,
  notation: Notation,
  replaces = false,
): Edit {
  const next = change(replaces ? { tokens: [], cursor: 0 } : continuation(line));
  if (isRefusal(next)) return refuse(line, next);
  // `=` and a change of base can pass the limit. Such a line may shrink but not grow.
  if (next.tokens.length > Math.max(notation.maxLength, tokenize(line.input).length)) {
    return refuse(line, tooLong(notation));
  }
  const clears = replaces && line.phase === 'selected';
  return { line: toLine(next.tokens, next.cursor), event: { ...next.event, ...(clears && { clears }) } };
}

function finish(line: Line): Edit {
  const tokens = tokenize(line.input);
  if (tokens.length === 0) return { line, event: { type: 'nothingToEvaluate' } };
  const { value, fault, at } = outcomeOf(line.input);
  if (fault) return { line: at ? openedAt(line, at[1]) : line, event: { type: 'error', fault, at } };

  const repeated = line.phase === 'evaluated';
  return {
    line: repeated ? line : { ...toLine(withBracketsClosed(tokens)), phase: 'evaluated' },
    event: { type: 'result', value, repeated },
  };
}

function erase(line: Line, notation: Notation): Edit {
  if (line.phase === 'evaluated') return step(line, 'left');
  const tokens = tokenize(line.input);
  return line.phase === 'selected' && isOneNumber(tokens)
    ? { line: EMPTY_LINE, event: { type: 'removed', tokens } }
    : apply(line, remove, notation);
}

export function press(line: Line, key: Key, notation: Notation): Edit {
  if (isArrow(key)) return step(line, key);
  switch (key) {
    case 'clear':
      return { line: line.input ? EMPTY_LINE : line, event: { type: 'cleared' } };
    case '=':
      return finish(line);
    case 'backspace':
      return erase(line, notation);
    case '±':
      return apply(line, toggleSign, notation);
    default: {
      if (!allows(notation, key)) {
        return refuse(line, refusal(isDigit(key) ? 'notADigit' : 'notAKey', key, RADIX_NAME[notation.radix]));
      }
      if (line.phase === 'evaluated' && key === ')') return refuse(line, refusal('nothingToClose'));
      const replaces = startsOperand(key) && startsAfresh(line);
      return apply(line, (draft) => enter(draft, key, notation), notation, replaces);
    }
  }
}

/** Puts a reused result in at the cursor, or in place of old work. */
export const insert = (line: Line, tokens: Tokens, notation: Notation): Edit =>
  apply(line, (draft) => place(draft, tokens), notation, startsAfresh(line));

/** Replaces the line with a stored expression. */
export function load(input: string): Edit {
  const tokens = tokenize(input);
  return { line: toLine(tokens), event: { type: 'inserted', tokens, clears: true } };
}
