import type { ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { Display } from '@/components/display/Display';
import { DisplayButton, DisplayPill } from '@/components/display/DisplayButtons';
import { Value } from '@/components/display/Value';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Card, Fill } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { Label } from '@/components/ui/text';
import { CURRENCIES, type CurrencyCode } from '@/constants/currencies';
import { SPACE } from '@/constants/tokens';
import { copy } from '@/state/clipboard';
import { currency, currencyEditor, makePrimary, plainIn } from '@/state/currency';
import { useMoneyText } from './useMoneyText';

const RowCard = styled(Card)`
  height: ${({ theme }) => theme.sizes.row + 2}px;
  flex-direction: row;
  align-items: center;
`;

const Flag = styled(Tap)`
  align-self: stretch;
  padding: 0 ${SPACE.xs}px 0 ${SPACE.md}px;
  flex-direction: row;
  align-items: center;
  gap: 2px;
`;

const Amount = styled(Tap)`
  flex: 1;
  align-self: stretch;
  flex-direction: row;
  align-items: center;
  gap: ${SPACE.sm}px;
`;

interface Props {
  code: CurrencyCode;
  onPick(code: CurrencyCode): void;
}

const flagProps = ({ code, onPick }: Props): { testID: string; 'aria-label': string; onPress(): void } => ({
  testID: `currency-flag-${code}`,
  'aria-label': `${code}, ${CURRENCIES[code].name}. Change currency`,
  onPress: () => onPick(code),
});

const copyProps = (code: CurrencyCode): Parameters<typeof IconButton>[0] => ({
  testID: `currency-copy-${code}`,
  icon: 'copy-outline',
  label: `Copy ${code} amount`,
  onPress: () => copy(plainIn(code, currency.getState())),
});

export function PrimaryRow(props: Props): ReactNode {
  const { code } = props;
  const { colours } = useTheme();
  const select = useMoneyText(code);
  return (
    <Display
      tab="currency"
      editor={currencyEditor}
      testID={`currency-row-${code}`}
      tools={
        <>
          <DisplayPill text={`${CURRENCIES[code].flag} ${code}`} {...flagProps(props)} />
          <Fill />
          <DisplayButton {...copyProps(code)} />
        </>
      }
    >
      {(font) => (
        <Value
          testID={`currency-value-${code}`}
          store={currency}
          select={select}
          size={font}
          colour={colours.display.text}
        />
      )}
    </Display>
  );
}

export function SecondaryRow(props: Props): ReactNode {
  const { code } = props;
  const { colours, sizes } = useTheme();
  const select = useMoneyText(code);
  return (
    <RowCard testID={`currency-row-${code}`}>
      <Flag {...flagProps(props)}>
        <Label $size={22}>{CURRENCIES[code].flag}</Label>
        <Icon name="chevron-down" colour={colours.muted} size={12} />
      </Flag>
      <Amount single accessibilityHint="Types in this currency" onPress={() => makePrimary(code)}>
        <Label $bold>{code}</Label>
        <Value
          testID={`currency-value-${code}`}
          store={currency}
          select={select}
          size={sizes.rowFigure}
          colour={colours.accentText}
        />
      </Amount>
      <IconButton {...copyProps(code)} />
    </RowCard>
  );
}
