import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type GestureResponderEvent, type View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { SIDE_FADE } from '@/components/ui/Fade';
import { FadingScroll, type Scroller } from '@/components/ui/FadingScroll';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { useExtent } from '@/components/ui/useExtent';
import { SPACE } from '@/constants/tokens';
import { positionAt, progressAt } from '@/lib/expression/layout';
import type { LineEditor } from '@/state/lineEditor';
import { EditMenu } from './EditMenu';
import { LineText, rowHeightAt } from './LineText';
import { useLineLayout } from './useLineLayout';

const LEAST_SIZE = 18;
/** On a large screen the line shrinks only to this share of its size. */
const LEAST_SHARE = 0.6;
/** Inside the scroll view, so that its fades reach the card's sides. */
const PADDING = SPACE.lg;

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  target: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: PADDING,
    userSelect: 'none',
  },
});

/** A screen reader names the line by its text, if it has any. */
function Target({ editor, ...rest }: TapProps & { editor: LineEditor }): ReactNode {
  const isEmpty = useStore(editor.record, (line) => line.input === '');
  return <Tap edits aria-label={isEmpty ? 'Empty expression' : undefined} style={styles.target} {...rest} />;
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
  const layout = useLineLayout(editor, { width: width - 2 * PADDING, size: font, leastSize, wraps });

  // The cursor stays clear of the fades, and rows stay whole.
  const margin = wraps ? rowHeight * (rows > 2 ? 1.5 : 0.5) : SIDE_FADE + SPACE.sm;
  useEffect(() => {
    const reveal = (position?: number): void =>
      scroller.current?.reveal(progressAt(layout.getState(), position), margin);
    reveal(layout.getState().cursor);
    const stops = [
      layout.subscribe(({ cursor }) => reveal(cursor)),
      editor.reading.subscribe((current) =>
        reveal(current?.number?.[1] ?? current?.heardTo ?? layout.getState().cursor),
      ),
    ];
    return () => stops.forEach((stop) => stop());
  }, [editor, layout, margin]);

  function moveCursor({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const box = text.current?.getBoundingClientRect();
    // The keyboard and TalkBack press with no position, which means the end.
    if (!pageX || !box?.width) editor.moveTo(Infinity);
    else
      editor.moveTo(
        positionAt(layout.getState(), (pageX - box.left) / box.width, (pageY - box.top) / box.height),
      );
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
          <LineText ref={text} layout={layout} reading={editor.reading} colour={colours.display.text} />
        </Target>
      </FadingScroll>
      {hasMenu && <EditMenu editor={editor} onClose={() => setHasMenu(false)} />}
    </>
  );
}
