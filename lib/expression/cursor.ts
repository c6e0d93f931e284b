import { clamp } from '@/lib/clamp';
import { openedAt, type Edit, type EditEvent, type Key, type Line } from './line';
import { isOneNumber, numberSpans } from './operands';
import { parse } from './parse';
import { tokenize } from './tokens';

const ARROWS = ['left', 'right', 'previousNumber', 'nextNumber'] as const satisfies Key[];
type Arrow = (typeof ARROWS)[number];

export const isArrow = (key: Key): key is Arrow => ARROWS.some((arrow) => arrow === key);

const moved = (line: Line, cursor: number, event: EditEvent): Edit => ({
  line: line.phase === 'editing' && cursor === line.cursor ? line : openedAt(line, cursor),
  event,
});

/** Selects a line that is whole. One that waits for an operand, or is half mended, is left to be finished. */
export function select<T extends Line>(line: T): T {
  const tokens = tokenize(line.input);
  return line.phase === 'editing' && !parse(tokens).flaw
    ? { ...line, cursor: tokens.length, phase: 'selected' }
    : line;
}

/** Puts the cursor somewhere, which opens the line. People tap a lone number to type another, so that stays selected. */
export function moveTo(line: Line, position: number): Edit {
  const tokens = tokenize(line.input);
  const event = { type: 'placed' } as const;
  if (line.phase === 'selected' && isOneNumber(tokens)) return { line, event };
  return moved(line, clamp(position, 0, tokens.length), event);
}

/** Moves the cursor by a character, or to the end of the nearest number on one side. */
export function step(line: Line, arrow: Arrow): Edit {
  const { cursor } = line;
  if (line.phase === 'evaluated') return moved(line, cursor, { type: 'reopened' });

  const tokens = tokenize(line.input);
  const isBack = arrow === 'left' || arrow === 'previousNumber';
  if (cursor === (isBack ? 0 : tokens.length))
    return moved(line, cursor, { type: 'stuck', at: isBack ? 'start' : 'end' });
  if (arrow === 'left') return moved(line, cursor - 1, { type: 'passed', index: cursor - 1 });
  if (arrow === 'right') return moved(line, cursor + 1, { type: 'passed', index: cursor });

  const ends = numberSpans(tokens).map(([, end]) => end);
  const nearest = isBack
    ? (ends.filter((end) => end < cursor).at(-1) ?? 0)
    : (ends.find((end) => end > cursor) ?? tokens.length);
  return moved(line, nearest, { type: 'placed' });
}
