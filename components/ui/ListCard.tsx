import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { FadingScroll } from './FadingScroll';
import { Card } from './layout';

const FILL = { flex: 1 };

/** A converter's rows. They scroll in the height that is left, unless the whole converter does. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  if (useTheme().sizes.cramped) return <Card>{children}</Card>;
  return (
    <Card style={FILL}>
      <FadingScroll style={FILL} contentContainerStyle={{ flexGrow: 1 }}>
        {children}
      </FadingScroll>
    </Card>
  );
}
