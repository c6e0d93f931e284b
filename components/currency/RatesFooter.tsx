import { Link } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Fill, Row } from '@/components/ui/layout';
import { Label } from '@/components/ui/text';
import { RATES_CREDIT } from '@/constants/provider';
import { SPACE, TOUCH } from '@/constants/tokens';
import { fetchTime, needsWarning } from '@/lib/rates';
import { rates, rateStatus, refreshRates } from '@/state/rates';
import { useNow } from './useNow';

const Footer = styled(Row)`
  min-height: ${TOUCH}px;
  padding-left: ${SPACE.xs}px;
`;

const Credit = styled(Link)`
  align-self: flex-start;
  padding: ${SPACE.xs}px 0;
`;

const Underlined = styled(Label)`
  text-decoration-line: underline;
`;

/** How old the rates are, or that there are none. */
export function RatesFooter(): ReactNode {
  const { colours, words } = useTheme();
  const snapshot = useStore(rates);
  const { fetching, failed, connected } = useStore(rateStatus);
  const now = useNow();
  const offline = failed || !connected;
  const spinner = fetching && (
    <ActivityIndicator aria-label={words.currency.downloading} color={colours.accentText} />
  );

  if (!snapshot) {
    return (
      <Footer $gap={SPACE.sm}>
        <Fill>
          <Label testID="currency-footer" $size={14}>
            {fetching && !offline ? words.currency.downloading : words.currency.connectOnce}
          </Label>
        </Fill>
        {spinner}
        <Button testID="currency-retry" look="solid" label={words.currency.retry} onPress={refreshRates} />
      </Footer>
    );
  }

  return (
    <Footer>
      <Fill>
        <Label testID="currency-footer" $size={12} $tone={needsWarning(snapshot, now) ? 'warning' : 'muted'}>
          {words.currency[offline ? 'offline' : 'updated'](fetchTime(snapshot, now, words.tag))}
        </Label>
        <Credit href={RATES_CREDIT.url} target="_blank" rel="noreferrer">
          <Underlined $size={12} $tone="accentText">
            {RATES_CREDIT.text}
          </Underlined>
        </Credit>
      </Fill>
      {spinner}
      <IconButton
        testID="currency-refresh"
        icon="refresh"
        label={words.currency.refresh}
        onPress={refreshRates}
      />
    </Footer>
  );
}
