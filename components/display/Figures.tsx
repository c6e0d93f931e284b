import { createContext, memo, use, type ReactNode } from 'react';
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

/** Hands a string down past memoised views, so that a new one renders none of them and resolves no style. */
export const FigureText = createContext('');

function Slice({ start, end }: { start?: number; end?: number }): string {
  return use(FigureText).slice(start, end);
}

interface Look {
  size: number;
  lineHeight?: number;
  colour: string;
  bold?: boolean;
  testID?: string;
  /** The characters that are being spoken, which are drawn in reverse. */
  mark?: { span: Span; testID: string };
}

/**
 * Draws the `FigureText` above it, in glyphs of known widths. The caller applies the system's font
 * scale, as it must know the size to fit it. Sizes vary too much to give each a style sheet.
 */
export const FigureType = memo(function FigureType(look: Look): ReactNode {
  const { size, lineHeight = rowHeightAt(size), colour, bold, testID, mark } = look;
  return (
    <Text
      testID={testID}
      allowFontScaling={false}
      style={[styles.figures, bold && styles.bold, { fontSize: size, lineHeight, color: colour }]}
    >
      <Slice end={mark?.span[0]} />
      {mark && (
        <>
          <Text
            testID={mark.testID}
            style={{ backgroundColor: colour, color: inkOn(colour), borderRadius: MARK_RADIUS }}
          >
            <Slice start={mark.span[0]} end={mark.span[1]} />
          </Text>
          <Slice start={mark.span[1]} />
        </>
      )}
    </Text>
  );
});

export function Figures({ text, ...look }: Look & { text: string }): ReactNode {
  return (
    <FigureText value={text}>
      <FigureType {...look} />
    </FigureText>
  );
}
