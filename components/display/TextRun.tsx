import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { LineEditor } from '@/state/lineEditor';
import { Figures } from './Figures';
import { LiveText } from './LiveText';

const styles = StyleSheet.create({
  run: { justifyContent: 'center' },
  cursor: { position: 'absolute', width: 2, marginLeft: -0.5, borderRadius: 1 },
});

interface Props {
  editor: LineEditor;
  index: number;
  size: number;
  colour: string;
}

/** Lies over the text, so that it never shifts a digit. */
function Cursor({ editor, index, size, colour }: Props): ReactNode {
  const at = useStore(editor.record, () => editor.layout().runs[index]?.cursorAt);
  if (at === undefined) return null;
  return (
    <View
      testID="cursor"
      style={[styles.cursor, { left: `${at * 100}%`, height: size * 1.1, backgroundColor: colour }]}
    />
  );
}

/** One run of the expression line. */
export function TextRun(props: Props): ReactNode {
  const { editor, index, size, colour } = props;
  return (
    <View style={styles.run}>
      <Figures size={size} colour={colour}>
        <LiveText store={editor.record} select={() => editor.layout().runs[index]?.text ?? ''} />
      </Figures>
      <Cursor {...props} />
    </View>
  );
}
