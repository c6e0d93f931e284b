import { clamp } from '@/lib/clamp';
import { openedAt, type Edit, type EditEvent, type Key, type Line } from './line';
import { isOneNumber, numberSpans, type Span } from './operands';
import { parse } from './parse';
import { tokenize, type Tokens } from './tokens';

const ARROWS = ['left', 'right', 'previousNumber', 'nextNumber'] as const satisfies Key[];
export type Arrow = (typeof ARROWS)[number];

export const isArrow = (key: Key): key is Arrow => ARROWS.some((arrow) => arrow === key);

export const isBackward = (arrow: Arrow): boolean => arrow === 'left' || arrow === 'previousNumber';

/** The nearest number whose end lies in an arrow's direction. */
export function numberToward(tokens: Tokens, cursor: number, arrow: Arrow): Span | undefined {
  const numbers = numberSpans(tokens);
  return isBackward(arrow)
    ? numbers.filter(([, end]) => end < cursor).at(-1)
    : numbers.find(([, end]) => end > cursor);
}

const moved = (line: Line, cursor: number, event: EditEvent): Edit => ({
  line: openedAt(line, cursor),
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
  const isBack = isBackward(arrow);
  if (cursor === (isBack ? 0 : tokens.length))
    return moved(line, cursor, { type: 'stuck', at: isBack ? 'start' : 'end' });
  if (arrow === 'left') return moved(line, cursor - 1, { type: 'passed', index: cursor - 1 });
  if (arrow === 'right') return moved(line, cursor + 1, { type: 'passed', index: cursor });

  const nearest = numberToward(tokens, cursor, arrow)?.[1] ?? (isBack ? 0 : tokens.length);
  return moved(line, nearest, { type: 'stepped' });
}
