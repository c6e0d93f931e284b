import { prefetchPickerImages } from './pickerImages';
import { deferred } from './ui/deferred';

/** Metro's way to download a module without running it. */
declare function __prefetchImport(path: string): void;

export const CurrencyScreen = deferred(
  async () => (await import('./currency/CurrencyScreen')).CurrencyScreen,
);
export const BaseScreen = deferred(async () => (await import('./base/BaseScreen')).BaseScreen);
export const UnitsScreen = deferred(async () => (await import('./units/UnitsScreen')).UnitsScreen);
export const SettingsScreen = deferred(
  async () => (await import('./settings/SettingsScreen')).SettingsScreen,
);

/** Downloads all that the first screen left out, so that it opens offline later. */
export async function preloadLaterScreens(): Promise<void> {
  await Promise.allSettled(
    [CurrencyScreen, BaseScreen, UnitsScreen, SettingsScreen].map((screen) => screen.preload()),
  );
  // Running the colour picker's code would hold up the keys.
  __prefetchImport('./settings/ColourPicker');
  prefetchPickerImages();
}
