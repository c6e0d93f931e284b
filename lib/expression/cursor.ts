import { clamp } from '@/lib/clamp';
import type { Edit, EditEvent, Key, Line } from './line';
import { numberSpans } from './operands';
import { isPiece, tokenize } from './tokens';

const ARROWS = ['left', 'right', 'previousNumber', 'nextNumber'] as const satisfies Key[];
type Arrow = (typeof ARROWS)[number];

export const isArrow = (key: Key): key is Arrow => ARROWS.some((arrow) => arrow === key);

const moved = ({ input }: Line, cursor: number, event: EditEvent): Edit => ({
  line: { input, cursor, evaluated: false, carried: false },
  event,
});

/** Puts the cursor somewhere, which also reopens an evaluated line. A carried result has nowhere to put it. */
export function moveTo(line: Line, position: number): Edit {
  const tokens = tokenize(line.input);
  const event = { type: 'placed' } as const;
  if (line.carried && tokens.length === 1 && isPiece(tokens[0])) return { line, event };
  return moved(line, clamp(position, 0, tokens.length), event);
}

/** Moves the cursor by a character, or to the end of the nearest number on one side. */
export function step(line: Line, arrow: Arrow): Edit {
  const { cursor } = line;
  if (line.evaluated) return moved(line, cursor, { type: 'reopened' });

  const tokens = tokenize(line.input);
  const isBack = arrow === 'left' || arrow === 'previousNumber';
  if (cursor === (isBack ? 0 : tokens.length))
    return { line, event: { type: 'stuck', at: isBack ? 'start' : 'end' } };
  if (arrow === 'left') return moved(line, cursor - 1, { type: 'passed', index: cursor - 1 });
  if (arrow === 'right') return moved(line, cursor + 1, { type: 'passed', index: cursor });

  const ends = numberSpans(tokens).map(([, end]) => end);
  const nearest = isBack
    ? (ends.filter((end) => end < cursor).at(-1) ?? 0)
    : (ends.find((end) => end > cursor) ?? tokens.length);
  return moved(line, nearest, { type: 'placed' });
}
