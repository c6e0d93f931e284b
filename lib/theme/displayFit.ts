import { TOUCH } from '@/constants/tokens';
import { clamp } from '@/lib/clamp';

/** A display's measures, in points. */
export interface DisplaySizes {
  /** With a short sum, and at most. */
  height: number;
  mostHeight: number;
  padding: number;
  /** Whether a long expression may wrap, as against scrolling sideways. */
  mayWrap?: boolean;
  /** The expression's font size while it fits, and the one at which it wraps or scrolls instead. */
  font: number;
  leastFont: number;
  /** The answer's font size, or 0 if there is no answer, and the height that its row may shrink to. */
  answer: number;
  leastAnswerRow: number;
}

const LINE_HEIGHT = 1.28;
/** Figures have no descenders but the comma's. */
const ANSWER_HEIGHT = 1.125;

export const rowHeightAt = (font: number): number => Math.ceil(font * LINE_HEIGHT);
export const answerHeightAt = (font: number): number => Math.ceil(font * ANSWER_HEIGHT);

/** The most rows of an expression that a display shows at once. */
export const mostRows = (sizes: DisplaySizes, noteHeight = 0): number =>
  sizes.mayWrap
    ? Math.floor(
        (sizes.mostHeight - 2 * sizes.padding - noteHeight - sizes.leastAnswerRow) /
          rowHeightAt(sizes.leastFont),
      )
    : 1;

/**
 * Shares a display's height out. A long sum takes its room from the history, a whole row at a time,
 * then from the answer, and then scrolls.
 */
export function fitDisplay(
  sizes: DisplaySizes,
  rows: number,
  noteHeight: number,
): { spare: number; line: number; answerRow: number; answer: number } {
  const shownRows = clamp(rows, 1, mostRows(sizes, noteHeight));
  const text = rows === 1 ? rowHeightAt(sizes.font) : shownRows * rowHeightAt(sizes.leastFont);
  const fullAnswer = Math.max(answerHeightAt(sizes.answer), sizes.leastAnswerRow);
  const fixed = 2 * sizes.padding + noteHeight;
  const lack = fixed + text + fullAnswer - sizes.height;
  const height = clamp(sizes.height + TOUCH * Math.ceil(lack / TOUCH), sizes.height, sizes.mostHeight);
  const answerRow = clamp(height - fixed - text, 0, fullAnswer);
  const left = height - fixed - answerRow;
  // While rows are hidden, no part of one shows.
  const line = shownRows < rows ? text : left;
  return {
    spare: left - line,
    line,
    answerRow,
    answer: Math.min(sizes.answer, Math.floor(answerRow / ANSWER_HEIGHT)),
  };
}
