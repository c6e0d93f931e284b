import { MAX_FONT_SCALE, RADIUS, SPACE, TOUCH } from '@/constants/tokens';
import { clamp } from '@/lib/clamp';

/** The measures that follow the screen, in points. */
export interface Sizes {
  /** Whether there is room for the header. */
  roomy: boolean;
  gutter: number;
  /** Between the blocks of a screen. */
  gap: number;
  keyGap: number;
  key: number;
  /** A row of a converter. */
  row: number;
  /** The height of a button or chip. */
  control: number;
  display: number;
  displayRadius: number;
  /** The font size of a number in a converter's row. */
  rowFigure: number;
  tabBar: number;
  ad: number;
  fontScale: number;
}

const pointsWithin = (value: number, least: number, most: number): number =>
  Math.round(clamp(value, least, most));

/** `height` is what the status bar and the home bar leave. */
export function buildSizes(width: number, height: number, fontScale: number): Sizes {
  const tiny = height < 600;
  const roomy = height >= 740;
  const tablet = height >= 1000;
  const leastKey = tiny ? 40 : TOUCH;
  const row = pointsWithin(height * 0.074, leastKey, 88);
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  return {
    roomy,
    gutter: width < 360 ? SPACE.md : SPACE.lg,
    gap: tablet ? SPACE.md : roomy ? SPACE.sm : 6,
    keyGap: tablet ? SPACE.sm : roomy ? 6 : SPACE.xs,
    key: pointsWithin(height * 0.063, leastKey, 76),
    row,
    control: Math.min(TOUCH, row),
    rowFigure: Math.round((11 + row / 4) * scale),
    displayRadius: roomy ? RADIUS.xl : RADIUS.lg,
    display: pointsWithin(height * 0.19, 116, 240),
    tabBar: roomy ? 52 : 46,
    ad: tablet ? 50 : roomy ? 32 : 24,
    fontScale: scale,
  };
}
