import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Always decoration: the control around it carries the name. */
export function Icon({
  name,
  colour,
  size = 20,
}: {
  name: IconName;
  colour: string;
  size?: number;
}): ReactNode {
  return <Ionicons name={name} color={colour} size={size} aria-hidden />;
}
