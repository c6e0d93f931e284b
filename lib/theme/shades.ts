import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

extend([a11y]);

export const BLACK = '#000000';
export const WHITE = '#FFFFFF';

/** WCAG's least contrast for text. */
const READABLE = 4.5;
const STEPS = 20;

export const isReadable = (text: string, ground: string): boolean =>
  colord(text).contrast(ground) >= READABLE;

/** Whether a fill shows as a shape of its own, by WCAG's least contrast for controls. */
export const standsOut = (fill: string, ground: string): boolean => colord(fill).contrast(ground) >= 3;

export const isLighter = (colour: string, other: string): boolean =>
  colord(colour).contrast(BLACK) > colord(other).contrast(BLACK);

/** Black or white, whichever reads better. One of them reads on any colour. */
export const inkOn = (ground: string): string =>
  colord(WHITE).contrast(ground) > colord(BLACK).contrast(ground) ? WHITE : BLACK;

export const withOpacity = (colour: string, opacity: number): string =>
  colord(colour)
    .alpha(colord(colour).alpha() * opacity)
    .toRgbString();

/** `colour` laid over `ground` at an opacity. */
export function blend(ground: string, colour: string, opacity: number): string {
  const under = colord(ground).toRgb();
  const over = colord(colour).toRgb();
  const channel = (name: 'r' | 'g' | 'b'): number => under[name] + (over[name] - under[name]) * opacity;
  return colord({ r: channel('r'), g: channel('g'), b: channel('b') }).toHex();
}

/** The shade nearest to `colour` that reads on all these grounds, which share one ink. */
export function readableOn(colour: string, ...grounds: [string, ...string[]]): string {
  const ink = inkOn(grounds[0]);
  for (let step = 0; step < STEPS; step++) {
    const shade = blend(colour, ink, step / STEPS);
    if (grounds.every((ground) => isReadable(shade, ground))) return shade;
  }
  return ink;
}

/** A tint of `colour` on `ground`, made fainter if it would need the other ink. */
export function wash(ground: string, colour: string, opacity: number): string {
  for (let step = STEPS; step > 0; step--) {
    const tint = blend(ground, colour, (opacity * step) / STEPS);
    if (inkOn(tint) === inkOn(ground)) return tint;
  }
  return ground;
}
