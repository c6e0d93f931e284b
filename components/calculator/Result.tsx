import { memo, type ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Spoken } from '@/components/display/Spoken';
import { Value } from '@/components/display/Value';
import { calculator, readResult, resultText } from '@/state/calculator';
import { reading } from '@/state/speech';

const PREVIEW_SHARE = 0.75;
const LEAST_PREVIEW = 16;

/** An answer is large and bold. A preview is neither. */
const Answer = memo(function Answer({ font }: { font: number }): ReactNode {
  const { colours } = useTheme();
  const isFinal = useStore(calculator, (line) => line.phase === 'evaluated');
  return (
    <Value
      testID="calculator-result"
      store={calculator}
      select={resultText}
      bold={isFinal}
      size={isFinal ? font : Math.min(font, Math.max(LEAST_PREVIEW, Math.round(font * PREVIEW_SHARE)))}
      colour={colours.display.text}
      spokenDigit={useStore(reading, ({ digit }) => digit)}
    />
  );
});

/** The result, which a tap reads aloud. */
export function Result({ font }: { font: number }): ReactNode {
  const isBlank = useStore(calculator, (line) => resultText(line) === '');
  return (
    <Spoken testID="calculator-result-speak" aria-label={isBlank ? 'Total so far' : ''} read={readResult}>
      <Answer font={font} />
    </Spoken>
  );
}
