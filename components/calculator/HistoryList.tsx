import { memo, useDeferredValue, useEffect, useRef, type ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { CardRows } from '@/components/ui/ListCard';
import type { Scroller } from '@/components/ui/Scroll';
import { Card, divided } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { Label } from '@/components/ui/text';
import { useFocusWhen } from '@/components/ui/useFocusWhen';
import { SPACE, TOUCH } from '@/constants/tokens';
import type { HistoryEntry } from '@/lib/history';
import { isSecondTap } from '@/state/calculator';
import { history } from '@/state/history';
import { HistoryRow } from './HistoryRow';

const Strip = styled(Card)`
  flex: 1;
`;

const Empty = styled.View`
  flex: 1;
  padding: 0 ${SPACE.sm}px;
  align-items: center;
  justify-content: center;
`;

const LastRow = styled(Tap)<{ $first?: boolean }>`
  ${divided}
  height: ${TOUCH}px;
  align-items: center;
  justify-content: center;
`;

/** In place of an entry's id: the focus goes to the empty list. */
export const NO_ENTRY = '';

interface Props {
  /** The entry that takes the focus from a deleted one. */
  focusDue?: string;
  /** The user has tapped an entry. */
  onUse(): void;
  onOpen(page: HistoryEntry | 'clear'): void;
}

function Rows({ focusDue, onUse, onOpen }: Props): ReactNode {
  // The answer shows first, and its row straight after.
  return useDeferredValue(useStore(history)).map((entry) => (
    <HistoryRow
      key={entry.id}
      entry={entry}
      takesFocus={entry.id === focusDue}
      onUse={onUse}
      onMenu={onOpen}
    />
  ));
}

/** Takes the height that there is, and scrolls within it. */
export const HistoryList = memo(function HistoryList(props: Props): ReactNode {
  const { words } = useTheme();
  const isEmpty = useStore(history, (entries) => entries.length === 0);
  const empty = useFocusWhen(isEmpty && props.focusDue === NO_ENTRY);
  const list = useRef<Scroller>(null);

  useEffect(
    () =>
      history.subscribe(([newest], [before]) => {
        if (newest?.id !== before?.id) list.current?.toStart();
      }),
    [],
  );

  return (
    <Strip testID="history">
      {isEmpty ? (
        <Empty ref={empty} accessible tabIndex={-1}>
          <Label $size={14} $tone="muted" style={{ textAlign: 'center', lineHeight: 16 }}>
            {words.history.empty}
          </Label>
        </Empty>
      ) : (
        <CardRows ref={list} snapToInterval={TOUCH}>
          <Rows {...props} />
          <LastRow testID="history-clear" onPress={() => isSecondTap() || props.onOpen('clear')}>
            <Label $size={14} $bold $tone="accentText">
              {words.history.clear}
            </Label>
          </LastRow>
        </CardRows>
      )}
    </Strip>
  );
});
