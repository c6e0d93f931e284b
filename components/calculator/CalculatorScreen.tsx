import { memo, type ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Display } from '@/components/display/Display';
import { DisplayButton, DisplayPill } from '@/components/display/DisplayButtons';
import { EDIT_ACTIONS } from '@/components/display/EditMenu';
import { KeypadScreen } from '@/components/keypad/KeypadScreen';
import { CALCULATOR_KEYS } from '@/components/keypad/layouts';
import { Fill } from '@/components/ui/layout';
import { calculatorEditor as editor } from '@/state/calculator';
import { toggleReadout } from '@/state/readout';
import { isReadoutOn, voice } from '@/state/voice';
import { History } from './History';
import { Result } from './Result';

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

export const CalculatorScreen = memo(function CalculatorScreen(): ReactNode {
  const { showsHistory, expressionGrowth } = useTheme().sizes;
  const tools = (
    <>
      <ReadoutToggle />
      <Fill />
      {!showsHistory && <History />}
      <DisplayButton testID="calculator-undo" {...EDIT_ACTIONS.undo} onPress={editor.undo} />
      <DisplayButton
        single
        testID="calculator-paste"
        {...EDIT_ACTIONS.paste}
        onPress={editor.pasteClipboard}
      />
      <DisplayButton testID="calculator-copy" {...EDIT_ACTIONS.copy} onPress={editor.copy} />
    </>
  );
  return (
    <KeypadScreen tab="calculator" editor={editor} layout={CALCULATOR_KEYS}>
      <Display tab="calculator" editor={editor} tools={tools} growth={expressionGrowth}>
        {(font) => <Result font={font} />}
      </Display>
      {showsHistory && <History />}
    </KeypadScreen>
  );
});
