import { useState, type ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Display, Suffix } from '@/components/display/Display';
import { AT_ROW_END, DisplayButton, DisplayPill } from '@/components/display/DisplayButtons';
import { editActions } from '@/components/display/EditMenu';
import { Spoken } from '@/components/display/Spoken';
import { Value } from '@/components/display/Value';
import { Row } from '@/components/ui/layout';
import { Picker } from '@/components/ui/Picker';
import { SPACE } from '@/constants/tokens';
import { UNITS, type UnitPair } from '@/constants/units';
import { unitOption } from '@/lib/search';
import { unitsOf } from '@/lib/units';
import { chooseUnit, readMeasure, resultOf, swapUnits, textInUnit, units, unitsEditor } from '@/state/units';

const TEST_IDS = { fromUnit: 'units-from', toUnit: 'units-to' };

/** Of one width whatever its unit, so that the swap button stays under the finger. */
const UnitPill = styled(DisplayPill)`
  flex: 1;
`;

function UnitChoice({ side }: { side: keyof UnitPair }): ReactNode {
  const id = useStore(units, (state) => state[side]);
  const [picking, setPicking] = useState(false);
  const { words } = useTheme();
  const label = words.chosenUnit(UNITS[id]);
  return (
    <>
      <UnitPill
        testID={TEST_IDS[side]}
        text={label}
        aria-label={words.units[side].chosen(label)}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <Picker
          title={words.units[side].title}
          options={unitsOf(UNITS[id].category).map((unit) => unitOption(unit, words))}
          chosen={id}
          onChoose={(chosen) => chooseUnit(side, chosen)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

export function UnitDisplay(): ReactNode {
  const { colours, words } = useTheme();
  const from = useStore(units, (state) => state.fromUnit);
  const to = useStore(units, (state) => state.toUnit);
  const hasValue = useStore(units, (state) => !resultOf(state).fault);
  return (
    <Display
      tab="units"
      editor={unitsEditor}
      controls={
        <Row style={{ paddingHorizontal: SPACE.sm }}>
          <UnitChoice side="fromUnit" />
          <DisplayButton
            testID="units-swap"
            icon="swap-horizontal"
            label={words.units.swap}
            onPress={swapUnits}
          />
          <UnitChoice side="toUnit" />
        </Row>
      }
      suffix={words.unitLabel(UNITS[from])}
    >
      {(font) => (
        <>
          <Spoken read={readMeasure} style={{ gap: SPACE.sm }}>
            <Value
              testID="units-result"
              store={units}
              select={(state) => textInUnit(state.toUnit, state, words)}
              size={font}
              colour={colours.display.text}
            />
            {hasValue && <Suffix>{words.unitLabel(UNITS[to])}</Suffix>}
          </Spoken>
          <DisplayButton style={AT_ROW_END} {...editActions('units', unitsEditor, words).copy} />
        </>
      )}
    </Display>
  );
}
