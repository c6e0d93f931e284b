import { memo, type ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { Display } from '@/components/display/Display';
import { editActions } from '@/components/display/EditMenu';
import { Tool } from '@/components/frame/Tool';
import { KeypadScreen } from '@/components/keypad/KeypadScreen';
import { CALCULATOR_KEYS } from '@/components/keypad/layouts';
import { calculatorEditor as editor } from '@/state/calculator';
import { History } from './History';
import { Result } from './Result';

export const CalculatorScreen = memo(function CalculatorScreen(): ReactNode {
  const { sizes, words } = useTheme();
  const copy = (
    <Tool key="copy" {...editActions('calculator', editor, words).copy} caption={words.tools.copy} />
  );
  const history = <History key="history" />;
  return (
    <KeypadScreen
      tab="calculator"
      editor={editor}
      layout={CALCULATOR_KEYS}
      tools={sizes.showsHistory ? [copy] : [history, copy]}
    >
      <Display tab="calculator" editor={editor}>
        {(font) => <Result font={font} />}
      </Display>
      {sizes.showsHistory && history}
    </KeypadScreen>
  );
});
