import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Entry } from '@/state/entry';
import { Figures } from './Figures';
import { LiveText } from './LiveText';

const styles = StyleSheet.create({
  run: { justifyContent: 'center' },
  cursor: { position: 'absolute', width: 2, marginLeft: -0.5, borderRadius: 1 },
});

interface Props {
  entry: Entry;
  index: number;
  size: number;
  colour: string;
}

/** Lies over the text, so that it never shifts a digit. */
function Cursor({ entry, index, size, colour }: Props): ReactNode {
  const at = useStore(entry.record, () => entry.layout().runs[index]?.cursorAt);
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
  const { entry, index, size, colour } = props;
  return (
    <View style={styles.run}>
      <Figures size={size} colour={colour}>
        <LiveText store={entry.record} select={() => entry.layout().runs[index]?.text ?? ''} />
      </Figures>
      <Cursor {...props} />
    </View>
  );
}
