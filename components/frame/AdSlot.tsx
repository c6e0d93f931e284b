import type { ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { Fallible } from '@/components/ui/Fallible';
import { centred } from '@/components/ui/layout';
import { Caption } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/tokens';

const Strip = styled.View`
  ${centred}
  height: ${({ theme }) => theme.sizes.ad}px;
  padding: 0 ${({ theme }) => theme.sizes.gutter}px ${({ theme }) => (theme.sizes.cramped ? 1 : SPACE.xs)}px;
  align-items: flex-end;
  overflow: hidden;
`;

const Outline = styled.View`
  flex: 1;
  width: 96px;
  align-items: center;
  justify-content: center;
  border: 1px dashed ${({ theme }) => theme.colours.border};
  border-radius: ${RADIUS.sm}px;
`;

export function AdPlaceholder(): ReactNode {
  return (
    <Outline>
      <Caption $size={10}>{useTheme().words.frame.ad}</Caption>
    </Outline>
  );
}

/** A corner of fixed height for a banner. A banner that is empty or throws leaves it blank. */
export function AdSlot({ children }: { children?: ReactNode }): ReactNode {
  return (
    <Strip testID="ad-slot" role="complementary" aria-label={useTheme().words.frame.advertisement}>
      <Fallible>{children}</Fallible>
    </Strip>
  );
}
