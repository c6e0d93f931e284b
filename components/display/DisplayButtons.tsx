import type { ComponentProps, ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { Label } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/tokens';

/** A button that ends the answer's row stands nearer to the card's side than text does. */
export const AT_ROW_END = { marginLeft: -SPACE.xs, marginRight: -SPACE.md };

export function DisplayButton(props: ComponentProps<typeof IconButton>): ReactNode {
  return <IconButton colour={useTheme().colours.display.control} {...props} />;
}

const PillTarget = styled(Tap)`
  height: ${({ theme }) => theme.sizes.control}px;
  flex-shrink: 1;
  justify-content: center;
  border-radius: ${RADIUS.md}px;
`;

const Outline = styled.View`
  height: 32px;
  padding: 0 6px 0 ${SPACE.sm}px;
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  gap: ${SPACE.xs}px;
  border: 1px solid ${({ theme }) => `${theme.colours.display.control}66`};
  border-radius: ${RADIUS.pill}px;
`;

/** A pill on the display, which opens a picker. */
export function DisplayPill({ text, ...rest }: TapProps & { text: string }): ReactNode {
  const { control } = useTheme().colours.display;
  return (
    <PillTarget {...rest}>
      <Outline>
        <Label $size={13} $bold $colour={control} numberOfLines={1} style={{ flexShrink: 1 }}>
          {text}
        </Label>
        <Icon name="chevron-down" colour={control} size={14} />
      </Outline>
    </PillTarget>
  );
}
