import { useMemo, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Figures } from '@/components/display/Figures';
import { LiveText } from '@/components/display/LiveText';
import { Value } from '@/components/display/Value';
import { FadingScroll } from '@/components/ui/FadingScroll';
import { RUN_LENGTH, toRuns } from '@/lib/expression/layout';
import type { Radix } from '@/lib/expression/notation';
import { emWidth } from '@/lib/theme/textWidth';
import { base, textInBase } from '@/state/base';
import { derive } from '@/state/derive';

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

/** The value in one base. It shrinks, then wraps, then scrolls, and is never cut. */
export function BaseValue({ radix, ground }: { radix: Radix; ground: string }): ReactNode {
  const { colours, sizes } = useTheme();
  const value = useMemo(() => derive(base, (state) => textInBase(radix, state)), [radix]);
  const runs = useMemo(
    () => derive(value, (text) => (text.length > MOST_WRAPPED ? toRuns(text) : undefined)),
    [value],
  );
  const runCount = useStore(runs, (current) => current?.length);
  const testID = `base-value-${radix}`;
  const leastSize = LEAST_SIZE * sizes.fontScale;

  if (!runCount) {
    return (
      <Value testID={testID} store={value} select={String} size={sizes.rowFigure} leastSize={leastSize} />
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
      {Array.from({ length: runCount }, (_, index) => (
        <View key={index} style={styles.run}>
          <Figures bold size={leastSize} colour={colours.text}>
            <LiveText store={runs} select={(current) => current?.[index]?.text ?? ''} />
          </Figures>
        </View>
      ))}
    </FadingScroll>
  );
}
