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
    e: 0.584,
    A: 0.632,
    B: 0.663,
    C: 0.643,
    D: 0.665,
    E: 0.559,
    F: 0.537,
  }),
);

/** Covers the bold weight's wider punctuation, and rounding to pixels. */
const SLACK = 1.03;

export function emWidth(text: string): number {
  let width = 0;
  for (const character of text) width += OTHERS.get(character) ?? FIGURE;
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
