import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { withOpacity } from '@/lib/theme/shades';
import { Icon } from './Icon';

/** Wide enough to dim a digit or two, so that a cut number never looks whole. */
export const FADE_WIDTH = 40;

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: FADE_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  left: { left: 0, flexDirection: 'row' },
  right: { right: 0, flexDirection: 'row-reverse' },
});

const EDGES = {
  left: { start: { x: 0, y: 0 }, end: { x: 1, y: 0 }, icon: 'chevron-back' },
  right: { start: { x: 1, y: 0 }, end: { x: 0, y: 0 }, icon: 'chevron-forward' },
} as const;

export type Edge = keyof typeof EDGES;

/** Lies over the side of a line that is cut there, and points to the rest. */
export function Fade({ edge, ground, ink }: { edge: Edge; ground: string; ink: string }): ReactNode {
  const { icon, ...direction } = EDGES[edge];
  return (
    <LinearGradient
      testID={`fade-${edge}`}
      colors={[ground, withOpacity(ground, 0.8), withOpacity(ground, 0)]}
      locations={[0, 0.4, 1]}
      style={[styles.fade, styles[edge]]}
      {...direction}
    >
      <Icon name={icon} colour={ink} size={12} />
    </LinearGradient>
  );
}
