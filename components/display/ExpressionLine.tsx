import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { FADE_WIDTH } from '@/components/ui/Fade';
import { Scroll, type Scroller } from '@/components/ui/Scroll';
import { Tap } from '@/components/ui/Tap';
import type { KeypadTab } from '@/constants/tabs';
import { SPACE } from '@/constants/tokens';
import { positionAt, progressAt, type LineLayout } from '@/lib/expression/layout';
import type { Line } from '@/lib/expression/line';
import { rowHeightAt } from '@/lib/theme/displayFit';
import type { LineEditor } from '@/state/lineEditor';
import { EditMenu } from './EditMenu';
import { LineRows } from './LineRows';

/** From the card's sides to its text. It lies inside the scroll view, so that the fades reach the sides. */
export const INSET = SPACE.lg;

const styles = StyleSheet.create({
  box: { flex: 1, alignSelf: 'stretch' },
  content: { flexGrow: 1 },
  target: {
    flexGrow: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: INSET,
    userSelect: 'none',
  },
  onAnswer: { justifyContent: 'flex-end' },
  rows: { alignItems: 'flex-end' },
  runs: { flexDirection: 'row' },
});

interface LineProps {
  tab: KeypadTab;
  editor: LineEditor;
  layoutOf(line: Line): LineLayout;
  /** If not, it scrolls sideways. */
  wraps: boolean;
}

/** A tap on the text moves the cursor, and a long press anywhere opens a menu. */
const Target = memo(function Target({
  tab,
  editor,
  layoutOf,
  wraps,
  onMenu,
}: LineProps & { onMenu(isOpen: true): void }): ReactNode {
  const { colours, words } = useTheme();
  const text = useRef<View>(null);
  const state = useStore(editor.record, ({ input, phase }) =>
    input === '' ? 'empty' : phase === 'selected' && phase,
  );

  function moveCursor({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    // The keyboard and TalkBack press with no position, which means the end.
    const box = pageX ? text.current?.getBoundingClientRect() : undefined;
    const position = box
      ? positionAt(layoutOf(editor.record.getState()), box, pageX - box.left, pageY - box.top)
      : Infinity;
    if (position !== undefined) editor.moveTo(position);
  }

  return (
    <Tap
      edits
      testID={`${tab}-edit`}
      // Otherwise its text names it. Android would keep a label that became undefined.
      aria-label={state === 'empty' ? words.display.emptyExpression : ''}
      accessibilityHint={words.display.editsExpression}
      style={[styles.target, wraps && styles.onAnswer]}
      onPress={moveCursor}
      // Without this, VoiceOver would touch the middle of the line.
      onAccessibilityTap={() => editor.moveTo(Infinity)}
      longPress={{ label: words.display.editMenu, run: () => onMenu(true) }}
    >
      <View
        ref={text}
        testID={state === 'selected' ? `${tab}-selection` : undefined}
        collapsable={false}
        style={wraps ? styles.rows : styles.runs}
      >
        <LineRows editor={editor} layoutOf={layoutOf} colour={colours.display.text} />
      </View>
    </Tap>
  );
});

type Props = LineProps & Pick<ViewProps, 'onLayout'> & { mostRows: number };

/** The expression, scrolled to its cursor or to the number that is highlighted. */
export const ExpressionLine = memo(function ExpressionLine({
  mostRows,
  onLayout,
  ...line
}: Props): ReactNode {
  const { tab, editor, layoutOf, wraps } = line;
  const { colours, sizes } = useTheme();
  const [hasMenu, setHasMenu] = useState(false);
  const scroller = useRef<Scroller>(null);
  const rowHeight = rowHeightAt(sizes.displays[tab].leastFont);

  // Rows stay whole, and the cursor stays clear of the fades.
  const margin = wraps ? rowHeight * (mostRows > 2 ? 1.5 : 0.5) : FADE_WIDTH + SPACE.sm;
  useEffect(() => {
    function reveal(): void {
      const layout = layoutOf(editor.record.getState());
      const position = editor.highlight.getState().amount?.[1] ?? layout.cursor;
      scroller.current?.reveal(progressAt(layout, position), margin);
    }
    reveal();
    const stops = [editor.record.subscribe(reveal), editor.highlight.subscribe(reveal)];
    return () => stops.forEach((stop) => stop());
  }, [editor, layoutOf, margin]);

  return (
    <>
      <Scroll
        key={String(wraps)}
        ref={scroller}
        testID={`${tab}-expression`}
        sideways={wraps ? undefined : colours.display.edges}
        snapToInterval={wraps ? rowHeight : undefined}
        ink={colours.display.control}
        style={styles.box}
        contentContainerStyle={styles.content}
        onLayout={onLayout}
      >
        <Target {...line} onMenu={setHasMenu} />
      </Scroll>
      {hasMenu && <EditMenu editor={editor} onClose={() => setHasMenu(false)} />}
    </>
  );
});
