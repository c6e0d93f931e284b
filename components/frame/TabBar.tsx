import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { Themed } from '@/components/theme/Themed';
import { Icon } from '@/components/ui/Icon';
import { centred } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { Body } from '@/components/ui/text';
import { TAB_NAMES, TABS, type TabName } from '@/constants/tabs';
import { AdPlaceholder, AdSlot } from './AdSlot';

const Ground = styled.View`
  background-color: ${({ theme }) => theme.colours.page};
`;

const Bar = styled.View`
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colours.border};
  background-color: ${({ theme }) => theme.colours.bar};
`;

const TabList = styled.View`
  ${centred}
  height: ${({ theme }) => theme.sizes.tabBar - 1}px;
  flex-direction: row;
`;

const Target = styled(Tap)`
  flex: 1;
  align-items: center;
  justify-content: center;
`;

function Tab({ name, selected }: { name: TabName; selected: boolean }): ReactNode {
  const { colours } = useTheme();
  const { title, href, icon } = TABS[name];
  const colour = selected ? colours.accentText : colours.muted;
  return (
    <Target testID={`tab-${name}`} role="tab" aria-selected={selected} onPress={() => router.navigate(href)}>
      <Icon name={selected ? icon : `${icon}-outline`} colour={colour} size={22} />
      <Body $size={11} $bold={selected} $colour={colour} maxFontSizeMultiplier={1.1} numberOfLines={1}>
        {title}
      </Body>
    </Target>
  );
}

function ThemedStatusBar(): ReactNode {
  return <StatusBar style={useTheme().colours.isDark ? 'light' : 'dark'} />;
}

/** What every tab shares: the ad slot, the tabs, and the status bar's shade. */
export function TabBar({ state, insets }: BottomTabBarProps): ReactNode {
  const active =
    TAB_NAMES.find((name) => TABS[name].route === state.routes[state.index]?.name) ?? 'calculator';
  return (
    <Themed tab={active}>
      <ThemedStatusBar />
      <Ground>
        <AdSlot>
          <AdPlaceholder />
        </AdSlot>
        <Bar role="navigation" style={{ paddingBottom: insets.bottom }}>
          <TabList role="tablist">
            {TAB_NAMES.map((name) => (
              <Tab key={name} name={name} selected={name === active} />
            ))}
          </TabList>
        </Bar>
      </Ground>
    </Themed>
  );
}
