import { PRECISION } from '@/constants/limits';
import { UNREADABLE_TEXT } from '@/lib/paste/reasons';
import { ENGLISH } from '@/constants/words/en';
import { groupDigits } from './figure';
import type { Notation } from './notation';

/** What the screen says for each reason. Each `#` takes one of the refusal's details. */
const REFUSAL_TEXT = {
  ...ENGLISH.reasons,
  ...UNREADABLE_TEXT,
  secondPoint: 'This number already has a decimal point',
  needsNumber: '“#” needs a number before it',
  nothingToClose: 'There is no open bracket to close',
  nothingToDelete: '',
  nothingToUndo: 'There is nothing to undo',
  notAKey: '“#” is not a key here',
  notADigit: '“#” is not a digit in #',
  tooLong: 'An expression holds at most # characters',
  tooManyDigits: `A number holds at most ${PRECISION} digits`,
  noRate: 'There is no rate for #',
  noResult: 'There is no result to copy',
  notCopied: 'Could not copy',
  noClipboard: 'The clipboard is empty, or access to it was not allowed',
  wouldTouch: 'Cannot paste next to a number: press an operator first',
  sharedMark: 'Cannot paste: “#” could be #. Choose which first',
  otherMark: 'Cannot paste “#” into a sum in #',
};

export type Reason = keyof typeof REFUSAL_TEXT;

/** Why an edit was not made. */
export interface Refusal {
  type: 'refused';
  reason: Reason;
  details: readonly string[];
}

export const refusal = (reason: Reason, ...details: string[]): Refusal => ({
  type: 'refused',
  reason,
  details,
});

export const isRefusal = (outcome: object): outcome is Refusal => 'reason' in outcome;

/** Empty for a refusal that needs no words. */
export function refusalText({ reason, details }: Refusal): string {
  let next = 0;
  return REFUSAL_TEXT[reason].replace(/#/g, () => details[next++] ?? '');
}

export const tooLong = ({ maxLength }: Notation): Refusal =>
  refusal('tooLong', groupDigits(String(maxLength), 3).join(','));
