import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { useExtent } from '@/components/ui/useExtent';
import { memoizeLast } from '@/lib/memoize';
import { digitPosition } from '@/lib/readout/highlight';
import { emWidth, fitSize } from '@/lib/theme/textWidth';
import type { Readable } from '@/state/record';
import { Figures } from './Figures';
import { LiveText } from './LiveText';
import { Marked } from './Marked';

const styles = StyleSheet.create({ box: { flex: 1, justifyContent: 'center' } });

interface ValueProps<State> {
  store: Readable<State>;
  select(state: State): string;
  /** The font size while the text fits. */
  size: number;
  /** The size below which the text wraps. */
  leastSize?: number;
  colour?: string;
  bold?: boolean;
  testID?: string;
  /** The digit to highlight, counted from the last. */
  spokenDigit?: number;
}

/** A live number that fills the rest of a row and shrinks to fit. */
export function Value<State>(props: ValueProps<State>): ReactNode {
  const { store, select, size, leastSize = 9, colour, bold = true, testID, spokenDigit } = props;
  const { colours } = useTheme();
  const [width, onLayout] = useExtent('width');
  const textOf = useMemo(() => memoizeLast(select), [select]);
  const fitted = useStore(store, (state) => fitSize(emWidth(textOf(state)), width, leastSize, size));
  const text = textOf(store.getState());
  const marked = spokenDigit === undefined ? -1 : digitPosition(text, spokenDigit);
  const ink = colour ?? colours.text;

  return (
    <View style={styles.box} onLayout={onLayout}>
      <Figures bold={bold} testID={testID} size={fitted} colour={ink}>
        {marked < 0 ? (
          <LiveText store={store} select={textOf} />
        ) : (
          <Marked testID="spoken-digit" text={text} span={[marked, marked + 1]} ink={ink} />
        )}
      </Figures>
    </View>
  );
}
