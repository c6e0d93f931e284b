import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { FONT } from '@/constants/tokens';

const styles = StyleSheet.create({
  // Android's font padding would make a line taller than its row.
  figures: {
    fontFamily: FONT.medium,
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
    includeFontPadding: false,
  },
  bold: { fontFamily: FONT.bold },
});

interface Props {
  size: number;
  lineHeight?: number;
  colour: string;
  bold?: boolean;
  testID?: string;
  children: ReactNode;
}

/**
 * Text of known glyph widths, for numbers. The caller applies the system's font scale, as it must
 * know the size to fit it. Sizes vary too much to give each a style sheet.
 */
export function Figures({ size, lineHeight, colour, bold, testID, children }: Props): ReactNode {
  return (
    <Text
      testID={testID}
      allowFontScaling={false}
      style={[styles.figures, bold && styles.bold, { fontSize: size, lineHeight, color: colour }]}
    >
      {children}
    </Text>
  );
}
