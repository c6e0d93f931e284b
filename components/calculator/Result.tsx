import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { INSET } from '@/components/display/ExpressionLine';
import { Figures } from '@/components/display/Figures';
import { Spoken } from '@/components/display/Spoken';
import { Value } from '@/components/display/Value';
import { outcomeOf, runningTotal } from '@/lib/expression/decimal';
import { emWidth, fitSize } from '@/lib/theme/textWidth';
import { calculator, readResult, resultText, subtotalText } from '@/state/calculator';
import { reading } from '@/state/speech';

const styles = StyleSheet.create({
  subtotal: {
    position: 'absolute',
    right: 0,
    bottom: 2,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 2,
  },
});

/** An answer is bold. A preview is as large, but lighter and paler. */
const Answer = memo(function Answer({ font }: { font: number }): ReactNode {
  const { colours, words } = useTheme();
  const isFinal = useStore(calculator, (line) => line.phase === 'evaluated');
  return (
    <Value
      testID="calculator-result"
      store={calculator}
      select={(line) => resultText(line, words)}
      bold={isFinal}
      size={font}
      colour={isFinal ? colours.display.text : colours.display.pale}
      spokenDigit={useStore(reading, ({ digit }) => digit)}
    />
  );
});

/** Stands in the empty answer's place, smaller and labelled so that it is not taken for one. */
function Subtotal({ font }: { font: number }): ReactNode {
  const { colours, sizes, words } = useTheme();
  const total = subtotalText(useStore(calculator));
  if (!total) return null;
  const label = `${words.display.soFar} `;
  const labelSize = Math.max(13, Math.round(font / 4));
  const room = sizes.content - 2 * INSET - emWidth(label) * labelSize;
  const size = fitSize(emWidth(total), room, labelSize, Math.max(20, Math.round(font * 0.55)));
  return (
    <View testID="calculator-subtotal" style={styles.subtotal}>
      <Figures text={label} size={labelSize} colour={colours.display.pale} />
      <Figures text={total} size={size} colour={colours.display.pale} />
    </View>
  );
}

/** The result, which a tap reads aloud. */
export const Result = memo(function Result({ font }: { font: number }): ReactNode {
  const { words } = useTheme();
  const isBlank = useStore(calculator, ({ input }) => outcomeOf(input).fault === 'malformed');
  const hasSubtotal = useStore(calculator, ({ input }) => runningTotal(input) !== undefined);
  return (
    <Spoken
      testID="calculator-result-speak"
      aria-label={isBlank && !hasSubtotal ? words.display.totalSoFar : ''}
      read={readResult}
    >
      <Answer font={font} />
      {hasSubtotal && <Subtotal font={font} />}
    </Spoken>
  );
});
