import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useStore, type StoreApi } from 'zustand';
import { digitPosition } from '@/lib/readout/highlight';
import { inkOn } from '@/lib/theme/shades';
import { emWidth, fitSize } from '@/lib/theme/textWidth';
import { highlight } from '@/state/readout';
import { Figures } from './Figures';
import { useWidth } from './useWidth';

const styles = StyleSheet.create({
  box: { flex: 1, justifyContent: 'center' },
});

export interface ValueProps<State> {
  store: Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;
  select(state: State): string;
  /** The font size while the text fits. */
  size: number;
  /** The size below which the text wraps. */
  leastSize?: number;
  colour?: string;
  testID?: string;
  /** Whether this is the result that the readout speaks, and so highlights digit by digit. */
  spoken?: boolean;
}

function Fitted<State>(props: ValueProps<State> & { width: number }): ReactNode {
  const { store, select, size, leastSize = 9, colour, testID, spoken, width } = props;
  const { colours } = useTheme();
  const text = useStore(store, select);
  const marked = useStore(highlight, (digit) => (spoken && digit !== null ? digitPosition(text, digit) : -1));
  const ink = colour ?? colours.text;
  return (
    <Figures bold testID={testID} size={fitSize(emWidth(text), width, leastSize, size)} colour={ink}>
      {marked < 0 ? (
        text
      ) : (
        <>
          {text.slice(0, marked)}
          <Text testID="spoken-digit" style={{ backgroundColor: ink, color: inkOn(ink) }}>
            {text[marked]}
          </Text>
          {text.slice(marked + 1)}
        </>
      )}
    </Figures>
  );
}

/** A live number that fills the rest of a row and shrinks to fit. Only its text redraws when it changes. */
export function Value<State>(props: ValueProps<State>): ReactNode {
  const [width, onLayout] = useWidth();
  return (
    <View style={styles.box} onLayout={onLayout}>
      <Fitted {...props} width={width} />
    </View>
  );
}
