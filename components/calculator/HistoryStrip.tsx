import { memo, useCallback, useDeferredValue, useEffect, useRef, useState, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { FadingScroll, type Scroller } from '@/components/ui/FadingScroll';
import { Card } from '@/components/ui/layout';
import { Caption, Label } from '@/components/ui/text';
import { useExtent } from '@/components/ui/useExtent';
import { useFocusWhen } from '@/components/ui/useFocusWhen';
import { HISTORY_SIZE } from '@/constants/limits';
import { SPACE, TOUCH } from '@/constants/tokens';
import type { HistoryEntry } from '@/lib/history';
import { deleteCalculation, history } from '@/state/history';
import { ClearHistory } from './ClearHistory';
import { HistoryMenu } from './HistoryMenu';
import { HistoryRow } from './HistoryRow';

const Strip = styled(Card)`
  flex: 1;
  flex-direction: row;
`;

const Column = styled.View`
  width: ${({ theme }) => Math.round(62 * theme.sizes.fontScale)}px;
  flex-direction: column-reverse;
  align-items: center;
  justify-content: space-between;
`;

const Empty = styled.View`
  flex: 1;
  padding: 0 ${SPACE.sm}px;
  align-items: center;
  justify-content: center;
`;

/** In place of an entry's id: the focus goes to the empty strip. */
const NO_ENTRY = '';

/** The label and Clear stand beside the rows, since a short screen has no height for a heading. */
const Rail = memo(function Rail({ onFocusDue }: { onFocusDue(id: string): void }): ReactNode {
  const [height, onLayout] = useExtent('height');
  return (
    <Column onLayout={onLayout}>
      <ClearHistory onCleared={() => onFocusDue(NO_ENTRY)} />
      {height > 1.6 * TOUCH && (
        <Caption $size={10} style={{ marginTop: SPACE.lg }}>
          Recent
        </Caption>
      )}
    </Column>
  );
});

interface Props {
  /** The user has tapped an entry, or closed its menu. */
  onDone?(): void;
}

interface RowsProps extends Props {
  width: number;
  /** The entry that takes the focus from a deleted one. */
  focusDue?: string;
  onFocusDue(id?: string): void;
}

function Rows({ width, focusDue, onFocusDue, onDone }: RowsProps): ReactNode {
  // The answer shows first, and its row straight after.
  const entries = useDeferredValue(useStore(history));
  const [menuFor, setMenuFor] = useState<HistoryEntry>();
  const openMenu = useCallback(
    (entry: HistoryEntry) => {
      onFocusDue(undefined);
      setMenuFor(entry);
    },
    [onFocusDue],
  );

  function remove(entry: HistoryEntry): void {
    const index = entries.indexOf(entry);
    onFocusDue((entries[index + 1] ?? entries[index - 1])?.id ?? NO_ENTRY);
    deleteCalculation(entry);
  }

  return (
    <>
      {entries.map((entry) => (
        <HistoryRow
          key={entry.id}
          entry={entry}
          width={width}
          takesFocus={entry.id === focusDue}
          onUse={onDone}
          onMenu={openMenu}
        />
      ))}
      {menuFor && (
        <HistoryMenu
          entry={menuFor}
          onDelete={remove}
          onClose={() => {
            setMenuFor(undefined);
            onDone?.();
          }}
        />
      )}
    </>
  );
}

/** Takes the height that the display and keypad leave, and scrolls within it. */
export function HistoryStrip({ onDone }: Props): ReactNode {
  const isEmpty = useStore(history, (entries) => entries.length === 0);
  const [width, onLayout] = useExtent('width');
  const [focusDue, setFocusDue] = useState<string>();
  const empty = useFocusWhen(isEmpty && focusDue === NO_ENTRY);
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
          <Label $size={14} $tone="muted">{`Your last ${HISTORY_SIZE} calculations appear here.`}</Label>
        </Empty>
      ) : (
        <>
          <Rail onFocusDue={setFocusDue} />
          {/* The first row's hairline lies under the card's border. */}
          <FadingScroll pointsAside ref={list} style={{ flex: 1, marginTop: -1 }} onLayout={onLayout}>
            <Rows width={width} focusDue={focusDue} onFocusDue={setFocusDue} onDone={onDone} />
          </FadingScroll>
        </>
      )}
    </Strip>
  );
}
