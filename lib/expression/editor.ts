import { clamp } from '@/lib/clamp';
import { enter, place, remove, toggleSign, type Change, type Draft } from './changes';
import { outcomeOf } from './decimal';
import { EMPTY_LINE, toLine, type Edit, type Key, type Line, type Refusal } from './line';
import { refusal, tooLong } from './messages';
import { allows, type Notation } from './notation';
import {
  countBrackets,
  endsOperand,
  isOperator,
  startsOperand,
  tokenize,
  toPiece,
  type Tokens,
} from './tokens';

const BLANK: Draft = { tokens: [], cursor: 0 };

const draftOf = ({ input, cursor }: Line): Draft => ({ tokens: tokenize(input), cursor });

/** After `=`, a new expression that starts from the result. */
function continuation(line: Line): Draft {
  const { value } = outcomeOf(line.input);
  return value === undefined ? draftOf(line) : { tokens: [toPiece(value)], cursor: 1 };
}

export const refuse = (line: Line, event: Refusal = refusal()): Edit => ({ line, event });

function apply(line: Line, draft: Draft, change: Change, notation: Notation): Edit {
  if (!('tokens' in change)) return refuse(line, change);
  // `=` and a change of base can pass the limit. Such a line may shrink but not grow.
  if (change.tokens.length > Math.max(notation.maxLength, draft.tokens.length)) {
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
  if (line.evaluated) return { line, event };
  const closed = tokens.concat(Array<string>(countBrackets(tokens).open).fill(')'));
  return { line: { ...toLine(closed), evaluated: true }, event };
}

/** Moves the cursor, which also reopens an evaluated line. */
export function moveTo(line: Line, position: number, key?: 'left' | 'right'): Edit {
  const cursor = clamp(position, 0, tokenize(line.input).length);
  return {
    line: { input: line.input, cursor, evaluated: false },
    event: line.evaluated ? { type: 'reopened' } : { type: 'moved', key },
  };
}

export function press(line: Line, key: Key, notation: Notation): Edit {
  switch (key) {
    case 'clear':
      return { line: EMPTY_LINE, event: { type: 'cleared' } };
    case '=':
      return finish(line);
    case 'left':
    case 'right': {
      const edit = moveTo(line, line.cursor + (line.evaluated ? 0 : key === 'left' ? -1 : 1), key);
      return line.evaluated || edit.line.cursor !== line.cursor ? edit : refuse(line);
    }
    case 'backspace': {
      const draft = draftOf(line);
      return line.evaluated ? moveTo(line, line.cursor) : apply(line, draft, remove(draft), notation);
    }
    default: {
      if (key !== '±' && !allows(notation, key)) return refuse(line);
      const draft = !line.evaluated ? draftOf(line) : startsOperand(key) ? BLANK : continuation(line);
      return apply(line, draft, key === '±' ? toggleSign(draft) : enter(draft, key, notation), notation);
    }
  }
}

/** Puts a reused result or pasted tokens in at the cursor, or in place of an evaluated line. */
export function insert(line: Line, tokens: Tokens, notation: Notation): Edit {
  const draft = line.evaluated ? BLANK : draftOf(line);
  const [first] = tokens;
  const dangles = isOperator(first) && first !== '−' && !endsOperand(draft.tokens[draft.cursor - 1]);
  if (dangles && (first !== '+' || tokens.length === 1)) {
    return refuse(line, refusal(`“${first}” needs a number before it`));
  }
  const added = dangles ? tokens.slice(1) : tokens;
  return apply(line, draft, place(draft, added, notation, { type: 'inserted', tokens: added }), notation);
}

/** Replaces the line with a stored expression. */
export function load(input: string): Edit {
  const tokens = tokenize(input);
  return { line: toLine(tokens), event: { type: 'inserted', tokens } };
}
