/** A pattern for digits with any of the marks that may group them or start their fraction. */
export const SEPARATED_DIGITS = String.raw`(?:[.,]?\d+(?:[., \u00A0']\d+)*)`;

const THOUSANDS = /^[1-9]\d{0,2}(_\d{3})+$/;
const INDIAN = /^[1-9]\d?(_\d{2})+_\d{3}$/;

/** Whether `mark`, and no other, splits these digits into thousands or lakhs. */
export function isGroupedBy(digits: string, mark: string): boolean {
  const shape = digits.replaceAll(mark, '_');
  return THOUSANDS.test(shape) || INDIAN.test(shape);
}

/**
 * Rewrites a number with no grouping and a decimal point, or gives null if its marks make no
 * sense. A lone mark that could be either is grouping if it is a comma, or if `dotsGroup`.
 */
export function withoutGrouping(written: string, dotsGroup: boolean): string | null {
  const marks = written.replace(/\d/g, '');
  const first = marks[0];
  const last = marks.at(-1);
  if (!first || !last) return written;
  if ((marks !== '.' || dotsGroup) && isGroupedBy(written, first)) return written.replace(/\D/g, '');
  if (last !== '.' && last !== ',') return null;

  const split = written.lastIndexOf(last);
  const whole = written.slice(0, split);
  if (marks.length > 1 && (first === last || !isGroupedBy(whole, first))) return null;
  return `${whole.replace(/\D/g, '') || '0'}.${written.slice(split + 1)}`;
}
