import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { SPACE } from '@/constants/tokens';
import { Fade, type Edge } from './Fade';

/** Along a scroll view: its own length, its content's, and how far it is scrolled. */
export type Lengths = StoreApi<{ view: number; content: number; offset: number }>;

/** Less than this out of view is rounding. */
const SLIVER = 2;
const LEAST_BAR = 14;

const styles = StyleSheet.create({
  bar: { position: 'absolute', right: 3, width: 3, borderRadius: 2, opacity: 0.7, pointerEvents: 'none' },
});

/** Shows for as long as rows are hidden, which the system's own bar does not. */
export function ScrollBar({ lengths, ink }: { lengths: Lengths; ink: string }): ReactNode {
  const shown = useStore(lengths, (state) => state.content - state.view > SLIVER && state.view > 0 && state);
  if (!shown) return null;
  const { view, content, offset } = shown;
  const track = view - 2 * SPACE.sm;
  const height = Math.max(LEAST_BAR, (track * view) / content);
  const top = SPACE.sm + ((track - height) * offset) / (content - view);
  return <View testID="scroll-bar" style={[styles.bar, { top, height, backgroundColor: ink }]} />;
}

export function Fades({
  lengths,
  grounds,
  ink,
}: {
  lengths: Lengths;
  grounds: Record<Edge, string>;
  ink: string;
}): ReactNode {
  const cutsLeft = useStore(lengths, ({ offset }) => offset > SLIVER);
  const cutsRight = useStore(
    lengths,
    ({ view, content, offset }) => view > 0 && content - view - offset > SLIVER,
  );
  return (
    <>
      {cutsLeft && <Fade edge="left" ground={grounds.left} ink={ink} />}
      {cutsRight && <Fade edge="right" ground={grounds.right} ink={ink} />}
    </>
  );
}
