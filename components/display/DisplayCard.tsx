import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

/** A display's border. It lies over the card, and so takes no room. */
export const Outline = styled.View<{ $width: number; $colour: string }>`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  border: ${({ $width, $colour }) => `${$width}px solid ${$colour}`};
  border-radius: ${({ theme }) => theme.sizes.displayRadius}px;
  pointer-events: none;
`;

/** The gradient ground of every display. */
export function DisplayCard({ style, children, ...rest }: ViewProps): ReactNode {
  const { colours, sizes } = useTheme();
  const { gradient, border } = colours.display;
  const shape = { borderRadius: sizes.displayRadius, overflow: 'hidden' } as const;
  return (
    <LinearGradient colors={gradient} start={START} end={END} style={[shape, style]} {...rest}>
      {children}
      {border !== undefined && <Outline $width={1} $colour={border} />}
    </LinearGradient>
  );
}
