import { useMemo, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Figures } from '@/components/display/Figures';
import { LiveText } from '@/components/display/LiveText';
import { Value } from '@/components/display/Value';
import { FadingScroll } from '@/components/ui/FadingScroll';
import type { Radix } from '@/lib/expression/notation';
import { memoizeLast } from '@/lib/memoize';
import { emWidth } from '@/lib/theme/textWidth';
import { base, textInBase } from '@/state/base';

const LEAST_SIZE = 13;
/** A longer value would push the other rows far away if it wrapped, so it scrolls sideways. */
const MOST_WRAPPED = 160;
/** Characters in each text of a scrolling value. One view of them all would be too wide to draw. */
const RUN_LENGTH = 256;

const styles = StyleSheet.create({
  scroller: { flex: 1, alignSelf: 'stretch' },
  content: { alignItems: 'center' },
  // A browser then lays out only the runs that are in view.
  run: Platform.select({
    web: {
      contentVisibility: 'auto',
      containIntrinsicWidth: `auto ${Math.round(emWidth('0') * RUN_LENGTH * LEAST_SIZE)}px`,
    } as ViewStyle,
    default: {},
  }),
});

/** The value in one base. It shrinks, then wraps, then scrolls, and is never cut. */
export function BaseValue({ radix, ground }: { radix: Radix; ground: string }): ReactNode {
  const { colours, sizes } = useTheme();
  const textOf = useMemo(() => memoizeLast(textInBase.bind(null, radix)), [radix]);
  const runs = useStore(base, (state) => {
    const { length } = textOf(state);
    return length > MOST_WRAPPED ? Math.ceil(length / RUN_LENGTH) : 0;
  });
  const testID = `base-value-${radix}`;
  const leastSize = LEAST_SIZE * sizes.fontScale;

  if (runs === 0) {
    return (
      <Value testID={testID} store={base} select={textOf} size={sizes.rowFigure} leastSize={leastSize} />
    );
  }
  return (
    <FadingScroll
      groundAt={() => ground}
      testID={testID}
      horizontal
      tabIndex={0}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {Array.from({ length: runs }, (_, index) => (
        <View key={index} style={styles.run}>
          <Figures bold size={leastSize} colour={colours.text}>
            <LiveText
              store={base}
              select={(state) => textOf(state).slice(index * RUN_LENGTH, (index + 1) * RUN_LENGTH)}
            />
          </Figures>
        </View>
      ))}
    </FadingScroll>
  );
}
