import { useEffect, useMemo, useRef, useState, type ComponentProps, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { SIDE_FADE } from '@/components/ui/Fade';
import { FadingScroll, type Scroller } from '@/components/ui/FadingScroll';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { useExtent } from '@/components/ui/useExtent';
import { SPACE } from '@/constants/tokens';
import { layOut, positionAt, progressAt } from '@/lib/expression/layout';
import type { Line } from '@/lib/expression/line';
import { memoizeLast } from '@/lib/memoize';
import type { LineEditor } from '@/state/lineEditor';
import { EditMenu } from './EditMenu';
import { LineRows, rowHeightAt } from './LineRows';

const LEAST_SIZE = 18;
/** On a large screen the line shrinks only to this share of its size. */
const LEAST_SHARE = 0.6;
/** Inside the scroll view, so that its fades reach the card's sides. */
const PADDING = SPACE.lg;

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  rows: { alignItems: 'flex-end' },
  line: { flexDirection: 'row' },
  target: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: PADDING,
    userSelect: 'none',
  },
});

/** A screen reader names the line by its text, if it has any. Android would keep a label that became undefined. */
function Target({ editor, ...rest }: TapProps & { editor: LineEditor }): ReactNode {
  const isEmpty = useStore(editor.record, (line) => line.input === '');
  return <Tap edits aria-label={isEmpty ? 'Empty expression' : ''} style={styles.target} {...rest} />;
}

type TextBoxProps = ComponentProps<typeof View> & { tab: string; editor: LineEditor; ref: Ref<View> };

/** No larger than its text. */
function TextBox({ tab, editor, ...rest }: TextBoxProps): ReactNode {
  const isSelected = useStore(editor.record, (line) => line.phase === 'selected');
  return <View collapsable={false} testID={isSelected ? `${tab}-selection` : undefined} {...rest} />;
}

interface Props {
  tab: string;
  editor: LineEditor;
  height: number;
  /** The font size while the line fits. */
  font: number;
  /** How much taller it may grow. With room for a second row it wraps; otherwise it scrolls sideways. */
  growth?: number;
}

/** The expression with its cursor. A tap moves the cursor, and a long press opens a menu. */
export function ExpressionLine({ tab, editor, height, font, growth }: Props): ReactNode {
  const { colours, sizes } = useTheme();
  const [width, onLayout] = useExtent('width');
  const [hasMenu, setHasMenu] = useState(false);
  const scroller = useRef<Scroller>(null);
  const text = useRef<View>(null);

  const leastSize = Math.floor(Math.min(Math.max(LEAST_SIZE * sizes.fontScale, font * LEAST_SHARE), font));
  const rowHeight = rowHeightAt(leastSize);
  const rows = growth === undefined ? 1 : Math.floor((height + growth) / rowHeight);
  const wraps = rows > 1;
  const layoutOf = useMemo(() => {
    const box = { width: width - 2 * PADDING, size: font, leastSize, wraps };
    return memoizeLast((line: Line) => layOut(line, editor.notation(), box));
  }, [editor, width, font, leastSize, wraps]);

  // The cursor stays clear of the fades, and rows stay whole.
  const margin = wraps ? rowHeight * (rows > 2 ? 1.5 : 0.5) : SIDE_FADE + SPACE.sm;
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

  function moveCursor({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    // The keyboard and TalkBack press with no position, which means the end.
    const box = pageX ? text.current?.getBoundingClientRect() : undefined;
    const position = box
      ? positionAt(layoutOf(editor.record.getState()), box, pageX - box.left, pageY - box.top)
      : Infinity;
    if (position !== undefined) editor.moveTo(position);
  }

  return (
    <>
      <FadingScroll
        key={String(wraps)}
        ref={scroller}
        testID={`${tab}-expression`}
        horizontal={!wraps}
        showsHorizontalScrollIndicator={false}
        showsVerticalScrollIndicator={false}
        style={{ flex: 1, minHeight: height, maxHeight: Math.max(height, rows * rowHeight) }}
        contentContainerStyle={styles.content}
        groundAt={(edge) => colours.display.edges[edge]}
        ink={colours.display.control}
        pointsAside={wraps}
        onLayout={onLayout}
      >
        <Target
          editor={editor}
          testID={`${tab}-edit`}
          accessibilityHint="Edits the expression"
          onPress={moveCursor}
          // Without this, VoiceOver would touch the middle of the line.
          onAccessibilityTap={() => editor.moveTo(Infinity)}
          longPress={{ label: 'Paste, copy or undo', run: () => setHasMenu(true) }}
        >
          <TextBox ref={text} tab={tab} editor={editor} style={wraps ? styles.rows : styles.line}>
            <LineRows editor={editor} layoutOf={layoutOf} colour={colours.display.text} />
          </TextBox>
        </Target>
      </FadingScroll>
      {hasMenu && <EditMenu editor={editor} onClose={() => setHasMenu(false)} />}
    </>
  );
}
