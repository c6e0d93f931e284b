import { MAX_FONT_SCALE, MAX_WIDTH, RADIUS, SPACE, TOUCH } from '@/constants/tokens';
import type { KeypadTab } from '@/constants/tabs';
import { clamp } from '@/lib/clamp';
import { answerHeightAt, rowHeightAt, type DisplaySizes } from './displayFit';

/** The measures that follow the screen, in points. */
export interface Sizes {
  /** Whether the phone is a large one. */
  roomy: boolean;
  /** Whether the window is shorter than any phone, as in split screen. */
  cramped: boolean;
  gutter: number;
  /** The width between the gutters. */
  content: number;
  /** Between the blocks of a screen. */
  gap: number;
  header: number;
  /** The width of a button in the header. */
  tool: number;
  keyGap: number;
  key: number;
  /** A converter's keys, which have the room to be taller. */
  tallKey: number;
  /** The height of a button or chip. */
  control: number;
  /** The least height of a row in a converter's list, and the font size of a Base value. */
  listRow: number;
  listFigure: number;
  /** The font size of a converted amount of money. */
  money: number;
  note: number;
  displays: Record<KeypadTab, DisplaySizes>;
  displayRadius: number;
  /** Whether the Calculator has room for a row of history. */
  showsHistory: boolean;
  tabBar: number;
  ad: number;
  fontScale: number;
}

const KEY_ROWS = 6;
const CARD_BORDERS = 2;
/** A long sum shrinks the Calculator's answer no further. */
const LEAST_ANSWER = 28;
/** What the Calculator's display keeps while its keys can still shrink. */
const LEAST_DISPLAY = 88;
/** The ems of the longest result, with its operator. A row holds that whole, at any font size. */
const LONGEST_NUMBER = 14.6;

const pointsWithin = (value: number, least: number, most: number): number =>
  Math.round(clamp(value, least, most));

/** `height` is what the status bar and the home bar leave. */
export function buildSizes(width: number, height: number, fontScale: number): Sizes {
  const cramped = height < 540;
  const short = height < 600;
  const roomy = height >= 740;
  const tablet = height >= 1000;
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  const gutter = width < 360 ? SPACE.md : SPACE.lg;
  const content = Math.min(width, MAX_WIDTH) - 2 * gutter;
  const gap = tablet ? SPACE.md : roomy ? SPACE.sm : cramped ? SPACE.xs : 6;
  const keyGap = tablet ? SPACE.sm : roomy ? 6 : cramped ? 3 : SPACE.xs;
  const header = roomy ? 48 : cramped ? 36 : TOUCH;
  const tabBar = roomy ? 52 : cramped ? 40 : 46;
  const ad = tablet ? 50 : roomy ? 32 : cramped ? 16 : 24;

  const room = height - header - tabBar - ad - 3 * gap - (KEY_ROWS - 1) * keyGap;
  const leastKey = short ? clamp(Math.floor((room - LEAST_DISPLAY) / KEY_ROWS), 32, 40) : TOUCH;
  const key = pointsWithin(height * 0.063, leastKey, 76);
  const tallKey = pointsWithin(height * 0.074, leastKey, 88);
  const control = cramped ? 34 : short ? 40 : TOUCH;
  // Type follows the height, until the window is narrower than any phone's shape.
  const span = Math.min(height, 2.2 * width);
  // Through 72, 56 and 48, and through 40, 28 and 22, at heights of 763, 620 and 548.
  const answer = pointsWithin((span - 116) / 9, 32, 104);
  const money = pointsWithin((span - 284) / 12, 22, 64);
  const note = Math.round((roomy ? 13 : 12) * (short ? 1 : scale));

  const usualFont = pointsWithin(span / 29, 18, 40);
  const font = Math.floor(usualFont * (cramped ? 1 : scale));
  const padding = tablet ? SPACE.lg : roomy ? SPACE.sm : cramped ? 2 : SPACE.xs;
  const wholeNumber = Math.floor((content - 2 * SPACE.lg) / LONGEST_NUMBER);
  const line = {
    font,
    leastFont: Math.min(Math.round(font * Math.max(0.75, 18 / usualFont)), wholeNumber),
    padding,
  };
  const heightFor = (answerRow: number): number => 2 * padding + rowHeightAt(font) + answerRow;

  /** A converter's answer shares its row with a button, and its card grows only for a note. */
  function converter(answerFont: number, spare = 0): DisplaySizes {
    const leastAnswerRow = Math.max(control, answerHeightAt(answerFont));
    const usual = heightFor(leastAnswerRow) + spare;
    return {
      ...line,
      height: usual,
      mostHeight: usual + rowHeightAt(note),
      answer: answerFont,
      leastAnswerRow,
    };
  }

  const overKeys = room - KEY_ROWS * key;
  const besideHistory = (rows: number): number =>
    overKeys - (rows > 0 ? gap + CARD_BORDERS + rows * TOUCH : 0);
  const historyRows = Math.floor((overKeys - heightFor(answerHeightAt(answer)) - gap - CARD_BORDERS) / TOUCH);
  const basePadding = short ? 1 : padding;
  const baseCard = short ? TOUCH : Math.round(tallKey * 1.3);

  return {
    roomy,
    cramped,
    gutter,
    content,
    gap,
    header,
    tool: width < 390 ? TOUCH : 48,
    keyGap,
    key,
    tallKey,
    control,
    listRow: short ? 36 : TOUCH,
    listFigure: Math.round((11 + tallKey / 4) * scale),
    money,
    note,
    displays: {
      calculator: {
        ...line,
        height: besideHistory(historyRows),
        mostHeight: besideHistory(Math.min(historyRows, 1)),
        mayWrap: true,
        answer,
        leastAnswerRow: answerHeightAt(LEAST_ANSWER),
      },
      currency: converter(Math.round(money * 0.85), short ? 0 : 2 * padding),
      base: {
        ...line,
        padding: basePadding,
        height: baseCard,
        mostHeight: Math.max(baseCard, rowHeightAt(font) + rowHeightAt(note) + 2 * basePadding),
        answer: 0,
        leastAnswerRow: 0,
      },
      units: converter(Math.round(money * 1.3)),
    },
    displayRadius: roomy ? RADIUS.xl : RADIUS.lg,
    showsHistory: historyRows > 0,
    tabBar,
    ad,
    fontScale: scale,
  };
}
