import { memo, type ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { Figures } from '@/components/display/Figures';
import { IconButton } from '@/components/ui/IconButton';
import { divided, Row } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { Label } from '@/components/ui/text';
import { useFocusWhen } from '@/components/ui/useFocusWhen';
import { SPACE, TOUCH } from '@/constants/tokens';
import { valueText } from '@/lib/expression/figure';
import { expressionText, resultOf, type HistoryEntry } from '@/lib/history';
import { emWidth, fitSize } from '@/lib/theme/textWidth';
import { reuseResult } from '@/state/calculator';

/** What a long result leaves for its expression. */
const LEAST_EXPRESSION = 72;

const Line = styled(Row)<{ $first?: boolean }>`
  ${divided}
  height: ${TOUCH}px;
`;

const Target = styled(Tap)`
  flex: 1;
  align-self: stretch;
  padding-left: ${SPACE.md}px;
  flex-direction: row;
  align-items: center;
`;

const Expression = styled(Label).attrs({ $size: 14, $tone: 'muted' as const })``;

interface Props {
  entry: HistoryEntry;
  takesFocus: boolean;
  onUse(): void;
  onMenu(entry: HistoryEntry): void;
}

export const HistoryRow = memo(function HistoryRow({ entry, takesFocus, onUse, onMenu }: Props): ReactNode {
  const { colours, sizes, words } = useTheme();
  const target = useFocusWhen(takesFocus);
  const result = valueText(resultOf(entry));
  const room = sizes.content - SPACE.md - LEAST_EXPRESSION - TOUCH;
  return (
    <Line>
      <Target
        ref={target}
        edits
        testID="history-entry"
        accessibilityHint={words.history.insertsResult}
        onPress={() => {
          reuseResult(entry);
          onUse();
        }}
        longPress={{ label: words.history.more, run: () => onMenu(entry) }}
      >
        <Expression numberOfLines={1} style={{ flexShrink: 1 }}>
          {expressionText(entry)}
        </Expression>
        <Expression style={{ flexGrow: 1, flexShrink: 0 }}>{' = '}</Expression>
        <Figures
          bold
          text={result}
          size={fitSize(emWidth(result), room, 10, Math.floor(18 * sizes.fontScale))}
          colour={colours.text}
        />
      </Target>
      <IconButton
        testID="history-more"
        icon="ellipsis-vertical"
        label={words.history.moreFor(result)}
        colour={colours.muted}
        size={16}
        onPress={() => onMenu(entry)}
      />
    </Line>
  );
});
