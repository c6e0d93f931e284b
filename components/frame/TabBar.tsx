import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { useTabColours } from '@/components/theme/Themed';
import { Icon } from '@/components/ui/Icon';
import { centred } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { IconCaption } from '@/components/ui/text';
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

/** iOS has no role for a tab: there it is a button in a tab bar. */
const Tab = memo(function Tab({ name, selected }: { name: TabName; selected: boolean }): ReactNode {
  const { sizes, words } = useTheme();
  const colours = useTabColours(selected ? name : 'calculator');
  const { href, icon } = TABS[name];
  const colour = selected ? colours.accentText : colours.muted;
  return (
    <Target
      testID={`tab-${name}`}
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-selected={selected}
      onPress={() => router.navigate(href)}
    >
      <Icon name={selected ? icon : `${icon}-outline`} colour={colour} size={sizes.cramped ? 18 : 22} />
      <IconCaption $bold={selected} $colour={colour}>
        {words.tabs[name]}
      </IconCaption>
    </Target>
  );
});

const AD = (
  <AdSlot>
    <AdPlaceholder />
  </AdSlot>
);

/** The tabs, under the strip that holds the ad slot. */
export function TabBar({ state, insets }: BottomTabBarProps): ReactNode {
  const active =
    TAB_NAMES.find((name) => TABS[name].route === state.routes[state.index]?.name) ?? 'calculator';
  return (
    <Ground>
      {AD}
      <Bar role="navigation" style={{ paddingBottom: insets.bottom }}>
        <TabList
          collapsable={false}
          {...(Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' })}
        >
          {TAB_NAMES.map((name) => (
            <Tab key={name} name={name} selected={name === active} />
          ))}
        </TabList>
      </Bar>
    </Ground>
  );
}
