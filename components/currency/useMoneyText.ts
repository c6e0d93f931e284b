import { useStore } from 'zustand';
import type { CurrencyCode } from '@/constants/currencies';
import { outcomeText } from '@/lib/expression/faults';
import { moneyText } from '@/lib/money';
import { moneyIn, type CurrencyState } from '@/state/currency';
import { rates } from '@/state/rates';
import { settings } from '@/state/settings';

/** The selector for a row's value. It is a new one whenever the rates or the decimals change. */
export function useMoneyText(code: CurrencyCode): (state: CurrencyState) => string {
  const snapshot = useStore(rates);
  const decimals = useStore(settings, (current) => current.currencyDecimals);
  return (state) => {
    const money = moneyIn(code, state, snapshot, decimals);
    return money.fault !== 'noRate'
      ? outcomeText(money, moneyText)
      : money.lacking === code
        ? 'No rate'
        : `No rate for ${money.lacking}`;
  };
}
