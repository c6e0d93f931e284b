import type { ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Display } from '@/components/display/Display';
import { AT_ROW_END, DisplayButton, DisplayPill } from '@/components/display/DisplayButtons';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Card } from '@/components/ui/layout';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { Label } from '@/components/ui/text';
import { CURRENCIES, type CurrencyCode } from '@/constants/currencies';
import { SPACE } from '@/constants/tokens';
import type { Words } from '@/constants/words/en';
import { figureText } from '@/lib/expression/figure';
import { unitRate } from '@/lib/money';
import { answerHeightAt, rowHeightAt } from '@/lib/theme/displayFit';
import { copy } from '@/state/clipboard';
import { currency, currencyEditor, makePrimary, plainIn } from '@/state/currency';
import { rates } from '@/state/rates';
import { MoneyValue } from './MoneyValue';

const RATE_SIZE = 12;

const RowCard = styled(Card)`
  flex: 1;
  padding-right: ${SPACE.xs - 1}px;
  flex-direction: row;
`;

const Part = styled(Tap)`
  padding-left: ${SPACE.md}px;
  flex-direction: row;
  align-items: center;
  gap: ${SPACE.xs}px;
`;

/** Lies under the code and the value both, so that it takes no width from the value. On Android only a view lets taps through. */
const Rate = styled.View`
  position: absolute;
  top: 50%;
  left: ${SPACE.md}px;
  pointer-events: none;
`;

interface Props {
  code: CurrencyCode;
  onPick(code: CurrencyCode): void;
}

const flagProps = ({ code, onPick }: Props, words: Words): TapProps => ({
  testID: `currency-flag-${code}`,
  'aria-label': words.currency.change(code, words.nameOf(CURRENCIES[code])),
  onPress: () => onPick(code),
});

const copyProps = (code: CurrencyCode, words: Words): Parameters<typeof IconButton>[0] => ({
  testID: `currency-copy-${code}`,
  icon: 'copy-outline',
  label: words.currency.copy(code),
  onPress: () => copy(plainIn(code, currency.getState())),
});

export function PrimaryRow(props: Props): ReactNode {
  const { code } = props;
  const { colours, words } = useTheme();
  return (
    <Display tab="currency" editor={currencyEditor} testID={`currency-row-${code}`}>
      {(font) => (
        <>
          <DisplayPill
            text={`${CURRENCIES[code].flag} ${code}`}
            style={{ flexShrink: 0, marginLeft: -SPACE.xs }}
            {...flagProps(props, words)}
          />
          <MoneyValue code={code} size={font} bold={false} colour={colours.display.pale} />
          <DisplayButton style={AT_ROW_END} {...copyProps(code, words)} />
        </>
      )}
    </Display>
  );
}

export function SecondaryRow({ primary, ...props }: Props & { primary: CurrencyCode }): ReactNode {
  const { code } = props;
  const { colours, sizes, words } = useTheme();
  const rate = unitRate(primary, code, useStore(rates));
  const valueHeight = answerHeightAt(sizes.money);
  const rateHeight = rowHeightAt(RATE_SIZE) * sizes.fontScale;
  const overRate = { paddingBottom: rateHeight };
  return (
    <RowCard testID={`currency-row-${code}`} style={{ minHeight: valueHeight + rateHeight + 2 }}>
      <Part style={overRate} {...flagProps(props, words)}>
        <Label $bold $size={sizes.roomy ? 18 : 16}>{`${CURRENCIES[code].flag} ${code}`}</Label>
        <Icon name="chevron-down" colour={colours.muted} size={14} />
      </Part>
      <Part
        single
        style={[overRate, { flex: 1, paddingLeft: SPACE.xs }]}
        accessibilityHint={words.currency.typesIn}
        onPress={() => makePrimary(code)}
      >
        <MoneyValue code={code} size={sizes.money} colour={colours.accentText} />
      </Part>
      <IconButton style={[overRate, { height: 'auto' }]} {...copyProps(code, words)} />
      {rate && (
        <Rate testID={`currency-rate-${code}`} style={{ marginTop: (valueHeight - rateHeight) / 2 }}>
          <Label $size={RATE_SIZE} $tone="muted">{`1 ${primary} = ${figureText(rate)}`}</Label>
        </Rate>
      )}
    </RowCard>
  );
}
