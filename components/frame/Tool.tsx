import type { ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { IconCaption } from '@/components/ui/text';
import { RADIUS } from '@/constants/tokens';

const Target = styled(Tap)<{ $isOn?: boolean }>`
  width: ${({ theme }) => theme.sizes.tool}px;
  align-self: stretch;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.md}px;
  background-color: ${({ theme, $isOn }) => ($isOn ? theme.colours.tint : 'transparent')};
`;

interface Props extends TapProps {
  icon: IconName;
  /** What a screen reader calls it, and the word under its icon if that is shorter. */
  label: string;
  caption?: string;
  isOn?: boolean;
}

/** A button of the header. */
export function Tool({ icon, label, caption = label, isOn, ...rest }: Props): ReactNode {
  const { colours, sizes } = useTheme();
  return (
    <Target aria-label={label} $isOn={isOn} {...rest}>
      <Icon name={icon} colour={isOn ? colours.accentText : colours.text} size={sizes.cramped ? 16 : 20} />
      <IconCaption $tone={isOn ? 'accentText' : 'muted'}>{caption}</IconCaption>
    </Target>
  );
}
