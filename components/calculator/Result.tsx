import type { ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Value } from '@/components/display/Value';
import { Tap } from '@/components/ui/Tap';
import { calculator, readResult, resultText } from '@/state/calculator';
import { reading } from '@/state/speech';

const PREVIEW_SHARE = 0.75;

const Target = styled(Tap)`
  flex: 1;
  align-self: stretch;
  flex-direction: row;
`;

/** An answer is large and bold. A preview is neither. */
function Answer(): ReactNode {
  const { colours, sizes } = useTheme();
  const isFinal = useStore(calculator, (line) => line.evaluated);
  return (
    <Value
      testID="calculator-result"
      store={calculator}
      select={resultText}
      bold={isFinal}
      size={Math.round(sizes.display.result.font * (isFinal ? 1 : PREVIEW_SHARE))}
      colour={colours.display.text}
      spokenDigit={useStore(reading, ({ digit }) => digit)}
    />
  );
}

const ANSWER = <Answer />;

/** The result, which a tap reads aloud. */
export function Result(): ReactNode {
  const isBlank = useStore(calculator, (line) => resultText(line) === '');
  return (
    <Target
      testID="calculator-result-speak"
      aria-label={isBlank ? 'Total so far' : undefined}
      accessibilityHint="Reads the result aloud"
      onPress={() => readResult(false)}
      longPress={{ label: 'Read in the other mode', run: () => readResult(true) }}
    >
      {ANSWER}
    </Target>
  );
}
