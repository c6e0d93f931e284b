import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { PageScroll } from '@/components/ui/Scroll';
import { Menu } from '@/components/ui/Menu';
import { Body } from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { valuePlain } from '@/lib/expression/figure';
import { expressionText, resultOf, sumPlain, type HistoryEntry } from '@/lib/history';
import { readAloud, reuseExpression } from '@/state/calculator';
import { copy } from '@/state/clipboard';

interface Props {
  entry: HistoryEntry;
  onDelete(entry: HistoryEntry): void;
  onClose(): void;
}

/** A line this long may wrap. */
const SHORT_LINE = 24;

/** Lets a long text wrap before an operator, or it would be cut in the middle of a number. */
const breakable = (text: string): string =>
  text.length > SHORT_LINE ? text.replace(/([\d.)%])([+−×÷])/g, '$1\u200B$2') : text;

/** An entry's whole expression, and what can be done with it. */
export function EntryMenu({ entry, onDelete, onClose }: Props): ReactNode {
  const { history, tools } = useTheme().words;
  return (
    <PageScroll contentContainerStyle={{ gap: SPACE.sm }}>
      <Body testID="menu-detail" $tone="muted">
        {breakable(expressionText(entry))}
      </Body>
      <Menu
        items={[
          {
            testID: 'history-use',
            label: history.use,
            icon: 'create-outline',
            edits: true,
            onPress: () => reuseExpression(entry),
          },
          {
            testID: 'history-copy',
            label: tools.copy,
            icon: 'copy-outline',
            onPress: () => copy(valuePlain(resultOf(entry))),
          },
          {
            testID: 'history-copy-sum',
            label: history.copySum,
            icon: 'receipt-outline',
            onPress: () => copy(sumPlain(entry)),
          },
          {
            testID: 'history-speak',
            label: tools.readAloud,
            icon: 'volume-high-outline',
            onPress: () => readAloud(entry),
          },
          {
            testID: 'history-delete',
            label: history.delete,
            icon: 'trash-outline',
            destroys: true,
            onPress: () => onDelete(entry),
          },
        ]}
        onClose={onClose}
      />
    </PageScroll>
  );
}
