import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Value } from '@/components/display/Value';
import type { CurrencyCode } from '@/constants/currencies';
import { moneyText } from '@/lib/money';
import { currency, moneyIn, type CurrencyState } from '@/state/currency';
import { rates } from '@/state/rates';
import { settings } from '@/state/settings';
import { outcomeText } from '@/state/words';

interface Props {
  code: CurrencyCode;
  size: number;
  colour: string;
  bold?: boolean;
}

/** The typed amount in one currency. */
export function MoneyValue({ code, ...look }: Props): ReactNode {
  const { words } = useTheme();
  const snapshot = useStore(rates);
  const decimals = useStore(settings, (current) => current.currencyDecimals);

  function textOf(state: CurrencyState): string {
    const money = moneyIn(code, state, snapshot, decimals);
    if (money.fault !== 'noRate') return outcomeText(money, moneyText, words);
    return money.lacking === code ? words.currency.noRate : words.currency.noRateFor(money.lacking);
  }

  return <Value testID={`currency-value-${code}`} store={currency} select={textOf} {...look} />;
}
