import { memo, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { cursorIn, type LineLayout } from '@/lib/expression/layout';
import type { Readable } from '@/state/record';
import { Figures } from './Figures';
import { LiveText } from './LiveText';

const styles = StyleSheet.create({
  rows: { alignItems: 'flex-end' },
  line: { flexDirection: 'row' },
  run: { justifyContent: 'center' },
  cursor: { position: 'absolute', width: 2, marginLeft: -0.5, borderRadius: 1 },
});

interface Props {
  layout: Readable<LineLayout>;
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

const TextRun = memo(function TextRun(props: RunProps): ReactNode {
  const { layout, index, size, rowHeight, colour } = props;
  return (
    <View style={[styles.run, { minHeight: rowHeight }]}>
      <Figures size={size} colour={colour}>
        <LiveText store={layout} select={({ runs }) => runs[index]?.text ?? ''} />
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
