import type { ReactNode } from 'react';
import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Card, divided, Fill, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Body, Caption } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/tokens';

const Heading = styled(Caption)`
  margin: 0 ${SPACE.xs}px ${SPACE.sm}px;
`;

export const Block = styled.View<{ $first?: boolean }>`
  ${divided}
  padding: ${SPACE.md}px;
  gap: ${SPACE.sm}px;
`;

const Tile = styled.View`
  padding: ${SPACE.sm}px;
  border-radius: ${RADIUS.md}px;
  background-color: ${({ theme }) => theme.colours.tint};
`;

const Track = styled.View<{ $on: boolean }>`
  width: 48px;
  padding: 3px;
  align-items: ${({ $on }) => ($on ? 'flex-end' : 'flex-start')};
  border: 2px solid ${({ theme, $on }) => ($on ? theme.colours.accentText : theme.colours.muted)};
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme, $on }) => ($on ? theme.colours.accentText : 'transparent')};
`;

const Thumb = styled.View<{ $on: boolean }>`
  width: 18px;
  height: 18px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme, $on }) => ($on ? theme.colours.card : theme.colours.muted)};
`;

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View>
      <Heading role="heading" aria-level={2}>
        {title}
      </Heading>
      <Card>{children}</Card>
    </View>
  );
}

interface Named {
  icon: IconName;
  title: string;
  detail?: string;
  first?: boolean;
}

function Name({ icon, title, detail }: Named): ReactNode {
  const { colours } = useTheme();
  return (
    <>
      <Tile>
        <Icon name={icon} colour={colours.accentText} size={18} />
      </Tile>
      <Fill>
        <Body $bold>{title}</Body>
        {detail !== undefined && (
          <Body $size={13} $tone="muted">
            {detail}
          </Body>
        )}
      </Fill>
    </>
  );
}

/** A setting with its control under its name. */
export function SettingRow({ children, ...named }: Named & { children: ReactNode }): ReactNode {
  return (
    <Block $first={named.first}>
      <Row $gap={SPACE.md}>
        <Name {...named} />
      </Row>
      {children}
    </Block>
  );
}

interface SwitchProps extends Named {
  testID: string;
  on: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the switch, which gives the thumb and the screen reader one large target. */
export function SwitchRow({ testID, on, onChange, ...named }: SwitchProps): ReactNode {
  return (
    <ListRow
      testID={testID}
      role="switch"
      aria-checked={on}
      $first={named.first}
      onPress={() => onChange(!on)}
    >
      <Name {...named} />
      <Track $on={on}>
        <Thumb $on={on} />
      </Track>
    </ListRow>
  );
}

/** A setting that acts when it is tapped. */
export function ActionRow({
  testID,
  onPress,
  ...named
}: Named & { testID: string; onPress(): void }): ReactNode {
  return (
    <ListRow testID={testID} onPress={onPress}>
      <Name {...named} />
    </ListRow>
  );
}
