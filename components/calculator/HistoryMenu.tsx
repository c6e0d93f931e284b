import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Icon } from '@/components/ui/Icon';
import { Card } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Body } from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { valuePlain, valueText } from '@/lib/expression/figure';
import { expressionText, type HistoryEntry } from '@/lib/history';
import { readAloud, reuseExpression } from '@/state/calculator';
import { copy } from '@/state/clipboard';
import { deleteCalculation } from '@/state/history';

const ACTIONS = [
  { id: 'use', label: 'Use expression', icon: 'create-outline', run: reuseExpression },
  {
    id: 'copy',
    label: 'Copy',
    icon: 'copy-outline',
    run: ({ result }: HistoryEntry) => copy(valuePlain(result)),
  },
  { id: 'speak', label: 'Read aloud', icon: 'volume-high-outline', run: readAloud },
  {
    id: 'delete',
    label: 'Delete',
    icon: 'trash-outline',
    run: ({ id }: HistoryEntry) => deleteCalculation(id),
  },
] as const;

export function HistoryMenu({ entry, onClose }: { entry: HistoryEntry; onClose(): void }): ReactNode {
  const { colours } = useTheme();
  return (
    <Sheet title={valueText(entry.result)} onClose={onClose}>
      <ScrollView contentContainerStyle={{ gap: SPACE.md }}>
        <Body $tone="muted" numberOfLines={3}>
          {expressionText(entry)}
        </Body>
        <Card>
          {ACTIONS.map(({ id, label, icon, run }, index) => (
            <ListRow
              key={id}
              testID={`history-${id}`}
              edits={id === 'use'}
              $first={index === 0}
              onPress={() => {
                onClose();
                void run(entry);
              }}
            >
              <Icon name={icon} colour={id === 'delete' ? colours.danger : colours.accentText} />
              <Body $tone={id === 'delete' ? 'danger' : 'text'}>{label}</Body>
            </ListRow>
          ))}
        </Card>
      </ScrollView>
    </Sheet>
  );
}
