import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Display } from '@/components/display/Display';
import { DisplayButton, DisplayPill } from '@/components/display/DisplayButtons';
import { KeypadScreen } from '@/components/keypad/KeypadScreen';
import { CALCULATOR_KEYS } from '@/components/keypad/layouts';
import { calculator, calculatorEditor, resultText } from '@/state/calculator';
import { toggleReadout } from '@/state/readout';
import { isReadoutOn, voice } from '@/state/voice';
import { HistoryStrip } from './HistoryStrip';

function ReadoutToggle(): ReactNode {
  const isOn = useStore(voice, isReadoutOn);
  return (
    <DisplayPill
      testID="calculator-readout-toggle"
      role="switch"
      aria-label="Voice readout"
      aria-checked={isOn}
      text="Voice"
      icon={isOn ? 'checkmark-circle' : 'ellipse-outline'}
      filled={isOn}
      onPress={toggleReadout}
    />
  );
}

export function CalculatorScreen(): ReactNode {
  return (
    <KeypadScreen tab="calculator" editor={calculatorEditor} layout={CALCULATOR_KEYS}>
      <Display
        tab="calculator"
        editor={calculatorEditor}
        left={<ReadoutToggle />}
        right={
          <DisplayButton
            testID="calculator-copy"
            icon="copy-outline"
            label="Copy result"
            onPress={calculatorEditor.copy}
          />
        }
        result={{ testID: 'calculator-result', store: calculator, select: resultText, spoken: true }}
      />
      <HistoryStrip />
    </KeypadScreen>
  );
}
