import { memo, type ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Value } from '@/components/display/Value';
import { Tap } from '@/components/ui/Tap';
import { calculator, readResult, resultText } from '@/state/calculator';
import { reading } from '@/state/speech';

const PREVIEW_SHARE = 0.75;
const LEAST_PREVIEW = 16;

const Target = styled(Tap)`
  flex: 1;
  align-self: stretch;
  flex-direction: row;
`;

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
    <Target
      testID="calculator-result-speak"
      aria-label={isBlank ? 'Total so far' : ''}
      accessibilityHint="Reads the result aloud"
      onPress={() => readResult(false)}
      longPress={{ label: 'Read in the other mode', run: () => readResult(true) }}
    >
      <Answer font={font} />
    </Target>
  );
}
