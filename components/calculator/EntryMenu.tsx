import type { ReactNode } from 'react';
import { PageScroll } from '@/components/ui/FadingScroll';
import { Menu } from '@/components/ui/Menu';
import { Body } from '@/components/ui/text';
import { valuePlain } from '@/lib/expression/figure';
import { expressionText, resultOf, type HistoryEntry } from '@/lib/history';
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
  return (
    <>
      <PageScroll tabIndex={0}>
        <Body testID="menu-detail" $tone="muted">
          {breakable(expressionText(entry))}
        </Body>
      </PageScroll>
      <Menu
        items={[
          {
            testID: 'history-use',
            label: 'Use expression',
            icon: 'create-outline',
            edits: true,
            run: () => reuseExpression(entry),
          },
          {
            testID: 'history-copy',
            label: 'Copy',
            icon: 'copy-outline',
            run: () => copy(valuePlain(resultOf(entry))),
          },
          {
            testID: 'history-speak',
            label: 'Read aloud',
            icon: 'volume-high-outline',
            run: () => readAloud(entry),
          },
          {
            testID: 'history-delete',
            label: 'Delete',
            icon: 'trash-outline',
            destroys: true,
            run: () => onDelete(entry),
          },
        ]}
        onClose={onClose}
      />
    </>
  );
}
