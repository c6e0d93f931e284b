import { clamp } from '@/lib/clamp';
import { emWidth, emsThatFit, fitSize } from '@/lib/theme/textWidth';
import { tokenLabels } from './labels';
import type { Line } from './line';
import type { Notation } from './notation';
import type { Span } from './operands';
import { endsOperand, isNumberPart, isOperator, tokenize, touches, type Tokens } from './tokens';

/** Labels in a run of an unwrapped line. An edit redraws only the runs that it changes, and no view grows too wide to draw. */
export const RUN_LENGTH = 200;

/** The room that a line is drawn in. */
export interface LineBox {
  width: number;
  /** The font size while the line fits, and the one at which it wraps or scrolls instead. */
  size: number;
  leastSize: number;
  wraps: boolean;
}

/** A part of the line that is drawn as one text: a row, if the line wraps. */
export interface Run {
  text: string;
  /** Its labels are those from `start` up to `end`. */
  start: number;
  end: number;
}

export interface LineLayout {
  size: number;
  wraps: boolean;
  runs: readonly Run[];
  labels: readonly string[];
  /** The ems before each cursor position, as if the line were one row. */
  offsets: readonly number[];
  /** An evaluated line has none. */
  cursor?: number;
}

/** Where a row that must end by `limit` ends: between terms, else beside a number, else within it. */
function rowEnd(tokens: Tokens, start: number, limit: number): number {
  let besideNumber: number | undefined;
  for (let end = limit; end > start; end--) {
    const [left, right] = [tokens[end - 1], tokens[end]];
    if (touches(left, right) || (endsOperand(left) && isOperator(right))) return end;
    if (!isNumberPart(left) || !isNumberPart(right)) besideNumber ??= end;
  }
  return besideNumber ?? limit;
}

/** Cuts labels, or a text's characters, into runs: wherever `endOfRun` says, or else evenly. */
export function toRuns(
  labels: string | readonly string[],
  endOfRun = (start: number): number => start + RUN_LENGTH,
): Run[] {
  const runs: Run[] = [];
  for (let start = 0; runs.length === 0 || start < labels.length;) {
    const end = Math.min(endOfRun(start), labels.length);
    const part = labels.slice(start, end);
    runs.push({ text: typeof part === 'string' ? part : part.join(''), start, end });
    start = end;
  }
  return runs;
}

export function layOut(line: Line, notation: Notation, box: LineBox): LineLayout {
  const tokens = tokenize(line.input);
  const labels = tokenLabels(tokens, notation);
  if (line.phase === 'evaluated') labels.push('=');
  let ems = 0;
  const offsets = [0];
  for (const label of labels) offsets.push((ems += emWidth(label)));

  const size = fitSize(ems, box.width, box.leastSize, box.size);
  const room = emsThatFit(box.width, size);
  function endOfRow(start: number): number {
    const reach = (offsets[start] ?? 0) + room;
    let end = start + 1;
    while ((offsets[end + 1] ?? NaN) <= reach) end++;
    return end >= labels.length ? labels.length : rowEnd(tokens, start, end);
  }

  const runs = toRuns(labels, box.wraps ? endOfRow : undefined);
  return {
    size,
    wraps: box.wraps,
    runs,
    labels,
    offsets,
    cursor: line.phase === 'editing' ? line.cursor : undefined,
  };
}

const emsBetween = ({ offsets }: LineLayout, start: number, end: number): number =>
  (offsets[end] ?? 0) - (offsets[start] ?? 0);

/** The rows that are drawn, each flush right. */
const rowsOf = ({ wraps, runs, labels }: LineLayout): readonly Omit<Run, 'text'>[] =>
  wraps ? runs : [{ start: 0, end: labels.length }];

const widthOf = (layout: LineLayout): number =>
  Math.max(...rowsOf(layout).map(({ start, end }) => emsBetween(layout, start, end)));

/** A position between two rows belongs to the upper one. */
const rowAt = (layout: LineLayout, position: number): number =>
  rowsOf(layout).findIndex(({ end }) => position <= end);

/** The cursor's distance from a run's right end, as a fraction of its width, if it is in that run. */
export function cursorIn(layout: LineLayout, { start, end }: Run): number | undefined {
  const { cursor } = layout;
  if (cursor === undefined || cursor > end || (start > 0 && cursor <= start)) return undefined;
  return cursor === end ? 0 : emsBetween(layout, cursor, end) / emsBetween(layout, start, end);
}

/** How far down a wrapped line, or along another, a position is: from 0 to 1. */
export function progressAt(layout: LineLayout, position: number = layout.labels.length): number {
  if (layout.wraps) return (rowAt(layout, position) + 0.5) / layout.runs.length;
  return emsBetween(layout, 0, position) / (widthOf(layout) || 1);
}

/** A touch further than this from the text is not meant for it. */
const REACH = 24;

/** The cursor position nearest to a point, which is measured from the top left of the text's box. */
export function positionAt(
  layout: LineLayout,
  box: { width: number; height: number },
  x: number,
  y: number,
): number | undefined {
  const em = box.width / (widthOf(layout) || 1);
  const rows = rowsOf(layout).map(({ start, end }, index, { length }) => {
    const xOf = (position: number): number => box.width - em * emsBetween(layout, position, end);
    const top = (index * box.height) / length;
    const gap = Math.hypot(x - clamp(x, xOf(start), box.width), y - clamp(y, top, top + box.height / length));
    return { start, end, xOf, gap };
  });
  const { start, end, xOf, gap } = rows.reduce((nearest, row) => (row.gap < nearest.gap ? row : nearest));
  if (gap > REACH) return undefined;

  // The very start of a later row would show the cursor on the row above.
  let position = start && start + 1;
  while (position < end && Math.abs(xOf(position + 1) - x) <= Math.abs(xOf(position) - x)) position++;
  return position;
}

/** The characters of a run that show a number's tokens, if it holds any of them. */
export function charactersOf({ labels }: LineLayout, run: Run, [start, end]: Span): Span | undefined {
  if (end <= run.start || start >= run.end) return undefined;
  const lengthTo = (position: number): number =>
    labels.slice(run.start, Math.min(position, run.end)).join('').length;
  const first = lengthTo(start);
  return [run.text[first] === '×' ? first + 1 : first, lengthTo(end)];
}
