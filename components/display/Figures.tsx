import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { FONT } from '@/constants/tokens';

const styles = StyleSheet.create({
  medium: { fontFamily: FONT.medium, fontVariant: ['tabular-nums'], textAlign: 'right' },
  bold: { fontFamily: FONT.bold, fontVariant: ['tabular-nums'], textAlign: 'right' },
});

interface Props {
  size: number;
  colour: string;
  bold?: boolean;
  testID?: string;
  children: ReactNode;
}

/**
 * Text of known glyph widths, for numbers. The caller applies the system's font scale, as it must
 * know the size to fit it. Sizes vary too much to give each a style sheet.
 */
export function Figures({ size, colour, bold, testID, children }: Props): ReactNode {
  return (
    <Text
      testID={testID}
      allowFontScaling={false}
      style={[bold ? styles.bold : styles.medium, { fontSize: size, color: colour }]}
    >
      {children}
    </Text>
  );
}
