import type { ReactNode } from 'react';
import { Animated } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Row } from '@/components/ui/layout';
import { Body, Label } from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { percentNote } from '@/lib/expression/percentNote';
import type { LineEditor } from '@/state/lineEditor';
import { SpeakButton } from './DisplayButtons';
import { DisplayCard, Outline } from './DisplayCard';
import { ExpressionLine } from './ExpressionLine';
import { useFailureCue } from './useFailureCue';

const Tools = styled(Row)`
  height: ${({ theme }) => theme.sizes.display.tools}px;
  padding: 0 ${SPACE.xs}px 0 ${SPACE.sm}px;
`;

const ResultRow = styled(Row)`
  height: ${({ theme }) => theme.sizes.display.result.height}px;
  margin: 0 14px ${SPACE.xs}px;
`;

/** A unit's name after a number. */
export const Suffix = styled(Label).attrs(({ theme }) => ({
  $size: 13,
  $colour: theme.colours.display.text,
}))`
  flex-shrink: 0;
`;

const ExpressionSuffix = styled(Suffix)`
  margin-right: 14px;
`;

/** Its row cannot grow, so neither does its font. */
const Note = styled(Body).attrs({ allowFontScaling: false })`
  max-width: 160px;
  line-height: 13px;
`;

function PercentNote({ tab, editor }: { tab: string; editor: LineEditor }): ReactNode {
  const { colours } = useTheme();
  const note = useStore(editor.record, ({ input }) => percentNote(input));
  if (!note) return null;
  return (
    <Note testID={`${tab}-note`} $size={12} $colour={colours.display.text}>
      {note}
    </Note>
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
  /** The result. */
  children: ReactNode;
}

/** The card with an expression, its result and their controls. It shakes when `=` fails. */
export function Display({ tab, editor, testID, tools, growth, suffix, children }: Props): ReactNode {
  const { colours, sizes } = useTheme();
  const { shift, outlined } = useFailureCue(editor.failures);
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
        <ResultRow $gap={SPACE.xs}>
          <PercentNote tab={tab} editor={editor} />
          {children}
        </ResultRow>
      </DisplayCard>
      {outlined && <Outline testID="failure-cue" $width={4} $colour={colours.danger} />}
    </Animated.View>
  );
}
