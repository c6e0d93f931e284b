import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/layout';
import { Caption, Label } from '@/components/ui/text';
import { HISTORY_SIZE } from '@/constants/limits';
import { SPACE } from '@/constants/tokens';
import type { HistoryEntry } from '@/lib/history';
import { history } from '@/state/history';
import { ClearHistory } from './ClearHistory';
import { HistoryMenu } from './HistoryMenu';
import { HistoryRow } from './HistoryRow';

const Strip = styled(Card)`
  flex: 1;
  flex-direction: row;
`;

/** The label and Clear stand beside the rows, since a short screen has no height for a heading. */
const Rail = styled.View`
  padding: ${({ theme }) => (theme.sizes.roomy ? SPACE.lg : SPACE.sm)}px 10px 0;
  align-items: center;
  justify-content: space-between;
`;

const Empty = styled(Label)`
  flex: 1;
  align-self: center;
  padding: 0 ${SPACE.lg}px;
  text-align: center;
`;

/** Takes the height that the display and keypad leave, and scrolls within it. */
export function HistoryStrip(): ReactNode {
  const entries = useStore(history);
  const [menuFor, setMenuFor] = useState<HistoryEntry>();
  const list = useRef<ScrollView>(null);
  const newest = entries[0]?.id;

  useEffect(() => {
    const frame = requestAnimationFrame(() => list.current?.scrollTo({ y: 0, animated: false }));
    return () => cancelAnimationFrame(frame);
  }, [newest]);

  return (
    <Strip testID="history">
      {entries.length === 0 ? (
        <Empty $size={14} $tone="muted">{`Your last ${HISTORY_SIZE} calculations appear here.`}</Empty>
      ) : (
        <>
          <Rail>
            <Caption $size={10}>Recent</Caption>
            <ClearHistory />
          </Rail>
          <ScrollView ref={list}>
            {entries.map((entry, index) => (
              <HistoryRow key={entry.id} entry={entry} first={index === 0} onMenu={setMenuFor} />
            ))}
          </ScrollView>
        </>
      )}
      {menuFor && <HistoryMenu entry={menuFor} onClose={() => setMenuFor(undefined)} />}
    </Strip>
  );
}
