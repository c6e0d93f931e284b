import type { ReactNode } from 'react';
import { Animated, useWindowDimensions } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Row } from '@/components/ui/layout';
import { Body, Label } from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { percentNote } from '@/lib/expression/percentNote';
import { fitSize } from '@/lib/theme/textWidth';
import type { LineEditor } from '@/state/lineEditor';
import { SpeakButton } from './DisplayButtons';
import { DisplayCard, Outline } from './DisplayCard';
import { ExpressionLine } from './ExpressionLine';
import { useFailureCue } from './useFailureCue';

const INSET = 14;

const Tools = styled(Row)`
  height: ${({ theme }) => theme.sizes.display.tools}px;
  padding: 0 ${SPACE.xs}px 0 ${SPACE.sm}px;
`;

const ResultRow = styled(Row)`
  margin: 0 ${INSET}px ${SPACE.xs}px;
`;

/** A unit's name after a number. */
export const Suffix = styled(Label).attrs(({ theme }) => ({
  $size: 13,
  $colour: theme.colours.display.text,
}))`
  flex-shrink: 0;
`;

const ExpressionSuffix = styled(Suffix)`
  margin-right: ${INSET}px;
`;

const NOTE_HEIGHT = 15;
/** A little over the font's mean, in em. */
const CHARACTER_WIDTH = 0.56;

/** It takes its line from the result's row, so that nothing else moves. */
function Note({ tab, text }: { tab: string; text: string }): ReactNode {
  const { colours, sizes } = useTheme();
  const width = useWindowDimensions().width - 2 * (sizes.gutter + INSET);
  return (
    <Body
      testID={`${tab}-note`}
      allowFontScaling={false}
      $size={fitSize(text.length * CHARACTER_WIDTH, width, 9, 12)}
      $colour={colours.display.text}
      style={{ marginHorizontal: INSET, lineHeight: NOTE_HEIGHT, textAlign: 'right' }}
    >
      {text}
    </Body>
  );
}

interface Props {
  tab: string;
  editor: LineEditor;
  testID?: string;
  /** The controls before the speaker button. */
  tools: ReactNode;
  /** How much taller the expression may grow, if it wraps. */
  growth?: number;
  /** A label after the expression. */
  suffix?: string;
  /** The result, at the font size that its row holds. */
  children(font: number): ReactNode;
}

/** The card with an expression, its result and their controls. It shakes when `=` fails. */
export function Display({ tab, editor, testID, tools, growth, suffix, children }: Props): ReactNode {
  const { colours, sizes } = useTheme();
  const { shift, outlined } = useFailureCue(editor.failures);
  const note = useStore(editor.record, ({ input }) => {
    const on = percentNote(input);
    return on
      ? `${on.percentage} is ${on.share}. For ${on.percentage} ${on.isAdded ? 'more' : 'off'}, use ${on.form}`
      : '';
  });
  const { result } = sizes.display;
  const height = result.height - (note ? NOTE_HEIGHT : 0);
  return (
    <Animated.View testID={`${tab}-display`} style={{ transform: [{ translateX: shift }] }}>
      <DisplayCard testID={testID}>
        <Tools>
          {tools}
          <SpeakButton tab={tab} editor={editor} />
        </Tools>
        <Row>
          <ExpressionLine tab={tab} editor={editor} growth={growth} {...sizes.display.expression} />
          {suffix !== undefined && <ExpressionSuffix>{suffix}</ExpressionSuffix>}
        </Row>
        {note !== '' && <Note tab={tab} text={note} />}
        <ResultRow $gap={SPACE.xs} style={{ height }}>
          {children(Math.floor((result.font * height) / result.height))}
        </ResultRow>
      </DisplayCard>
      {outlined && <Outline testID="failure-cue" $width={4} $colour={colours.danger} />}
    </Animated.View>
  );
}
