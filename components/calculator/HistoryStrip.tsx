import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { FadingScroll, type Scroller } from '@/components/ui/FadingScroll';
import { Card } from '@/components/ui/layout';
import { Caption, Label } from '@/components/ui/text';
import { useExtent } from '@/components/ui/useExtent';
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

const Empty = styled(Label)`
  flex: 1;
  align-self: center;
  padding: 0 ${SPACE.sm}px;
  text-align: center;
`;

/** The label and Clear stand beside the rows, since a short screen has no height for a heading. */
const Rail = memo(function Rail(): ReactNode {
  const [height, onLayout] = useExtent('height');
  return (
    <Column onLayout={onLayout}>
      <ClearHistory />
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

function Rows({ width, onDone }: Props & { width: number }): ReactNode {
  const entries = useStore(history);
  const [menuFor, setMenuFor] = useState<HistoryEntry>();
  return (
    <>
      {entries.map((entry) => (
        <HistoryRow key={entry.id} entry={entry} width={width} onUse={onDone} onMenu={setMenuFor} />
      ))}
      {menuFor && (
        <HistoryMenu
          entry={menuFor}
          onDelete={deleteCalculation}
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
  const list = useRef<Scroller>(null);

  useEffect(
    () =>
      history.subscribe(([newest], [before]) => {
        if (newest?.id !== before?.id) list.current?.reveal(0);
      }),
    [],
  );

  return (
    <Strip testID="history">
      {isEmpty ? (
        <Empty $size={14} $tone="muted">{`Your last ${HISTORY_SIZE} calculations appear here.`}</Empty>
      ) : (
        <>
          <Rail />
          {/* The first row's hairline lies under the card's border. */}
          <FadingScroll ref={list} style={{ flex: 1, marginTop: -1 }} onLayout={onLayout}>
            <Rows width={width} onDone={onDone} />
          </FadingScroll>
        </>
      )}
    </Strip>
  );
}
