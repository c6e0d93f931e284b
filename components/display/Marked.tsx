import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { Span } from '@/lib/expression/operands';
import { inkOn } from '@/lib/theme/shades';

export const MARK_RADIUS = 4;

interface Props {
  text: string;
  /** The characters to mark. */
  span: Span;
  /** The colour of the text around them. */
  ink: string;
  testID: string;
}

/** A text with the part that is being spoken in reverse. It belongs inside a `Text`. */
export function Marked({ text, span: [start, end], ink, testID }: Props): ReactNode {
  return (
    <>
      {text.slice(0, start)}
      <Text testID={testID} style={{ backgroundColor: ink, color: inkOn(ink), borderRadius: MARK_RADIUS }}>
        {text.slice(start, end)}
      </Text>
      {text.slice(end)}
    </>
  );
}
