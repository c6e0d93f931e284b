import type { Words } from '@/constants/words/en';
import { groupDigits } from './figure';
import type { Notation } from './notation';

export type Reason = keyof Words['reasons'];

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

export const tooLong = ({ maxLength }: Notation): Refusal =>
  refusal('tooLong', groupDigits(String(maxLength), 3).join(','));
