import type { Radix } from '@/lib/expression/notation';
import type { Refusal } from '@/lib/expression/refusals';
import type { Tokens } from '@/lib/expression/tokens';
import type { AmountParts } from './amountParts';
import { cannotPaste } from './cannotPaste';
import { isDash, isNumeral, marksOf, shapeOf, textOf } from './lexemes';
import { isMoney } from './marks';

/** An amount's sign as no token or one; undefined if its symbols make it a sum, as in `(−5)` or `5−`. */
export function signOf({ before, core, after }: AmountParts, radix: Radix): Tokens | Refusal | undefined {
  const shape = shapeOf(core).replace('n%', 'n');
  const marks = marksOf(core);
  /** Within a sentence, dashes and brackets are punctuation too. */
  const isInSentence = before.length > 0 && before.at(-1)?.text !== ':';

  if (shape === 'n') return [];
  if (shape === '+n') return before.length > 0 ? [] : ['+'];
  if (shape === '−n') {
    const [first, second] = core;
    const clings = first?.gap && !second?.gap;
    // In India a label may end in `:-`.
    const endsLabel = before.length > 0 && !first?.gap && second?.gap;
    return isDash(first) && ((isInSentence && !clings) || endsLabel)
      ? cannotPaste(textOf(core), 'dashOrMinus')
      : ['−'];
  }
  // Accounts put brackets around a negative amount, or a minus after its cents.
  if (shape === '(n)' && radix === 10)
    return isInSentence || !marks.every(isMoney) ? cannotPaste(textOf(core), 'asideOrNegative') : ['−'];
  if (shape !== 'n−') return undefined;
  if (after[0]?.kind === 'word') return cannotPaste(textOf(core), 'dashOrMinus');
  if (/[.,]\d\d$/.test(textOf(core.filter(isNumeral)))) return ['−'];
  return marks.length > 0 ? cannotPaste(textOf(core), 'roundOrNegative') : undefined;
}
