import type { ComponentProps, ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { Card } from './layout';
import { Scroll } from './Scroll';

/** Rows that scroll within a card. The card's border takes no height from them. */
export function CardRows(props: ComponentProps<typeof Scroll>): ReactNode {
  return (
    <Scroll style={{ flex: 1, marginVertical: -1 }} contentContainerStyle={{ flexGrow: 1 }} {...props} />
  );
}

/** A converter's rows. They scroll in the height that is left, unless the whole converter does. */
export function ListCard(props: ComponentProps<typeof Scroll>): ReactNode {
  if (useTheme().sizes.cramped) return <Card>{props.children}</Card>;
  return (
    <Card style={{ flex: 1 }}>
      <CardRows {...props} />
    </Card>
  );
}
