import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Tap } from '@/components/ui/Tap';
import { positionAt } from '@/lib/expression/layout';
import { fitSize } from '@/lib/theme/textWidth';
import type { LineEditor } from '@/state/lineEditor';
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
  editor: LineEditor;
  /** The font size while the line fits. */
  size: number;
}

/**
 * The expression with its cursor. It shrinks a little, then scrolls. A tap moves the cursor and a
 * long press pastes.
 */
export function ExpressionLine({ tab, editor, size }: Props): ReactNode {
  const { colours, sizes } = useTheme();
  const [width, onLayout] = useWidth();
  const scrollProps = useCursorInView(editor, width);
  const text = useRef<View>(null);
  const least = Math.min(LEAST_SIZE * sizes.fontScale, size);
  const fitted = useStore(editor.record, () =>
    fitSize(editor.layout().ems, width - 2 * PADDING, least, size),
  );
  const runCount = useStore(editor.record, () => editor.layout().runs.length);
  const isEmpty = useStore(editor.record, (line) => line.input === '');

  function moveCursor({ nativeEvent: { pageX } }: GestureResponderEvent): void {
    const box = text.current?.getBoundingClientRect();
    // The keyboard and TalkBack press with no position, which means the end.
    const fraction = pageX && box?.width ? (pageX - box.left) / box.width : 1;
    editor.moveTo(positionAt(editor.record.getState(), editor.notation(), fraction));
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
      onLayout={onLayout}
      testID={`${tab}-expression`}
      {...scrollProps}
    >
      <Tap
        edits
        testID={`${tab}-edit`}
        aria-label={isEmpty ? 'Empty expression' : undefined}
        accessibilityHint="Edits the expression"
        style={styles.target}
        onPress={moveCursor}
        // Without this, VoiceOver would touch the middle of the line.
        onAccessibilityTap={() => editor.moveTo(Infinity)}
        longPress={{ label: 'Paste', edits: true, run: editor.pasteClipboard }}
      >
        <View ref={text} collapsable={false} style={styles.line}>
          {Array.from({ length: runCount }, (_, index) => (
            <TextRun key={index} editor={editor} index={index} size={fitted} colour={colours.display.text} />
          ))}
        </View>
      </Tap>
    </ScrollView>
  );
}
