import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useExtent } from '@/components/ui/useExtent';
import { digitPosition } from '@/lib/readout/highlight';
import { answerHeightAt } from '@/lib/theme/displayFit';
import { emsThatFit, emWidth, fitSize, inEvenRows } from '@/lib/theme/textWidth';
import type { Readable } from '@/state/record';
import { Figures } from './Figures';

const styles = StyleSheet.create({ box: { flex: 1 } });

interface Props<State> {
  store: Readable<State>;
  select(state: State): string;
  /** The font size while the text fits. */
  size: number;
  /** The size below which the text wraps at its spaces. */
  leastSize?: number;
  colour: string;
  bold?: boolean;
  testID?: string;
  /** The digit to highlight, counted from the last. */
  spokenDigit?: number;
}

function Fitted<State>(props: Props<State> & { width: number }): ReactNode {
  const { store, select, width, size, leastSize = 8, colour, bold = true, testID, spokenDigit } = props;
  const text = select(useStore(store));
  const fitted = fitSize(emWidth(text), width, leastSize, size);
  const rows = fitted > leastSize ? text : inEvenRows(text, emsThatFit(width, fitted));
  const marked = spokenDigit === undefined ? -1 : digitPosition(text, spokenDigit);
  return (
    <Figures
      testID={testID}
      text={rows}
      size={fitted}
      // One row keeps its height as it shrinks, so that nothing around it moves.
      lineHeight={answerHeightAt(rows === text ? size : fitted)}
      bold={bold}
      colour={colour}
      mark={marked < 0 ? undefined : { span: [marked, marked + 1], testID: 'spoken-digit' }}
    />
  );
}

/** A live number that fills the rest of a row and shrinks to fit. */
export function Value<State>(props: Props<State>): ReactNode {
  const [width, onLayout] = useExtent('width');
  return (
    <View style={styles.box} onLayout={onLayout}>
      <Fitted {...props} width={width} />
    </View>
  );
}
