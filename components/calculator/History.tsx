import { useCallback, useState, type ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { Tool } from '@/components/frame/Tool';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Body } from '@/components/ui/text';
import { valueText } from '@/lib/expression/figure';
import { resultOf, type HistoryEntry } from '@/lib/history';
import { clearHistory, deleteCalculation, history } from '@/state/history';
import { EntryMenu } from './EntryMenu';
import { HistoryList, NO_ENTRY } from './HistoryList';

/** What the sheet shows: the list, the question before clearing it, or an entry's menu. */
type Page = 'list' | 'clear' | HistoryEntry;

/** The list or, with no room for a row of it, a button that opens it. One sheet shows all that follows. */
export function History(): ReactNode {
  const { sizes, words } = useTheme();
  const [page, setPage] = useState<Page>();
  const [focusDue, setFocusDue] = useState<string>();
  const close = useCallback(() => setPage(undefined), []);
  const open = useCallback((next: Page) => {
    setFocusDue(undefined);
    setPage(next);
  }, []);

  function remove(entry: HistoryEntry): void {
    const entries = history.getState();
    const index = entries.indexOf(entry);
    setFocusDue((entries[index + 1] ?? entries[index - 1])?.id ?? NO_ENTRY);
    deleteCalculation(entry);
  }

  function clear(): void {
    close();
    setFocusDue(NO_ENTRY);
    clearHistory();
  }

  const list = <HistoryList focusDue={focusDue} onUse={close} onOpen={open} />;
  return (
    <>
      {sizes.showsHistory ? (
        list
      ) : (
        <Tool
          testID="history-open"
          icon="time-outline"
          label={words.history.title}
          onPress={() => open('list')}
        />
      )}
      {page === 'list' ? (
        <Sheet tall title={words.history.title} onClose={close}>
          {list}
        </Sheet>
      ) : page === 'clear' ? (
        <Sheet title={words.history.clearQuestion} onClose={close}>
          <Body $tone="muted">{words.history.clearWarning}</Body>
          <Button testID="history-clear-confirm" look="danger" label={words.history.clear} onPress={clear} />
          <Button label={words.frame.cancel} onPress={close} />
        </Sheet>
      ) : (
        page && (
          <Sheet title={valueText(resultOf(page))} onClose={close}>
            <EntryMenu entry={page} onDelete={remove} onClose={close} />
          </Sheet>
        )
      )}
    </>
  );
}
