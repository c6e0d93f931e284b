import { allows, RADIX_NAME, RADIXES, type Notation } from '@/lib/expression/notation';
import { RADIX_PREFIX } from '@/lib/radix';
import { cannotPaste, matchAt, type NumberScanner } from './scanner';
import { isGroupedBy } from './separators';

const PREFIX = /0[xob](?=_?[\da-f])/iy;
/** Digits, also across spaces and underscores, up to the next number's `0x` or `0o`. */
const DIGIT_RUN = /_?[\da-f]+(?:(?:[ _]|,(?=\d))(?!0[xo])[\da-f]+)*/iy;

export function integerScanner(text: string, notation: Notation): NumberScanner {
  const name = RADIX_NAME[notation.radix];

  return (position) => {
    let prefix = matchAt(PREFIX, text, position)?.[0].toLowerCase() ?? '';
    if (prefix === '0b' && notation.radix === 16) prefix = '';
    const written = matchAt(DIGIT_RUN, text, position + prefix.length)?.[0];
    if (!written) return null;

    const radix = RADIXES.find((candidate) => prefix && RADIX_PREFIX[candidate] === prefix) ?? notation.radix;
    if (radix !== notation.radix) return cannotPaste(prefix + written, 'notADigit', name);
    if (written.includes(',') && !(radix === 10 && isGroupedBy(written, ','))) {
      return cannotPaste(written, 'notWhole');
    }

    const tokens = [...written.replace(/[ _,]/g, '').toUpperCase()];
    const foreign = tokens.find((digit) => !allows(notation, digit));
    if (foreign) return cannotPaste(foreign, 'notADigit', name);
    return { tokens, length: prefix.length + written.length };
  };
}
