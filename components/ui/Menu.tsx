import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { PageScroll } from './FadingScroll';
import { Icon, type IconName } from './Icon';
import { Card } from './layout';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Body } from './text';

export interface MenuItem {
  testID: string;
  label: string;
  icon: IconName;
  edits?: boolean;
  destroys?: boolean;
  run(): void;
}

interface Props {
  title: string;
  /** Shown whole above the items, and scrolled if it is long. */
  detail?: string;
  items: readonly MenuItem[];
  onClose(): void;
}

/** A sheet of actions. Choosing one closes it. */
export function Menu({ title, detail, items, onClose }: Props): ReactNode {
  const { colours } = useTheme();
  return (
    <Sheet title={title} onClose={onClose}>
      {detail !== undefined && (
        <PageScroll tabIndex={0}>
          <Body testID="menu-detail" $tone="muted">
            {detail}
          </Body>
        </PageScroll>
      )}
      <Card>
        {items.map(({ testID, label, icon, edits, destroys, run }, index) => (
          <ListRow
            key={testID}
            testID={testID}
            edits={edits}
            $first={index === 0}
            onPress={() => {
              onClose();
              run();
            }}
          >
            <Icon name={icon} colour={destroys ? colours.danger : colours.accentText} />
            <Body $tone={destroys ? 'danger' : 'text'}>{label}</Body>
          </ListRow>
        ))}
      </Card>
    </Sheet>
  );
}
