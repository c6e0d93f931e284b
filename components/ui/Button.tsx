import type { ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { MAX_FONT_SCALE, RADIUS, SPACE } from '@/constants/tokens';
import type { Swatch } from '@/lib/theme/colours';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Body } from './text';

const Pill = styled(Tap)<{ $swatch: Swatch }>`
  min-height: ${({ theme }) => theme.sizes.control}px;
  padding: 0 ${SPACE.lg}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  border-width: 1px;
  border-radius: ${RADIUS.pill}px;
  border-color: ${({ $swatch }) => $swatch.border};
  background-color: ${({ $swatch }) => $swatch.fill};
`;

export interface ButtonProps extends TapProps {
  label: string;
  icon?: IconName;
  look?: 'plain' | 'solid' | 'danger';
  /** How far its label follows the system's font size. */
  growth?: number;
}

export function Button({
  label,
  icon,
  look = 'plain',
  growth = MAX_FONT_SCALE,
  ...rest
}: ButtonProps): ReactNode {
  const { colours } = useTheme();
  const plain = {
    fill: colours.card,
    border: colours.border,
    label: look === 'danger' ? colours.danger : colours.text,
  };
  const swatch = look === 'solid' ? colours.solid : plain;
  return (
    <Pill $swatch={swatch} {...rest}>
      {icon && <Icon name={icon} colour={swatch.label} size={16} />}
      <Body maxFontSizeMultiplier={growth} $size={14} $bold $colour={swatch.label} numberOfLines={1}>
        {label}
      </Body>
    </Pill>
  );
}
