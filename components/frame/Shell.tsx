import { SplashScreen } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { loadColourPicker } from '@/components/colourPicker/LazyColourPicker';
import { appTouchHandlers } from '@/components/keypad/input';
import { Themed } from '@/components/theme/Themed';
import { useAppFonts } from '@/components/theme/useAppFonts';
import { Fill } from '@/components/ui/layout';
import { ScreenShield } from '@/components/ui/TapShield';
import { TAB_NAMES, TABS } from '@/constants/tabs';
import { declareLanguage } from '@/device/locale';
import { orLog } from '@/device/log';
import { AFTER_START_MS, loadRecords, recordsLoaded, startServices } from '@/state/startup';
import { SystemBars } from './SystemBars';
import { TabBar } from './TabBar';
import { Toasts } from './Toasts';

void SplashScreen.preventAutoHideAsync();

const renderTabBar = (props: BottomTabBarProps): ReactNode => <TabBar {...props} />;

function RunningApp(): ReactNode {
  const { colours, words } = useTheme();
  useEffect(() => declareLanguage(words.tag), [words]);
  useEffect(() => {
    void SplashScreen.hideAsync();
    return startServices();
  }, []);
  // A browser fetches the colour picker's code once the app is up, so that it opens offline later.
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const timer = setTimeout(
      () => loadColourPicker().catch(orLog('load the colour picker', null)),
      AFTER_START_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  return (
    <Fill {...appTouchHandlers}>
      <SystemBars />
      <Tabs
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colours.page } }}
      >
        {TAB_NAMES.map((name) => (
          <Tabs.Screen key={name} name={TABS[name].route} />
        ))}
      </Tabs>
      <Toasts />
      <ScreenShield />
    </Fill>
  );
}

/** Keeps the splash up until the records are read, so that the wrong theme never shows. */
export function Shell(): ReactNode {
  const hasFonts = useAppFonts();
  const hasRecords = useStore(recordsLoaded);
  useEffect(() => void loadRecords(), []);

  if (!hasFonts || !hasRecords) return null;
  return (
    <Themed tab="calculator">
      <RunningApp />
    </Themed>
  );
}
