import { useFocusEffect } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { Screen } from '@/components/frame/Screen';
import { centred } from '@/components/ui/layout';
import type { TabName } from '@/constants/tabs';
import type { LineEditor } from '@/state/lineEditor';
import { createKeypadInput } from './input';
import { Keypad } from './Keypad';
import type { Layout } from './layouts';

const Column = styled.View`
  ${centred}
  flex: 1;
  padding: ${({ theme: { sizes } }) => `${sizes.gap}px ${sizes.gutter}px`};
  gap: ${({ theme }) => theme.sizes.gap}px;
`;

interface Props {
  tab: TabName;
  editor: LineEditor;
  layout: Layout;
  /** What stands above the keypad. One child must take the height that is left. */
  children: ReactNode;
}

export function KeypadScreen({ tab, editor, layout, children }: Props): ReactNode {
  const input = useMemo(() => createKeypadInput(editor, layout), [editor, layout]);
  useFocusEffect(input.listen);

  return (
    <Screen tab={tab}>
      <Column>
        {children}
        <Keypad tab={tab} editor={editor} layout={layout} input={input} />
      </Column>
    </Screen>
  );
}
