import { memo, type ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { Figures } from '@/components/display/Figures';
import { IconButton } from '@/components/ui/IconButton';
import { divided, Row } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { Label } from '@/components/ui/text';
import { useFocusWhen } from '@/components/ui/useFocusWhen';
import { TOUCH } from '@/constants/tokens';
import { valueText } from '@/lib/expression/figure';
import { expressionText, resultOf, type HistoryEntry } from '@/lib/history';
import { emWidth, fitSize } from '@/lib/theme/textWidth';
import { reuseResult } from '@/state/calculator';

/** Two lines fit a row, at any font size. */
const LINE_HEIGHT = 20;

const Line = styled(Row)<{ $first?: boolean }>`
  ${divided}
  height: ${TOUCH}px;
`;

/** One line while both parts fit. Otherwise the result wraps under the expression, and is never cut. */
const Target = styled(Tap)`
  flex: 1;
  align-self: stretch;
  flex-direction: row;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: flex-end;
`;

const Expression = styled(Label)`
  max-width: 100%;
  line-height: ${LINE_HEIGHT}px;
`;

interface Props {
  entry: HistoryEntry;
  width: number;
  takesFocus: boolean;
  onUse?(): void;
  onMenu(entry: HistoryEntry): void;
}

export const HistoryRow = memo(function HistoryRow({
  entry,
  width,
  takesFocus,
  onUse,
  onMenu,
}: Props): ReactNode {
  const { colours, sizes } = useTheme();
  const target = useFocusWhen(takesFocus);
  const result = valueText(resultOf(entry));
  const ending = ` = ${result}`;
  return (
    <Line>
      <Target
        ref={target}
        edits
        testID="history-entry"
        accessibilityHint="Inserts this result"
        style={{ alignContent: 'center' }}
        onPress={() => {
          reuseResult(entry);
          onUse?.();
        }}
        longPress={{ label: 'More actions', run: () => onMenu(entry) }}
      >
        <Expression $size={14} $tone="muted" numberOfLines={1}>
          {expressionText(entry)}
        </Expression>
        <Figures
          bold
          lineHeight={LINE_HEIGHT}
          size={fitSize(emWidth(ending), width - TOUCH, 10, 15 * sizes.fontScale)}
          colour={colours.text}
        >
          {ending}
        </Figures>
      </Target>
      <IconButton
        testID="history-more"
        icon="ellipsis-vertical"
        label={`More actions for ${result}`}
        colour={colours.muted}
        size={16}
        onPress={() => onMenu(entry)}
      />
    </Line>
  );
});
