import { enter, place, remove, toggleSign, type Change, type Draft } from './changes';
import { isArrow, step } from './cursor';
import { outcomeOf } from './decimal';
import { EMPTY_LINE, toLine, type Edit, type Key, type Line } from './line';
import { allows, RADIX_NAME, type Notation } from './notation';
import { toPiece } from './pieces';
import { isRefusal, refusal, tooLong, type Refusal } from './refusals';
import { isDigit, startsOperand, tokenize, withBracketsClosed, type Tokens } from './tokens';

export const BLANK: Draft = { tokens: [], cursor: 0 };

/** What an operator goes on from: the line itself or, after `=`, its result. */
export function continuation({ input, cursor, evaluated }: Line): Draft {
  const result = evaluated ? outcomeOf(input).value : undefined;
  return result ? { tokens: [toPiece(result)], cursor: 1 } : { tokens: tokenize(input), cursor };
}

export const refuse = (line: Line, event: Refusal): Edit => ({ line, event });

export function apply(line: Line, change: Change, notation: Notation): Edit {
  if (isRefusal(change)) return refuse(line, change);
  // `=` and a change of base can pass the limit. Such a line may shrink but not grow.
  if (change.tokens.length > Math.max(notation.maxLength, tokenize(line.input).length)) {
    return refuse(line, tooLong(notation));
  }
  return { line: toLine(change.tokens, change.cursor), event: change.event };
}

function finish(line: Line): Edit {
  const tokens = tokenize(line.input);
  if (tokens.length === 0) return { line, event: { type: 'nothingToEvaluate' } };
  const { value, fault } = outcomeOf(line.input);
  if (fault) return { line, event: { type: 'error', fault } };

  const event = { type: 'result', value, repeated: line.evaluated } as const;
  return { line: line.evaluated ? line : { ...toLine(withBracketsClosed(tokens)), evaluated: true }, event };
}

export function press(line: Line, key: Key, notation: Notation): Edit {
  if (isArrow(key)) return step(line, key);
  switch (key) {
    case 'clear':
      return { line: line.input ? EMPTY_LINE : line, event: { type: 'cleared' } };
    case '=':
      return finish(line);
    case 'backspace':
      return line.evaluated ? step(line, 'left') : apply(line, remove(continuation(line)), notation);
    case '±':
      return apply(line, toggleSign(continuation(line)), notation);
    default: {
      if (!allows(notation, key)) {
        return refuse(line, refusal(isDigit(key) ? 'notADigit' : 'notAKey', key, RADIX_NAME[notation.radix]));
      }
      if (line.evaluated && key === ')') return refuse(line, refusal('nothingToClose'));
      const startsAfresh = (line.evaluated || line.carried) && startsOperand(key);
      return apply(line, enter(startsAfresh ? BLANK : continuation(line), key, notation), notation);
    }
  }
}

/** Puts a reused result in at the cursor, or in place of an evaluated line. */
export const insert = (line: Line, tokens: Tokens, notation: Notation): Edit =>
  apply(line, place(line.evaluated ? BLANK : continuation(line), tokens), notation);

/** Replaces the line with a stored expression. */
export function load(input: string): Edit {
  const tokens = tokenize(input);
  return { line: toLine(tokens), event: { type: 'inserted', tokens } };
}
