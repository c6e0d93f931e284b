import { useCallback, useState, type ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { DisplayButton } from '@/components/display/DisplayButtons';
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
  const { showsHistory } = useTheme().sizes;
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
      {showsHistory ? (
        list
      ) : (
        <DisplayButton
          testID="history-open"
          icon="time-outline"
          label="History"
          onPress={() => open('list')}
        />
      )}
      {page === 'list' ? (
        <Sheet tall title="History" onClose={close}>
          {list}
        </Sheet>
      ) : page === 'clear' ? (
        <Sheet title="Clear history?" onClose={close}>
          <Body $tone="muted">This removes every saved calculation. It cannot be undone.</Body>
          <Button testID="history-clear-confirm" look="danger" label="Clear history" onPress={clear} />
          <Button label="Cancel" onPress={close} />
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
