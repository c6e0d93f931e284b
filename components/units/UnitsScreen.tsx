import { memo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { KeypadScreen } from '@/components/keypad/KeypadScreen';
import { CONVERTER_KEYS } from '@/components/keypad/layouts';
import { Choices } from '@/components/ui/Choices';
import type { IconName } from '@/components/ui/Icon';
import { MAX_FONT_SCALE } from '@/constants/tokens';
import { CATEGORIES, type Category } from '@/constants/units';
import { clamp } from '@/lib/clamp';
import { chooseCategory, units, unitsEditor } from '@/state/units';
import { UnitDisplay } from './UnitDisplay';
import { UnitList } from './UnitList';

const ICONS: Record<Category, IconName> = {
  length: 'resize-outline',
  speed: 'speedometer-outline',
  weight: 'barbell-outline',
  volume: 'beaker-outline',
  area: 'grid-outline',
};

/** On a narrow screen the icons give way and the names grow less, so that all five chips keep to one row. */
const WIDTH_FOR_ICONS = 480;
const WIDTH_FOR_NAMES = 320;

function CategoryChoice(): ReactNode {
  const { words } = useTheme();
  const { width } = useWindowDimensions();
  return (
    <Choices
      label={words.units.category}
      testID="units-category"
      values={CATEGORIES}
      chosen={useStore(units, (state) => state.category)}
      nameOf={(category) => words.units.categories[category]}
      iconOf={width >= WIDTH_FOR_ICONS ? (category) => ICONS[category] : undefined}
      growth={clamp(width / WIDTH_FOR_NAMES, 1, MAX_FONT_SCALE)}
      onChoose={chooseCategory}
    />
  );
}

export const UnitsScreen = memo(function UnitsScreen(): ReactNode {
  return (
    <KeypadScreen tab="units" editor={unitsEditor} layout={CONVERTER_KEYS} mayScroll>
      <CategoryChoice />
      <UnitDisplay />
      <UnitList />
    </KeypadScreen>
  );
});
