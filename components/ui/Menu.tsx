import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { Icon, type IconName } from './Icon';
import { Card } from './layout';
import { ListRow } from './ListRow';
import { Body } from './text';

export interface MenuItem {
  testID: string;
  label: string;
  icon: IconName;
  edits?: boolean;
  destroys?: boolean;
  onPress(): void;
}

/** A sheet's actions. Choosing one closes the sheet. */
export function Menu({ items, onClose }: { items: readonly MenuItem[]; onClose(): void }): ReactNode {
  const { colours } = useTheme();
  return (
    <Card>
      {items.map(({ testID, label, icon, edits, destroys, onPress }, index) => (
        <ListRow
          key={testID}
          testID={testID}
          edits={edits}
          $first={index === 0}
          onPress={() => {
            onClose();
            onPress();
          }}
        >
          <Icon name={icon} colour={destroys ? colours.danger : colours.accentText} />
          <Body $tone={destroys ? 'danger' : 'text'}>{label}</Body>
        </ListRow>
      ))}
    </Card>
  );
}
