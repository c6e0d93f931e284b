import { memo, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Screen } from '@/components/frame/Screen';
import { Choices } from '@/components/ui/Choices';
import { PageScroll } from '@/components/ui/Scroll';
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
  const words = useTheme().words.general;
  const { haptics, currencyDecimals } = useStore(settings);
  return (
    <Section title={words.title}>
      <SwitchRow
        first
        testID="setting-haptics"
        icon="phone-portrait-outline"
        title={words.haptics}
        detail={words.hapticsDetail}
        on={haptics}
        onChange={(on) => settings.update({ haptics: on })}
      />
      <SettingRow icon="cash-outline" title={words.decimals}>
        <Choices
          label={words.decimals}
          testID="setting-decimals"
          values={CURRENCY_DECIMALS}
          chosen={currencyDecimals}
          nameOf={words.places}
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
