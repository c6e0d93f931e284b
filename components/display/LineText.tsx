import { memo, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { charactersOf, cursorIn, type LineLayout } from '@/lib/expression/layout';
import type { LineEditor } from '@/state/lineEditor';
import type { Readable } from '@/state/record';
import { Figures } from './Figures';
import { Marked } from './Marked';

const styles = StyleSheet.create({
  rows: { alignItems: 'flex-end' },
  line: { flexDirection: 'row' },
  run: { justifyContent: 'center' },
  cursor: { position: 'absolute', width: 2, marginLeft: -0.5, borderRadius: 1 },
});

interface Props {
  layout: Readable<LineLayout>;
  reading: LineEditor['reading'];
  rowHeight: number;
  colour: string;
}

interface RunProps extends Props {
  index: number;
  size: number;
}

/** Lies over the text, so that it never shifts a digit. */
function Cursor({ layout, index, size, colour }: RunProps): ReactNode {
  const at = useStore(layout, (current) => cursorIn(current, index));
  if (at === undefined) return null;
  return (
    <View
      testID="cursor"
      style={[styles.cursor, { left: `${at * 100}%`, height: size * 1.1, backgroundColor: colour }]}
    />
  );
}

/** A bare string, so that a key redraws no view; or, while a number of it is read, that number marked. */
function Characters({ layout, reading, index, colour }: RunProps): ReactNode {
  const text = useStore(layout, ({ runs }) => runs[index]?.text ?? '');
  const number = useStore(reading, (current) => current?.number);
  const run = layout.getState().runs[index];
  const span = number && run && charactersOf(layout.getState(), run, number);
  return span ? <Marked testID="spoken-number" text={text} span={span} ink={colour} /> : text;
}

const TextRun = memo(function TextRun(props: RunProps): ReactNode {
  const { size, rowHeight, colour } = props;
  return (
    <View style={[styles.run, { minHeight: rowHeight }]}>
      <Figures size={size} colour={colour}>
        <Characters {...props} />
      </Figures>
      <Cursor {...props} />
    </View>
  );
});

/** A laid-out line. Its box is no larger than its text. */
export function LineText({ ref, ...props }: Props & { ref: Ref<View> }): ReactNode {
  const size = useStore(props.layout, (layout) => layout.size);
  const wraps = useStore(props.layout, (layout) => layout.wraps);
  const runCount = useStore(props.layout, (layout) => layout.runs.length);
  return (
    <View ref={ref} collapsable={false} style={wraps ? styles.rows : styles.line}>
      {Array.from({ length: runCount }, (_, index) => (
        <TextRun key={index} index={index} size={size} {...props} />
      ))}
    </View>
  );
}
