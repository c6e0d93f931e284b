import { MAX_FONT_SCALE, RADIUS, SPACE, TOUCH } from '@/constants/tokens';
import { clamp } from '@/lib/clamp';

/** The measures that follow the screen, in points. */
export interface Sizes {
  /** Whether there is room for the header. */
  roomy: boolean;
  /** Whether the window is shorter than any phone, as in split screen. */
  cramped: boolean;
  gutter: number;
  /** Between the blocks of a screen. */
  gap: number;
  keyGap: number;
  key: number;
  /** A row of a converter. */
  row: number;
  /** The height of a button or chip. */
  control: number;
  display: DisplaySizes;
  /** Whether the Calculator has room for a row of history. */
  showsHistory: boolean;
  /** How far its expression may grow, into the history's other rows. */
  expressionGrowth: number;
  /** The font size of a number in a converter's row. */
  rowFigure: number;
  tabBar: number;
  ad: number;
  fontScale: number;
}

/** The display's three rows, from the top. `font` is the size while the text fits. */
interface DisplaySizes {
  tools: number;
  expression: { height: number; font: number };
  result: { height: number; font: number };
  radius: number;
}

const KEY_ROWS = 6;
/** One row, within the card's border. */
const LEAST_HISTORY = TOUCH + 2;
/** The expression's share of the display's height under the tools. */
const EXPRESSION_SHARE = 0.44;
/** The largest font that a row holds, as a share of its height. */
const FULL_FONT = 0.78;

const pointsWithin = (value: number, least: number, most: number): number =>
  Math.round(clamp(value, least, most));

/** `height` is what the status bar and the home bar leave. */
export function buildSizes(width: number, height: number, fontScale: number): Sizes {
  const cramped = height < 540;
  const roomy = height >= 740;
  const tablet = height >= 1000;
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  const gap = tablet ? SPACE.md : roomy ? SPACE.sm : cramped ? SPACE.xs : 6;
  const keyGap = tablet ? SPACE.sm : roomy ? 6 : cramped ? 3 : SPACE.xs;
  const tabBar = roomy ? 52 : cramped ? 40 : 46;
  const ad = tablet ? 50 : roomy ? 32 : cramped ? 16 : 24;

  const tools = cramped ? 36 : TOUCH;
  const display = cramped ? 100 : pointsWithin(height * 0.19, 116, 240);
  const line = (share: number, usualFont: number): DisplaySizes['result'] => {
    const lineHeight = Math.round((display - tools - SPACE.xs) * share);
    return { height: lineHeight, font: Math.floor(lineHeight * Math.min(usualFont * scale, FULL_FONT)) };
  };

  const forKeysAndHistory =
    height - (roomy ? TOUCH : 0) - tabBar - ad - 3 * gap - display - (KEY_ROWS - 1) * keyGap;
  const leastKey = height < 600 ? clamp(Math.floor(forKeysAndHistory / KEY_ROWS), 32, 40) : TOUCH;
  const key = pointsWithin(height * 0.063, leastKey, 76);
  const spare = forKeysAndHistory - KEY_ROWS * key;
  const showsHistory = spare >= LEAST_HISTORY + gap;
  const row = pointsWithin(height * 0.074, leastKey, 88);

  return {
    roomy,
    cramped,
    gutter: width < 360 ? SPACE.md : SPACE.lg,
    gap,
    keyGap,
    key,
    row,
    control: Math.min(tools, row),
    display: {
      tools,
      expression: line(EXPRESSION_SHARE, 0.62),
      result: line(1 - EXPRESSION_SHARE, FULL_FONT),
      radius: roomy ? RADIUS.xl : RADIUS.lg,
    },
    showsHistory,
    expressionGrowth: Math.max(0, showsHistory ? spare - LEAST_HISTORY - gap : spare),
    rowFigure: Math.round((11 + row / 4) * scale),
    tabBar,
    ad,
    fontScale: scale,
  };
}
