import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figures } from './Figures';

const styles = StyleSheet.create({
  run: { justifyContent: 'center' },
  cursor: { position: 'absolute', width: 2, marginLeft: -0.5, borderRadius: 1 },
});

interface Props {
  text: string;
  size: number;
  colour: string;
  /** How far along the text the cursor stands, from 0 to 1, if it is in this run. */
  cursorAt?: number;
}

/** Part of the expression line. The cursor lies over the text, so that it never shifts a digit. */
export const TextRun = memo(function TextRun({ text, size, colour, cursorAt }: Props): ReactNode {
  return (
    <View style={styles.run}>
      <Figures size={size} colour={colour}>
        {text}
      </Figures>
      {cursorAt !== undefined && (
        <View
          testID="cursor"
          style={[styles.cursor, { left: `${cursorAt * 100}%`, height: size * 1.1, backgroundColor: colour }]}
        />
      )}
    </View>
  );
});
