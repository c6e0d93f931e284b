import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { withOpacity } from '@/lib/theme/shades';
import { Icon } from './Icon';

/** Wide enough to dim a digit or two, so that a cut number never looks whole. */
export const SIDE_FADE = 40;
const END_FADE = 13;

const styles = StyleSheet.create({
  fade: { position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
  aside: { alignItems: 'flex-start', paddingLeft: 3 },
  top: { top: 0, left: 0, right: 0, height: END_FADE },
  bottom: { bottom: 0, left: 0, right: 0, height: END_FADE, flexDirection: 'column-reverse' },
  left: { left: 0, top: 0, bottom: 0, width: SIDE_FADE, flexDirection: 'row' },
  right: { right: 0, top: 0, bottom: 0, width: SIDE_FADE, flexDirection: 'row-reverse' },
});

const EDGES = {
  top: { start: { x: 0, y: 0 }, end: { x: 0, y: 1 }, icon: 'chevron-up' },
  bottom: { start: { x: 0, y: 1 }, end: { x: 0, y: 0 }, icon: 'chevron-down' },
  left: { start: { x: 0, y: 0 }, end: { x: 1, y: 0 }, icon: 'chevron-back' },
  right: { start: { x: 1, y: 0 }, end: { x: 0, y: 0 }, icon: 'chevron-forward' },
} as const;

export type Edge = keyof typeof EDGES;

interface Props {
  edge: Edge;
  ground: string;
  ink: string;
  /** Keeps an arrow up or down in the left margin, clear of figures. */
  pointsAside?: boolean;
}

/** Lies over the edge of something that is cut there, and points to the rest. */
export function Fade({ edge, ground, ink, pointsAside }: Props): ReactNode {
  const { icon, ...direction } = EDGES[edge];
  return (
    <LinearGradient
      testID={`fade-${edge}`}
      colors={[ground, withOpacity(ground, 0.8), withOpacity(ground, 0)]}
      locations={[0, 0.4, 1]}
      style={[styles.fade, styles[edge], pointsAside && styles.aside]}
      {...direction}
    >
      <Icon name={icon} colour={ink} size={12} />
    </LinearGradient>
  );
}
