import { emWidth } from '@/lib/theme/textWidth';
import { tokenLabels } from './labels';
import type { Line } from './line';
import type { Notation } from './notation';
import { tokenize } from './tokens';

/** Tokens in a run. An edit redraws only the runs that it changes, and no view grows too wide to draw. */
const RUN_LENGTH = 64;

/** A part of the expression line that is drawn as one text. */
export interface Run {
  text: string;
  /** How far along the text the cursor stands, from 0 to 1, if it is in this run. */
  cursorAt?: number;
}

export interface LineLayout {
  runs: Run[];
  /** The line's width. */
  ems: number;
  /** How far along the whole line the cursor stands, from 0 to 1. With no cursor, the end. */
  cursorAt: number;
}

function labelsOf({ input, evaluated }: Line, notation: Notation): readonly string[] {
  const labels = tokenLabels(tokenize(input), notation);
  return evaluated ? [...labels, '='] : labels;
}

export function layOut(line: Line, notation: Notation): LineLayout {
  const labels = labelsOf(line, notation);
  const cursorRun = line.evaluated ? -1 : Math.floor(Math.max(0, line.cursor - 1) / RUN_LENGTH);
  const runs: Run[] = [];
  let ems = 0;
  let cursorEms: number | undefined;

  for (let start = 0; start === 0 || start < labels.length; start += RUN_LENGTH) {
    const run: Run = { text: labels.slice(start, start + RUN_LENGTH).join('') };
    const width = emWidth(run.text);
    if (runs.length === cursorRun) {
      const before = emWidth(labels.slice(start, line.cursor).join(''));
      run.cursorAt = width && before / width;
      cursorEms = ems + before;
    }
    runs.push(run);
    ems += width;
  }
  return { runs, ems, cursorAt: ems && (cursorEms ?? ems) / ems };
}

/** The cursor position nearest to a point, given as a fraction of the line's width. */
export function positionAt(line: Line, notation: Notation, fraction: number): number {
  const widths = labelsOf(line, notation).map(emWidth);
  let left = fraction * widths.reduce((sum, width) => sum + width, 0);
  const position = widths.findIndex((width) => (left -= width) < -width / 2);
  return position < 0 ? widths.length : position;
}
