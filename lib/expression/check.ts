import { enter, splice, type Change, type Draft } from './changes';
import { isArrow, isBackward, numberToward, type Arrow } from './cursor';
import { apply, press } from './editor';
import { openedAt, type Edit, type Key, type Line } from './line';
import { allows, DECIMAL } from './notation';
import { numberSpans, pastPercents, type Span } from './operands';
import { isNumberPart, tokenize, waitsForOperand, type Token } from './tokens';

/*
 * Checking a bill by ear. Whatever stops a reading starts a check at the amount just heard.
 *
 *   off → reading → stopped → reached ⇄ mending
 *            ↓ the total         ↑ an arrow
 *           read ────────────────┘
 *
 * Read leads from any stage to `reading`. `amount` is the number that is highlighted.
 */
export type Check =
  | { stage: 'off' | 'read'; amount?: undefined }
  | Reading
  /** The cursor has yet to go to the amount. */
  | { stage: 'stopped'; amount: Span }
  | Reached
  /** No amount is highlighted, as the line has been edited. Read goes on from the one at `from`. */
  | { stage: 'mending'; from: number; amount?: undefined; before?: Reached };

/** The cursor stands after the amount, in this `input`. */
interface Reached {
  stage: 'reached';
  amount: Span;
  input: string;
}

interface Reading {
  stage: 'reading';
  amount?: Span;
  first: Span;
  /** The amounts so far, newest first, each with the time at which it began. */
  begun: readonly { amount: Span; time: number }[];
  /** Whether it carries on with a check. */
  resumed: boolean;
}

export const NO_CHECK: Check = { stage: 'off' };

/** How long it takes to notice a wrong amount and reach a control. */
const REACTION_MS = 900;

/** Whether the user has asked to listen, so that keys and results are spoken whatever the switches say. */
export const isChecking = (check: Check): boolean =>
  check.stage === 'reading' ? check.resumed : check.stage !== 'off' && check.stage !== 'read';

/** Read starts at the first amount, or at the one that is being checked. */
export function startReading(check: Check, { input, cursor }: Line): Check {
  const from = check.stage === 'mending' ? Math.min(check.from + 1, cursor) : (check.amount?.[1] ?? 0);
  const amounts = numberSpans(tokenize(input));
  const first = amounts.find(([, end]) => end >= from) ?? amounts.at(-1);
  return first ? { stage: 'reading', first, begun: [], resumed: isChecking(check) } : NO_CHECK;
}

/** The reading has come to an amount, or to words that hold none. */
export function hear(check: Check, amount: Span | undefined, time: number): Check {
  if (check.stage !== 'reading') return check;
  const earlier = check.begun.filter((other) => other.amount !== amount);
  return { ...check, amount, begun: amount ? [{ amount, time }, ...earlier] : earlier };
}

/** The reading has come to its total, or other words have cut it short, which ends no check. */
export function endReading(check: Check, isWhole: boolean): Check {
  if (check.stage !== 'reading') return check;
  return check.resumed && !isWhole ? { stage: 'mending', from: check.first[0] } : { stage: 'read' };
}

export function stopReading(check: Check, now: number): Check {
  if (check.stage !== 'reading') return check;
  const heard = check.begun.find(({ time }) => time <= now - REACTION_MS);
  return { stage: 'stopped', amount: heard?.amount ?? check.first };
}

interface Step {
  check: Check;
  edit: Edit;
}

function followArrow(check: Check, line: Line, arrow: Arrow): Step {
  const tokens = tokenize(line.input);
  const amount =
    check.stage === 'stopped'
      ? check.amount
      : check.stage === 'read'
        ? numberSpans(tokens).at(-1)
        : numberToward(tokens, check.amount?.[1] ?? line.cursor, arrow);
  if (amount) {
    const after = openedAt(line, pastPercents(tokens, amount[1]));
    return {
      check: { stage: 'reached', amount, input: line.input },
      edit: { line: after, event: { type: 'stepped' } },
    };
  }
  const end = isBackward(arrow) ? 0 : tokens.length;
  return {
    check: end === line.cursor ? check : { stage: 'mending', from: end },
    edit: { line: openedAt(line, end), event: { type: 'stuck', at: end === 0 ? 'start' : 'end' } },
  };
}

function typeOver({ tokens }: Draft, [start, end]: Span, token: Token): Change {
  // Digits that touched a reused result must not join those that take its place.
  const timesAt = (index: number): Token[] => (isNumberPart(tokens[index]) ? ['×'] : []);
  const before = timesAt(start - 1);
  const gap = {
    tokens: splice(tokens, start, end, [...before, ...timesAt(end)]),
    cursor: start + before.length,
  };
  return { ...enter(gap, token, DECIMAL), event: { type: 'entered', token, over: tokens.slice(start, end) } };
}

/** After Stop alone, a digit that would have begun a new number still does: the user may only have wanted silence. */
function newNumber(line: Line, key: Key): Edit | undefined {
  const tokens = tokenize(line.input);
  if (waitsForOperand(tokens)) return press(openedAt(line, tokens.length), key, DECIMAL);
  if (line.phase !== 'evaluated') return undefined;
  return { line: press(line, key, DECIMAL).line, event: { type: 'entered', token: key, clears: true } };
}

/** What a key does in a check, or to start one. Undefined if it does what it always does. */
export function pressInCheck(current: Check, line: Line, key: Key, now: number): Step | undefined {
  const check = isArrow(key) || key === 'backspace' ? stopReading(current, now) : current;
  if (check.stage !== 'off' && isArrow(key)) return followArrow(check, line, key);
  if (check.stage !== 'stopped' && check.stage !== 'reached') return undefined;

  const isTyped = isNumberPart(key) && allows(DECIMAL, key);
  if (!isTyped && key !== 'backspace' && key !== '±') return undefined;
  const fresh = isTyped && check.stage === 'stopped' && newNumber(line, key);
  if (fresh) return { check, edit: fresh };

  const { amount } = check;
  const from = openedAt(line, amount[1]);
  const edit = isTyped
    ? apply(from, (draft) => typeOver(draft, amount, key), DECIMAL)
    : press(from, key, DECIMAL);
  return { check: { stage: 'reached', amount, input: line.input }, edit: { ...edit, from } };
}

/** The check once an edit has been made, and spoken. */
export function afterEdit(check: Check, { line, event }: Edit): Check {
  const { type } = event;
  if (type === 'refused' || type === 'stuck' || type === 'stepped') return check;
  if (
    line.phase !== 'editing' ||
    'clears' in event ||
    ['cleared', 'placed', 'error', 'nothingToEvaluate'].includes(type)
  )
    return NO_CHECK;
  if (check.stage === 'reached') return { stage: 'mending', from: check.amount[0], before: check };
  if (check.stage !== 'mending') return NO_CHECK;
  // A mend that is undone leaves its amount to be typed over again.
  const { before } = check;
  return type === 'undone' && before?.input === line.input && before.amount[1] === line.cursor
    ? before
    : check;
}
