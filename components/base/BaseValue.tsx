import { useMemo, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Figures } from '@/components/display/Figures';
import { Value } from '@/components/display/Value';
import { Scroll } from '@/components/ui/Scroll';
import { RUN_LENGTH, toRuns } from '@/lib/expression/layout';
import type { Radix } from '@/lib/expression/notation';
import { memoizeLast } from '@/lib/memoize';
import { emWidth } from '@/lib/theme/textWidth';
import { base, textInBase, type BaseState } from '@/state/base';

const LEAST_SIZE = 13;
/** A longer value would push the other rows far away if it wrapped, so it scrolls sideways. */
const MOST_WRAPPED = 160;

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

function Runs({ textOf, size }: { textOf(state: BaseState): string; size: number }): ReactNode {
  const { colours } = useTheme();
  return toRuns(useStore(base, textOf)).map(({ start, text }) => (
    <View key={start} style={styles.run}>
      <Figures bold text={text} size={size} colour={colours.text} />
    </View>
  ));
}

/** The value in one base. It shrinks, then wraps, then scrolls, and is never cut. */
export function BaseValue({ radix, ground }: { radix: Radix; ground: string }): ReactNode {
  const { colours, sizes } = useTheme();
  const textOf = useMemo(() => memoizeLast((state: BaseState) => textInBase(radix, state)), [radix]);
  const scrolls = useStore(base, (state) => textOf(state).length > MOST_WRAPPED);
  const testID = `base-value-${radix}`;
  const leastSize = Math.floor(LEAST_SIZE * sizes.fontScale);

  return scrolls ? (
    <Scroll
      testID={testID}
      sideways={{ left: ground, right: ground }}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <Runs textOf={textOf} size={leastSize} />
    </Scroll>
  ) : (
    <Value
      testID={testID}
      store={base}
      select={textOf}
      size={sizes.listFigure}
      leastSize={leastSize}
      colour={colours.text}
    />
  );
}
