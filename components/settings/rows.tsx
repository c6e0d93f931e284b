import type { ReactNode } from 'react';
import { Platform, Switch, View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Card, divided, Fill, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Body, Caption } from '@/components/ui/text';
import { RADIUS, SLATE, SPACE } from '@/constants/tokens';
import { WHITE } from '@/lib/theme/shades';
import { giveHaptic } from '@/state/settings';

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

/** There the row alone takes the focus and the click. */
const ON_THE_WEB = Platform.select({
  web: { disabled: true, activeThumbColor: WHITE, style: { height: 24, pointerEvents: 'none' } } as const,
});

/** The whole row is the switch, which gives the thumb and the screen reader one large target. */
export function SwitchRow({ testID, on, onChange, ...named }: SwitchProps): ReactNode {
  const { colours } = useTheme();
  function flip(): void {
    onChange(!on);
    giveHaptic('touch');
  }
  return (
    <ListRow
      testID={testID}
      role="switch"
      aria-checked={on}
      $first={named.first}
      onPress={() => onChange(!on)}
    >
      <Name {...named} />
      <Switch
        aria-hidden
        accessibilityElementsHidden
        importantForAccessibility="no-hide-descendants"
        style={{ alignSelf: 'center' }}
        value={on}
        onValueChange={flip}
        trackColor={{ true: colours.solid.fill, false: SLATE }}
        ios_backgroundColor={SLATE}
        thumbColor={WHITE}
        {...ON_THE_WEB}
      />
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
