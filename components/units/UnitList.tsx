import type { ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Value } from '@/components/display/Value';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Label } from '@/components/ui/text';
import { useExtent } from '@/components/ui/useExtent';
import { UNITS } from '@/constants/units';
import { unitsOf } from '@/lib/units';
import { copy } from '@/state/clipboard';
import { plainInUnit, textInUnit, units } from '@/state/units';

const UnitRow = styled(ListRow)`
  padding-top: 0;
  padding-bottom: 0;
`;

/** The value in every unit of the category. A tap copies one. */
export function UnitList(): ReactNode {
  const { colours, sizes, words } = useTheme();
  const category = useStore(units, (state) => state.category);
  const toUnit = useStore(units, (state) => state.toUnit);
  // The rows stretch, so that only whole ones show.
  const [height, onLayout] = useExtent('height', sizes.listRow);
  const minHeight = Math.max(sizes.listRow, height / (Math.floor(height / sizes.listRow) || 1));
  return (
    <ListCard key={category} snapToInterval={minHeight} onLayout={onLayout}>
      {unitsOf(category).map((id, index) => (
        <UnitRow
          key={id}
          testID={`units-row-${id}`}
          accessibilityHint={words.units.copiesValue}
          style={{ minHeight }}
          $first={index === 0}
          $chosen={id === toUnit}
          onPress={() => copy(plainInUnit(id, units.getState()))}
        >
          <Label $size={14} $tone="muted">
            {words.listedUnit(UNITS[id])}
          </Label>
          <Value
            testID={`units-value-${id}`}
            store={units}
            select={(state) => textInUnit(id, state, words)}
            colour={colours.text}
            size={16 * sizes.fontScale}
          />
        </UnitRow>
      ))}
    </ListCard>
  );
}
