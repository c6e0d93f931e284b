import { useMemo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { useExtent } from '@/components/ui/useExtent';
import { memoizeLast } from '@/lib/memoize';
import { digitPosition } from '@/lib/readout/highlight';
import { inkOn } from '@/lib/theme/shades';
import { emWidth, fitSize } from '@/lib/theme/textWidth';
import { highlight } from '@/state/readout';
import type { Readable } from '@/state/record';
import { Figures } from './Figures';
import { LiveText } from './LiveText';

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
  /** Whether this is the result that the readout speaks, and so highlights digit by digit. */
  spoken?: boolean;
}

function Highlighted({ text, digit, ink }: { text: string; digit: number; ink: string }): ReactNode {
  const position = digitPosition(text, digit);
  if (position < 0) return text;
  return (
    <>
      {text.slice(0, position)}
      <Text testID="spoken-digit" style={{ backgroundColor: ink, color: inkOn(ink) }}>
        {text[position]}
      </Text>
      {text.slice(position + 1)}
    </>
  );
}

/** A live number that fills the rest of a row and shrinks to fit. */
export function Value<State>(props: ValueProps<State>): ReactNode {
  const { store, select, size, leastSize = 9, colour, bold = true, testID, spoken } = props;
  const { colours } = useTheme();
  const [width, onLayout] = useExtent('width');
  const textOf = useMemo(() => memoizeLast(select), [select]);
  const fitted = useStore(store, (state) => fitSize(emWidth(textOf(state)), width, leastSize, size));
  const digit = useStore(highlight, (current) => (spoken ? current : null));
  const ink = colour ?? colours.text;

  return (
    <View style={styles.box} onLayout={onLayout}>
      <Figures bold={bold} testID={testID} size={fitted} colour={ink}>
        {digit === null ? (
          <LiveText store={store} select={textOf} />
        ) : (
          <Highlighted text={textOf(store.getState())} digit={digit} ink={ink} />
        )}
      </Figures>
    </View>
  );
}
