import { memo, useState, type ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { WhileInFront } from '@/components/frame/WhileInFront';
import { BlockScroll, KeypadScreen } from '@/components/keypad/KeypadScreen';
import { CONVERTER_KEYS } from '@/components/keypad/layouts';
import { Picker } from '@/components/ui/Picker';
import type { CurrencyCode } from '@/constants/currencies';
import { pickerOrder } from '@/lib/currencyRows';
import { currencyOption } from '@/lib/search';
import { chooseCurrency, currency, currencyEditor } from '@/state/currency';
import { refreshRates, visitRates } from '@/state/rates';
import { PrimaryRow, SecondaryRow } from './CurrencyRows';
import { RatesFooter } from './RatesFooter';

function CurrencyPicker({ replaced, onClose }: { replaced: CurrencyCode; onClose(): void }): ReactNode {
  const { words } = useTheme();
  const recent = useStore(currency, (state) => state.recent);
  return (
    <Picker
      title={words.currency.choose}
      options={pickerOrder(recent).map((code) => currencyOption(code, words))}
      chosen={replaced}
      onChoose={(code) => chooseCurrency(replaced, code)}
      onClose={onClose}
    />
  );
}

const Rows = memo(function Rows({ onPick }: { onPick(code: CurrencyCode): void }): ReactNode {
  const { colours } = useTheme();
  const primary = useStore(currency, (state) => state.primary);
  const secondaries = useStore(currency, (state) => state.secondaries);
  const [pulled, setPulled] = useState(false);

  async function pull(): Promise<void> {
    setPulled(true);
    await refreshRates();
    setPulled(false);
  }

  return (
    <BlockScroll
      testID="currency-rows"
      refreshControl={<RefreshControl refreshing={pulled} onRefresh={pull} tintColor={colours.accentText} />}
    >
      <PrimaryRow code={primary} onPick={onPick} />
      {secondaries.map((code, row) => (
        <SecondaryRow key={row} primary={primary} code={code} onPick={onPick} />
      ))}
      <RatesFooter />
    </BlockScroll>
  );
});

function Conversion(): ReactNode {
  const [picking, setPicking] = useState<CurrencyCode>();
  return (
    <>
      <Rows onPick={setPicking} />
      {picking && <CurrencyPicker replaced={picking} onClose={() => setPicking(undefined)} />}
    </>
  );
}

export const CurrencyScreen = memo(function CurrencyScreen(): ReactNode {
  return (
    <KeypadScreen tab="currency" editor={currencyEditor} layout={CONVERTER_KEYS}>
      <WhileInFront run={visitRates} />
      <Conversion />
    </KeypadScreen>
  );
});
