import type { CurrencyCode } from '@/constants/currencies';
import type { UnitId } from '@/constants/units';
import type { Notation } from '@/lib/expression/notation';
import type { Tokens } from '@/lib/expression/tokens';
import type { Mark } from './marks';

/** What a bare number will be taken in, and whether the phone's decimal mark is the comma. */
export interface Surroundings {
  currency?: CurrencyCode;
  /** Those of Currency's other rows. */
  secondaries?: readonly CurrencyCode[];
  unit?: UnitId;
  decimalComma?: boolean;
}

/** All that a reader knows of where its text is going. */
export interface Target extends Surroundings {
  notation: Notation;
}

export interface Pasted {
  tokens: Tokens;
  mark?: Mark;
  /** How many amounts a list held. */
  count?: number;
}
