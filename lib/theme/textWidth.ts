/**
 * Advance widths of Space Grotesk with tabular figures, in em; the two weights differ by less than
 * 0.03. Knowing them places the cursor and fits a number without waiting for a layout pass.
 */
const FIGURE = 0.62;
const OTHERS = new Map(
  Object.entries({
    '.': 0.276,
    ',': 0.273,
    '(': 0.389,
    ')': 0.383,
    '%': 0.765,
    '-': 0.443,
    ' ': 0.255,
    '…': 0.74,
    e: 0.584,
    f: 0.44,
    i: 0.26,
    l: 0.26,
    m: 0.86,
    r: 0.39,
    s: 0.52,
    t: 0.46,
    w: 0.79,
    A: 0.632,
    B: 0.663,
    C: 0.643,
    D: 0.665,
    E: 0.559,
    F: 0.537,
  }),
);

/** From here on come Chinese characters and their punctuation, which the system's font draws 1 em wide. */
const FULL_WIDTH_FROM = '\u2E80';

/** Covers the bold weight's wider punctuation, and rounding to pixels. */
const SLACK = 1.03;

export function emWidth(text: string): number {
  // Nearly every label of a long line is one character, and Hermes is slow to start a loop over one.
  if (text.length === 1) return OTHERS.get(text) ?? (text < FULL_WIDTH_FROM ? FIGURE : 1);
  let width = 0;
  for (let index = 0; index < text.length; index++) width += emWidth(text.charAt(index));
  return width;
}

/** The most ems that fit in `width` points. Any number do, until the width is known. */
export const emsThatFit = (width: number, size: number): number =>
  width > 0 ? width / (size * SLACK) : Infinity;

/** A large text shrinks in steps of this many points, so that most keys leave its size alone. */
const STEP = 4;
const STEPPED_FROM = 20;

/** A font size, within bounds, at which a text `ems` wide fits in `width` points. */
export function fitSize(ems: number, width: number, least: number, most: number): number {
  const largest = Math.floor(width / (ems * SLACK));
  if (width <= 0 || largest >= most) return most;
  return Math.max(least, largest < STEPPED_FROM ? largest : largest - (largest % STEP));
}

/** Breaks a text at its spaces into as few rows as fit, with as many groups in each as in the next. */
export function inEvenRows(text: string, roomEms: number): string {
  if (emWidth(text) <= roomEms) return text;
  const groups = text.split(' ');
  const fitting = Math.floor((roomEms + emWidth(' ')) / (Math.max(...groups.map(emWidth)) + emWidth(' ')));
  const count = Math.ceil(groups.length / Math.max(1, fitting));
  const startOf = (row: number): number => Math.floor((row * groups.length) / count);
  return Array.from({ length: count }, (_, row) =>
    groups.slice(startOf(row), startOf(row + 1)).join(' '),
  ).join('\n');
}

const LEAST_WORDS = 10;
/** The share of a row that wrapped words fill. */
const FILLED = 0.9;

/** The largest type, up to `most`, at which a sentence fits a box. */
export function fitParagraph(
  text: string,
  width: number,
  height: number,
  most: number,
): { size: number; lineHeight: number } {
  const heightAt = (size: number): number =>
    Math.ceil((emWidth(text) * size) / (width * FILLED)) * (size + 2);
  let size = most;
  while (size > LEAST_WORDS && heightAt(size) > height) size--;
  return { size, lineHeight: size + 2 };
}
