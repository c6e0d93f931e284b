import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { charactersOf, cursorIn, type LineLayout } from '@/lib/expression/layout';
import type { Line } from '@/lib/expression/line';
import type { Span } from '@/lib/expression/operands';
import { inkOn } from '@/lib/theme/shades';
import type { LineEditor } from '@/state/lineEditor';
import { FigureText, FigureType, MARK_RADIUS } from './Figures';

const styles = StyleSheet.create({
  cursor: { position: 'absolute', top: 2, bottom: 2, width: 2, marginRight: -1.5, borderRadius: 1 },
  selection: { position: 'absolute', top: 0, bottom: 0, left: -4, right: -4, borderRadius: MARK_RADIUS },
});

/** Lies over its row, so that it never shifts a digit. Typing moves the text and leaves it be. */
const Cursor = memo(function Cursor({ fromRight, colour }: { fromRight: number; colour: string }): ReactNode {
  return (
    <View
      testID="cursor"
      style={[styles.cursor, { right: `${fromRight * 100}%`, backgroundColor: colour }]}
    />
  );
});

interface RowProps {
  size: number;
  colour: string;
  isSelected: boolean;
  cursor?: number;
  marked?: Span;
}

const Row = memo(function Row({ size, colour, isSelected, cursor, marked }: RowProps): ReactNode {
  const text = (
    <FigureType
      size={size}
      colour={isSelected ? inkOn(colour) : colour}
      mark={marked && { span: marked, testID: 'spoken-number' }}
    />
  );
  if (!isSelected && cursor === undefined) return text;
  return (
    <View>
      {isSelected && <View style={[styles.selection, { backgroundColor: colour }]} />}
      {text}
      {cursor !== undefined && <Cursor fromRight={cursor} colour={colour} />}
    </View>
  );
});

interface Props {
  editor: LineEditor;
  layoutOf(line: Line): LineLayout;
  colour: string;
}

/** The one part of an expression that a key renders. It hands each row its string. */
export function LineRows({ editor, layoutOf, colour }: Props): ReactNode {
  const line = useStore(editor.record);
  const marked = useStore(editor.highlight, ({ amount }) => amount);
  const layout = layoutOf(line);
  return layout.runs.map((run, index) => (
    <FigureText key={index} value={run.text}>
      <Row
        size={layout.size}
        colour={colour}
        isSelected={line.phase === 'selected'}
        cursor={cursorIn(layout, run)}
        marked={marked && charactersOf(layout, run, marked)}
      />
    </FigureText>
  ));
}
