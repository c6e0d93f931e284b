import { memo, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { FONT } from '@/constants/tokens';
import type { Span } from '@/lib/expression/operands';
import { rowHeightAt } from '@/lib/theme/displayFit';
import { inkOn } from '@/lib/theme/shades';

export const MARK_RADIUS = 4;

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
  text: string;
  size: number;
  lineHeight?: number;
  colour: string;
  bold?: boolean;
  testID?: string;
  /** The characters that are being spoken, which are drawn in reverse. */
  mark?: { span: Span; testID: string };
}

/**
 * Text of known glyph widths, for numbers. The caller applies the system's font scale, as it must
 * know the size to fit it. Sizes vary too much to give each a style sheet.
 */
export const Figures = memo(function Figures(props: Props): ReactNode {
  const { text, size, lineHeight = rowHeightAt(size), colour, bold, testID, mark } = props;
  return (
    <Text
      testID={testID}
      allowFontScaling={false}
      style={[styles.figures, bold && styles.bold, { fontSize: size, lineHeight, color: colour }]}
    >
      {mark ? (
        <>
          {text.slice(0, mark.span[0])}
          <Text
            testID={mark.testID}
            style={{ backgroundColor: colour, color: inkOn(colour), borderRadius: MARK_RADIUS }}
          >
            {text.slice(...mark.span)}
          </Text>
          {text.slice(mark.span[1])}
        </>
      ) : (
        text
      )}
    </Text>
  );
});
