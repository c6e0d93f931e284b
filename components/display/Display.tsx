import type { ReactNode } from 'react';
import { Animated } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Fill, Row } from '@/components/ui/layout';
import { Label } from '@/components/ui/text';
import { SPACE, TOUCH } from '@/constants/tokens';
import type { LineEditor } from '@/state/lineEditor';
import { SpeakButton } from './DisplayButtons';
import { DisplayCard } from './DisplayCard';
import { ExpressionLine } from './ExpressionLine';
import { useFailureCue } from './useFailureCue';
import { Value, type ValueProps } from './Value';

const Tools = styled(Row)`
  height: ${TOUCH}px;
  padding: 0 ${SPACE.xs}px 0 ${SPACE.sm}px;
`;

const Line = styled.View<{ $share: number }>`
  flex: ${({ $share }) => $share};
  flex-direction: row;
  padding: 0 ${SPACE.md}px;
  gap: ${SPACE.xs}px;
`;

const Suffix = styled(Label)`
  align-self: center;
  flex-shrink: 0;
`;

const Outline = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  border: 4px solid ${({ theme }) => theme.colours.danger};
  border-radius: ${({ theme }) => theme.sizes.displayRadius}px;
  pointer-events: none;
`;

/** The expression's share of the height under the tools. */
const EXPRESSION_SHARE = 0.44;

interface Props<State> {
  tab: string;
  editor: LineEditor;
  testID?: string;
  /** Controls at the top left, and beside the speaker button. */
  left: ReactNode;
  right?: ReactNode;
  result: Omit<ValueProps<State>, 'size'>;
  /** Labels after the expression and after the result. */
  suffixes?: readonly [string, string];
}

/** The card with an expression, its result and their controls. It shakes when `=` fails. */
export function Display<State>({
  tab,
  editor,
  testID,
  left,
  right,
  result,
  suffixes,
}: Props<State>): ReactNode {
  const { colours, sizes } = useTheme();
  const { shift, outlined } = useFailureCue(editor.failures);
  const lines = sizes.display - TOUCH - SPACE.xs;
  // At the largest font scale each line just fits its row.
  const sizeFor = (share: number, usual: number): number =>
    Math.floor(lines * share * Math.min(usual * sizes.fontScale, 0.78));
  const suffix = (index: 0 | 1): ReactNode =>
    suffixes && (
      <Suffix $size={13} $colour={colours.display.text}>
        {suffixes[index]}
      </Suffix>
    );

  return (
    <Animated.View testID={`${tab}-display`} style={{ transform: [{ translateX: shift }] }}>
      <DisplayCard testID={testID} style={{ height: sizes.display, paddingBottom: SPACE.xs }}>
        <Tools>
          {left}
          <Fill />
          {right}
          <SpeakButton tab={tab} editor={editor} />
        </Tools>
        <Line $share={EXPRESSION_SHARE}>
          <ExpressionLine tab={tab} editor={editor} size={sizeFor(EXPRESSION_SHARE, 0.62)} />
          {suffix(0)}
        </Line>
        <Line $share={1 - EXPRESSION_SHARE}>
          <Value {...result} size={sizeFor(1 - EXPRESSION_SHARE, 0.78)} colour={colours.display.text} />
          {suffix(1)}
        </Line>
      </DisplayCard>
      {outlined && <Outline testID="failure-cue" />}
    </Animated.View>
  );
}
