import { allows, INTEGER, RADIX_NAME, RADIXES, type Radix } from '@/lib/expression/notation';
import { tooLong, type Refusal } from '@/lib/expression/refusals';
import type { Tokens } from '@/lib/expression/tokens';
import { convertDigits, RADIX_PREFIX } from '@/lib/radix';
import { cannotPaste } from './cannotPaste';
import type { Target } from './pasted';
import { isGroupedBy } from './separators';

/** Whether the spaces or commas in a number group it, as against parting several. */
function isOneNumber(digits: string, radix: Radix): boolean {
  const mark = /[ ,']/.exec(digits)?.[0];
  if (!mark || radix === 10) return !mark || isGroupedBy(digits, mark);
  const [first = 0, size = 0, ...rest] = digits.split(' ').map(({ length }) => length);
  return !/[,']/.test(digits) && size > 1 && first <= size && rest.every((length) => length === size);
}

/** A whole number's digits in the selected base. With a prefix, it is converted from its own. */
export function readWholeNumber(written: string, { notation, decimalComma }: Target): Tokens | Refusal {
  const selected = notation.radix;
  const isBinary = /^0b_?[01][01_\s]*$/i.test(written);
  if (isBinary && selected === 16) return cannotPaste(written, 'binOrHex');
  const prefix = isBinary || /^0[xo]/i.test(written) ? written.slice(0, 2).toLowerCase() : '';
  const radix = RADIXES.find((candidate) => prefix && RADIX_PREFIX[candidate] === prefix) ?? selected;

  const grouped = written.slice(prefix.length).toUpperCase().replaceAll('\u00A0', ' ');
  const digits = grouped.replace(/[ _,']/g, '');
  // Converting takes more than linear time, so what cannot fit is refused first.
  if ((digits.length - 1) * Math.log2(radix) > notation.maxLength * Math.log2(selected))
    return tooLong(notation);
  const foreign = [...digits].find((digit) => !allows(INTEGER[radix], digit));
  if (foreign) return cannotPaste(foreign, 'notADigit', RADIX_NAME[radix]);
  if (!isOneNumber(grouped, radix))
    return cannotPaste(written, grouped.includes(' ') ? 'severalNumbers' : 'notWhole');
  if (decimalComma && /^\d+,\d+$/.test(grouped)) return cannotPaste(written, 'thousandsOrFraction');
  return [...(radix === selected ? digits : convertDigits(digits, radix, selected))];
}
