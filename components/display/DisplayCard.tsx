import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useTheme } from 'styled-components/native';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

/** The gradient ground of every display. */
export function DisplayCard({ style, ...rest }: ViewProps): ReactNode {
  const { colours, sizes } = useTheme();
  const { gradient, border } = colours.display;
  const shape = {
    borderRadius: sizes.displayRadius,
    overflow: 'hidden',
    borderWidth: border ? 1 : 0,
    borderColor: border,
  } as const;
  return <LinearGradient colors={gradient} start={START} end={END} style={[shape, style]} {...rest} />;
}
