import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { useStore } from 'zustand';
import { TABS, type TabName } from '@/constants/tabs';
import { useDeviceLanguage } from '@/device/locale';
import { memoizeEach, memoizeLast } from '@/lib/memoize';
import { buildColours, type Colours } from '@/lib/theme/colours';
import type { ThemeSetting } from '@/lib/theme/palette';
import { buildSizes } from '@/lib/theme/sizes';
import { theme } from '@/state/theme';
import { wordsFor } from '@/state/words';

/** A tab's colours serve its screen and the tab bar, and are worked out once for each setting. */
const coloursOf = memoizeEach((tab: TabName) =>
  memoizeLast((setting: ThemeSetting) => buildColours(setting, TABS[tab].accent)),
);

export const useTabColours = (tab: TabName): Colours => useStore(theme, coloursOf(tab));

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
  const words = wordsFor(useDeviceLanguage());
  const value = useMemo(
    () => ({
      colours: coloursOf(tab)(chosen),
      sizes: buildSizes(width, height - top - bottom, fontScale),
      words,
    }),
    [chosen, tab, width, height, top, bottom, fontScale, words],
  );
  return <ThemeProvider theme={value}>{children}</ThemeProvider>;
}
