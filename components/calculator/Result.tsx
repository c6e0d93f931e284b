import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Value } from '@/components/display/Value';
import { calculator, resultText } from '@/state/calculator';

const PREVIEW_SHARE = 0.75;

/** An answer is large and bold. A preview is neither. */
export function Result(): ReactNode {
  const { colours, sizes } = useTheme();
  const isFinal = useStore(calculator, (line) => line.evaluated);
  return (
    <Value
      spoken
      testID="calculator-result"
      store={calculator}
      select={resultText}
      bold={isFinal}
      size={Math.round(sizes.display.result.font * (isFinal ? 1 : PREVIEW_SHARE))}
      colour={colours.display.text}
    />
  );
}
