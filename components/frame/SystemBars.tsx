import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';

/** Gives the status bar's icons, and Android's navigation buttons, a shade that reads on the theme. */
export function SystemBars(): ReactNode {
  const shade = useTheme().colours.isDark ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={shade} />
      <NavigationBar style={shade} />
    </>
  );
}
