import type { ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { RADIUS, TOUCH } from '@/constants/tokens';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';

const Target = styled(Tap)`
  width: ${TOUCH}px;
  height: ${({ theme }) => theme.sizes.control}px;
  border-radius: ${RADIUS.md}px;
  align-items: center;
  justify-content: center;
`;

interface Props extends TapProps {
  icon: IconName;
  label: string;
  colour?: string;
  size?: number;
}

export function IconButton({ icon, label, colour, size, ...rest }: Props): ReactNode {
  const { colours } = useTheme();
  return (
    <Target aria-label={label} {...rest}>
      <Icon name={icon} colour={colour ?? colours.accentText} size={size} />
    </Target>
  );
}
