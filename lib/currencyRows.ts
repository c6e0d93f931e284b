import { CURRENCY_CODES, type CurrencyCode } from '@/constants/currencies';
import { RECENT_CURRENCIES } from '@/constants/limits';

export interface CurrencyRows {
  primary: CurrencyCode;
  secondaries: [CurrencyCode, CurrencyCode];
}

/** Puts `chosen` in the row that holds `replaced`. If it is in another row already, the two swap. */
export function withCurrency(rows: CurrencyRows, replaced: CurrencyCode, chosen: CurrencyCode): CurrencyRows {
  const swap = (code: CurrencyCode): CurrencyCode =>
    code === replaced ? chosen : code === chosen ? replaced : code;
  return { primary: swap(rows.primary), secondaries: [swap(rows.secondaries[0]), swap(rows.secondaries[1])] };
}

export const withRecent = (recent: readonly CurrencyCode[], chosen: CurrencyCode): CurrencyCode[] =>
  [...new Set([chosen, ...recent])].slice(0, RECENT_CURRENCIES);

/** The recent currencies, then the rest by code. */
export const pickerOrder = (recent: readonly CurrencyCode[]): CurrencyCode[] => [
  ...new Set([...recent, ...CURRENCY_CODES]),
];
