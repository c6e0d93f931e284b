import { useState, type ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Display, Suffix } from '@/components/display/Display';
import { DisplayButton, DisplayPill } from '@/components/display/DisplayButtons';
import { Value } from '@/components/display/Value';
import { Fill } from '@/components/ui/layout';
import { Picker } from '@/components/ui/Picker';
import { UNITS } from '@/constants/units';
import { figureText } from '@/lib/expression/figure';
import { outcomeText } from '@/lib/expression/faults';
import { unitsOf } from '@/lib/units';
import { resultOf, swapUnits, units, unitsEditor } from '@/state/units';

const SIDES = {
  fromUnit: { testID: 'units-from', title: 'Convert from' },
  toUnit: { testID: 'units-to', title: 'Convert to' },
} as const;

function UnitChoice({ side }: { side: keyof typeof SIDES }): ReactNode {
  const id = useStore(units, (state) => state[side]);
  const [picking, setPicking] = useState(false);
  const { testID, title } = SIDES[side];
  const { label, category } = UNITS[id];
  return (
    <>
      <DisplayPill
        testID={testID}
        text={label}
        aria-label={`${title} ${label}`}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <Picker
          title={title}
          options={unitsOf(category).map((option) => ({ id: option, ...UNITS[option] }))}
          chosen={id}
          onChoose={(chosen) => unitsEditor.convert({ [side]: chosen })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

export function UnitDisplay(): ReactNode {
  const { colours, sizes } = useTheme();
  const from = useStore(units, (state) => state.fromUnit);
  const to = useStore(units, (state) => state.toUnit);
  const hasValue = useStore(units, (state) => !resultOf(state).fault);
  return (
    <Display
      tab="units"
      editor={unitsEditor}
      tools={
        <>
          <UnitChoice side="fromUnit" />
          <DisplayButton testID="units-swap" icon="swap-horizontal" label="Swap units" onPress={swapUnits} />
          <UnitChoice side="toUnit" />
          <Fill />
        </>
      }
      suffix={UNITS[from].label}
    >
      <Value
        testID="units-result"
        store={units}
        select={(state) => outcomeText(resultOf(state), figureText)}
        size={sizes.display.result.font}
        colour={colours.display.text}
      />
      {hasValue && <Suffix>{UNITS[to].label}</Suffix>}
    </Display>
  );
}
