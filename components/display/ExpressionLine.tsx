import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Tap } from '@/components/ui/Tap';
import { layOut, positionAt } from '@/lib/expression/layout';
import { fitSize } from '@/lib/theme/textWidth';
import type { Entry } from '@/state/entry';
import { TextRun } from './TextRun';
import { useCursorInView } from './useCursorInView';
import { useWidth } from './useWidth';

const LEAST_SIZE = 18;
/** Room for the cursor at each end. */
const PADDING = 3;

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  content: { flexGrow: 1 },
  target: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end', paddingHorizontal: PADDING },
  line: { flexDirection: 'row' },
});

interface Props {
  tab: string;
  entry: Entry;
  /** The font size while the line fits. */
  size: number;
}

interface LiveProps extends Omit<Props, 'tab'> {
  width: number;
  follow(fraction: number): void;
}

function LiveLine({ entry, size, width, follow }: LiveProps): ReactNode {
  const { colours, sizes } = useTheme();
  const line = useStore(entry.record);
  const text = useRef<View>(null);
  const { runs, ems, cursorEms } = layOut(line, entry.notation());
  const fitted = fitSize(ems, width - 2 * PADDING, Math.min(LEAST_SIZE * sizes.fontScale, size), size);

  useEffect(() => {
    const frame = requestAnimationFrame(() => follow(ems && cursorEms / ems));
    return () => cancelAnimationFrame(frame);
  }, [follow, ems, cursorEms]);

  function moveCursor({ nativeEvent: { pageX } }: GestureResponderEvent): void {
    const box = text.current?.getBoundingClientRect();
    // The keyboard and screen readers press with no position, which means the end.
    const fraction = pageX && box?.width ? (pageX - box.left) / box.width : 1;
    entry.moveTo(positionAt(line, entry.notation(), fraction));
  }

  return (
    <Tap
      edits
      aria-label={`Expression ${runs.map((run) => run.text).join('') || 'empty'}`}
      style={styles.target}
      onPress={moveCursor}
      second={{ label: 'Paste', run: entry.pasteClipboard }}
    >
      <View ref={text} collapsable={false} style={styles.line}>
        {runs.map((run, index) => (
          <TextRun key={index} {...run} size={fitted} colour={colours.display.text} />
        ))}
      </View>
    </Tap>
  );
}

/** The expression with its cursor. It shrinks a little, then scrolls. A tap moves the cursor and a long press pastes. */
export function ExpressionLine({ tab, entry, size }: Props): ReactNode {
  const [width, onLayout] = useWidth();
  const { scrollProps, follow } = useCursorInView(width);
  return (
    <ScrollView
      testID={`${tab}-expression`}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
      onLayout={onLayout}
      {...scrollProps}
    >
      <LiveLine entry={entry} size={size} width={width} follow={follow} />
    </ScrollView>
  );
}
