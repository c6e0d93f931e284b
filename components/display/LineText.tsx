import { memo, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { charactersOf, cursorPlace, type LineLayout } from '@/lib/expression/layout';
import type { Span } from '@/lib/expression/operands';
import type { LineEditor } from '@/state/lineEditor';
import type { Readable } from '@/state/record';
import { Figures } from './Figures';
import { LiveText } from './LiveText';
import { Marked } from './Marked';

const LINE_HEIGHT = 1.28;

export const rowHeightAt = (size: number): number => Math.ceil(size * LINE_HEIGHT);

const styles = StyleSheet.create({
  rows: { alignItems: 'flex-end' },
  line: { flexDirection: 'row' },
  cursor: { position: 'absolute', width: 2, marginRight: -1.5, marginTop: 2, borderRadius: 1 },
});

interface PartProps {
  layout: Readable<LineLayout>;
  size: number;
  colour: string;
}

/** Lies over the text, so that it never shifts a digit. Typing moves the text and leaves it be. */
function Cursor({ layout, size, colour }: PartProps): ReactNode {
  const place = useStore(layout, useShallow(cursorPlace));
  if (!place) return null;
  const height = rowHeightAt(size);
  return (
    <View
      testID="cursor"
      style={[
        styles.cursor,
        {
          right: `${place.fromRight * 100}%`,
          top: place.row * height,
          height: height - 4,
          backgroundColor: colour,
        },
      ]}
    />
  );
}

const TextRun = memo(function TextRun({
  layout,
  size,
  colour,
  index,
  marked,
}: PartProps & { index: number; marked?: Span }): ReactNode {
  const textOf = ({ runs }: LineLayout): string => runs[index]?.text ?? '';
  return (
    <Figures size={size} lineHeight={rowHeightAt(size)} colour={colour}>
      {marked ? (
        <Marked testID="spoken-number" text={textOf(layout.getState())} span={marked} ink={colour} />
      ) : (
        <LiveText store={layout} select={textOf} />
      )}
    </Figures>
  );
});

interface Props extends Omit<PartProps, 'size'> {
  ref: Ref<View>;
  reading: LineEditor['reading'];
}

/** A laid-out line. Its box is no larger than its text. */
export function LineText({ ref, layout, reading, colour }: Props): ReactNode {
  const size = useStore(layout, (state) => state.size);
  const runCount = useStore(layout, (state) => state.runs.length);
  const spoken = useStore(reading, (state) => state?.number);
  const current = layout.getState();
  return (
    <View ref={ref} collapsable={false} style={current.wraps ? styles.rows : styles.line}>
      {current.runs.slice(0, runCount).map((run, index) => (
        <TextRun
          key={index}
          layout={layout}
          size={size}
          colour={colour}
          index={index}
          marked={spoken && charactersOf(current, run, spoken)}
        />
      ))}
      <Cursor layout={layout} size={size} colour={colour} />
    </View>
  );
}
