import type { ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Value } from '@/components/display/Value';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Label } from '@/components/ui/text';
import { TOUCH } from '@/constants/tokens';
import { UNITS } from '@/constants/units';
import { unitsOf } from '@/lib/units';
import { copy } from '@/state/clipboard';
import { plainInUnit, textInUnit, units } from '@/state/units';

const UnitRow = styled(ListRow)`
  min-height: ${TOUCH}px;
`;

/** The value in every unit of the category. A tap copies one. */
export function UnitList(): ReactNode {
  const { sizes } = useTheme();
  const category = useStore(units, (state) => state.category);
  const toUnit = useStore(units, (state) => state.toUnit);
  return (
    <ListCard key={category}>
      {unitsOf(category).map((id, index) => (
        <UnitRow
          key={id}
          testID={`units-row-${id}`}
          accessibilityHint="Copies this value"
          $first={index === 0}
          $chosen={id === toUnit}
          onPress={() => copy(plainInUnit(id, units.getState()))}
        >
          <Label $size={14} $tone="muted">
            {UNITS[id].label}
          </Label>
          <Value
            testID={`units-value-${id}`}
            store={units}
            select={(state) => textInUnit(id, state)}
            size={16 * sizes.fontScale}
          />
        </UnitRow>
      ))}
    </ListCard>
  );
}
