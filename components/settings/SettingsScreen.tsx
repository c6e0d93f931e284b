import { memo, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { Screen } from '@/components/frame/Screen';
import { Choices } from '@/components/ui/Choices';
import { PageScroll } from '@/components/ui/FadingScroll';
import { centred } from '@/components/ui/layout';
import { SPACE } from '@/constants/tokens';
import { CURRENCY_DECIMALS, settings } from '@/state/settings';
import { ReadoutSection } from './ReadoutSection';
import { Section, SettingRow, SwitchRow } from './rows';
import { ThemeSection } from './ThemeSection';

const Column = styled.View`
  ${centred}
  padding: ${SPACE.lg}px ${({ theme }) => theme.sizes.gutter}px;
  gap: ${SPACE.xl}px;
`;

function GeneralSection(): ReactNode {
  const { haptics, currencyDecimals } = useStore(settings);
  return (
    <Section title="General">
      <SwitchRow
        first
        testID="setting-haptics"
        icon="phone-portrait-outline"
        title="Haptics"
        detail="Vibrates on keys and buttons"
        on={haptics}
        onChange={(on) => settings.update({ haptics: on })}
      />
      <SettingRow icon="cash-outline" title="Currency decimals">
        <Choices
          label="Currency decimals"
          testID="setting-decimals"
          values={CURRENCY_DECIMALS}
          chosen={currencyDecimals}
          nameOf={(places) => `${places} places`}
          onChoose={(places) => settings.update({ currencyDecimals: places })}
        />
      </SettingRow>
    </Section>
  );
}

export const SettingsScreen = memo(function SettingsScreen(): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Screen tab="settings">
        <PageScroll testID="settings-list" keyboardShouldPersistTaps="handled">
          <Column>
            <ThemeSection />
            <ReadoutSection />
            <GeneralSection />
          </Column>
        </PageScroll>
      </Screen>
    </KeyboardAvoidingView>
  );
});
