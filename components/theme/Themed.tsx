import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { useStore } from 'zustand';
import { TABS, type TabName } from '@/constants/tabs';
import { buildColours } from '@/lib/theme/colours';
import type { ThemeSetting } from '@/lib/theme/palette';
import { buildSizes } from '@/lib/theme/sizes';
import { theme } from '@/state/theme';

interface Props {
  /** Whose accent to use. */
  tab: TabName;
  /** In place of the user's setting, for a preview. */
  setting?: ThemeSetting;
  children: ReactNode;
}

export function Themed({ tab, setting, children }: Props): ReactNode {
  const chosen = useStore(theme, (saved) => setting ?? saved);
  const { width, height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const value = useMemo(
    () => ({
      colours: buildColours(chosen, TABS[tab].accent),
      sizes: buildSizes(width, height - top - bottom, fontScale),
    }),
    [chosen, tab, width, height, top, bottom, fontScale],
  );
  return <ThemeProvider theme={value}>{children}</ThemeProvider>;
}
