import type { ComponentProps, ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { Label } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/tokens';
import type { LineEditor } from '@/state/lineEditor';
import { reading } from '@/state/speech';

export function DisplayButton(props: ComponentProps<typeof IconButton>): ReactNode {
  return <IconButton colour={useTheme().colours.display.control} {...props} />;
}

export function SpeakButton({ tab, editor }: { tab: string; editor: LineEditor }): ReactNode {
  const isReading = useStore(reading, ({ isOn }) => isOn);
  return (
    <DisplayButton
      testID={`${tab}-speak`}
      icon={isReading ? 'stop-circle' : 'volume-high-outline'}
      label={isReading ? 'Stop reading' : 'Read aloud'}
      onPress={() => (isReading ? editor.stopReading() : editor.read(false))}
      longPress={isReading ? undefined : { label: 'Read in the other mode', run: () => editor.read(true) }}
    />
  );
}

const PillTarget = styled(Tap)`
  height: ${({ theme }) => theme.sizes.control}px;
  flex-shrink: 1;
  justify-content: center;
  border-radius: ${RADIUS.md}px;
`;

const Outline = styled.View<{ $filled?: boolean }>`
  height: 32px;
  padding: 0 6px 0 ${SPACE.sm}px;
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  gap: ${SPACE.xs}px;
  border: 1px solid ${({ theme }) => `${theme.colours.display.control}66`};
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme, $filled }) => ($filled ? theme.colours.display.control : 'transparent')};
`;

interface PillProps extends TapProps {
  text: string;
  icon?: ComponentProps<typeof Icon>['name'];
  filled?: boolean;
}

/** A pill on the display. With its default icon, it opens a picker. */
export function DisplayPill({ text, icon = 'chevron-down', filled, ...rest }: PillProps): ReactNode {
  const { control, gradient } = useTheme().colours.display;
  const colour = filled ? gradient[0] : control;
  return (
    <PillTarget {...rest}>
      <Outline $filled={filled}>
        <Label $size={13} $bold $colour={colour} numberOfLines={1} style={{ flexShrink: 1 }}>
          {text}
        </Label>
        <Icon name={icon} colour={colour} size={14} />
      </Outline>
    </PillTarget>
  );
}
