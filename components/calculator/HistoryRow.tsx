import { memo, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { divided } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { Label } from '@/components/ui/text';
import { SPACE, TOUCH } from '@/constants/tokens';
import { valueText } from '@/lib/expression/figure';
import { expressionText, type HistoryEntry } from '@/lib/history';
import { reuseResult } from '@/state/calculator';

/** One line while both parts fit. Otherwise the result wraps under the expression, and is never cut. */
const Target = styled(Tap)<{ $first?: boolean }>`
  ${divided}
  min-height: ${TOUCH}px;
  padding: 2px ${SPACE.md}px 2px 0;
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  align-content: center;
  justify-content: flex-end;
`;

const Part = styled(Label)`
  max-width: 100%;
  text-align: right;
`;

interface Props {
  entry: HistoryEntry;
  first: boolean;
  onMenu(entry: HistoryEntry): void;
}

export const HistoryRow = memo(function HistoryRow({ entry, first, onMenu }: Props): ReactNode {
  return (
    <Target
      edits
      testID="history-entry"
      accessibilityHint="Inserts this result"
      $first={first}
      onPress={() => reuseResult(entry)}
      longPress={{ label: 'More actions', run: () => onMenu(entry) }}
    >
      <Part $size={14} $tone="muted" numberOfLines={1}>
        {expressionText(entry)}
      </Part>
      <Part $bold>{` = ${valueText(entry.result)}`}</Part>
    </Target>
  );
});
