import { useMemo, type ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { Screen } from '@/components/frame/Screen';
import { WhileInFront } from '@/components/frame/WhileInFront';
import { PageScroll } from '@/components/ui/FadingScroll';
import { centred } from '@/components/ui/layout';
import type { TabName } from '@/constants/tabs';
import type { LineEditor } from '@/state/lineEditor';
import { createKeypadInput } from './input';
import { Keypad } from './Keypad';
import type { Layout } from './layouts';

const Column = styled.View`
  ${centred}
  flex: 1;
  justify-content: space-between;
  padding: ${({ theme: { sizes } }) => `${sizes.gap}px ${sizes.gutter}px`};
  gap: ${({ theme }) => theme.sizes.gap}px;
`;

interface Props {
  tab: TabName;
  editor: LineEditor;
  layout: Layout;
  /** What stands above the keypad. One child must take the height that is left. */
  children: ReactNode;
  /** Whether they scroll together when the window is too short for them. */
  mayScroll?: boolean;
}

export function KeypadScreen({ tab, editor, layout, children, mayScroll }: Props): ReactNode {
  const { cramped, gap } = useTheme().sizes;
  const input = useMemo(() => createKeypadInput(editor, layout), [editor, layout]);

  return (
    <Screen tab={tab}>
      <WhileInFront run={input.listen} />
      <WhileInFront run={editor.visit} />
      <Column>
        {mayScroll && cramped ? (
          <PageScroll contentContainerStyle={{ gap }}>{children}</PageScroll>
        ) : (
          children
        )}
        <Keypad tab={tab} editor={editor} layout={layout} input={input} />
      </Column>
    </Screen>
  );
}
