import { useState, type ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Display, Suffix } from '@/components/display/Display';
import { DisplayButton, DisplayPill } from '@/components/display/DisplayButtons';
import { EDIT_ACTIONS } from '@/components/display/EditMenu';
import { Spoken } from '@/components/display/Spoken';
import { Value } from '@/components/display/Value';
import { Row } from '@/components/ui/layout';
import { Picker } from '@/components/ui/Picker';
import { UNITS, type UnitPair } from '@/constants/units';
import { outcomeText } from '@/lib/expression/faults';
import { figureText } from '@/lib/expression/figure';
import { unitOption } from '@/lib/search';
import { unitsOf } from '@/lib/units';
import { chooseUnit, readMeasure, resultOf, swapUnits, units, unitsEditor } from '@/state/units';

const SIDES = {
  fromUnit: { testID: 'units-from', title: 'Convert from' },
  toUnit: { testID: 'units-to', title: 'Convert to' },
} as const;

/** Of one width whatever its unit, so that the swap button stays under the finger. */
const UnitPill = styled(DisplayPill)`
  width: 120px;
`;

function UnitChoice({ side }: { side: keyof UnitPair }): ReactNode {
  const id = useStore(units, (state) => state[side]);
  const [picking, setPicking] = useState(false);
  const { testID, title } = SIDES[side];
  const { label, category } = UNITS[id];
  return (
    <>
      <UnitPill
        testID={testID}
        text={label}
        aria-label={`${title} ${label}`}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <Picker
          title={title}
          options={unitsOf(category).map(unitOption)}
          chosen={id}
          onChoose={(chosen) => chooseUnit(side, chosen)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

export function UnitDisplay(): ReactNode {
  const { colours } = useTheme();
  const from = useStore(units, (state) => state.fromUnit);
  const to = useStore(units, (state) => state.toUnit);
  const hasValue = useStore(units, (state) => !resultOf(state).fault);
  return (
    <Display
      tab="units"
      editor={unitsEditor}
      tools={
        <Row style={{ flex: 1 }}>
          <UnitChoice side="fromUnit" />
          <DisplayButton testID="units-swap" icon="swap-horizontal" label="Swap units" onPress={swapUnits} />
          <UnitChoice side="toUnit" />
        </Row>
      }
      suffix={UNITS[from].label}
    >
      {(font) => (
        <>
          <Spoken read={readMeasure}>
            <Value
              testID="units-result"
              store={units}
              select={(state) => outcomeText(resultOf(state), figureText)}
              size={font}
              colour={colours.display.text}
            />
          </Spoken>
          {hasValue && <Suffix>{UNITS[to].label}</Suffix>}
          <DisplayButton
            testID="units-copy"
            {...EDIT_ACTIONS.copy}
            style={{ marginLeft: -6, marginRight: -10 }}
            onPress={unitsEditor.copy}
          />
        </>
      )}
    </Display>
  );
}
