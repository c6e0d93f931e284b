import { useMemo, type ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { editActions } from '@/components/display/EditMenu';
import { Screen } from '@/components/frame/Screen';
import { Tool } from '@/components/frame/Tool';
import { WhileInFront } from '@/components/frame/WhileInFront';
import { PageScroll } from '@/components/ui/Scroll';
import { centred } from '@/components/ui/layout';
import type { KeypadTab } from '@/constants/tabs';
import type { LineEditor } from '@/state/lineEditor';
import { createKeypadInput } from './input';
import { Keypad } from './Keypad';
import type { Layout } from './layouts';
import { ReadTool, VoiceTool } from './VoiceTools';

const Column = styled.View`
  ${centred}
  flex: 1;
  justify-content: space-between;
  padding: ${({ theme: { sizes } }) => `${sizes.gap}px ${sizes.gutter}px`};
  gap: ${({ theme }) => theme.sizes.gap}px;
`;

/** Scrolls the blocks above a keypad together. Its bar runs in the gutter. */
export function BlockScroll(props: ScrollViewProps): ReactNode {
  const { gap, gutter } = useTheme().sizes;
  return (
    <PageScroll
      style={{ marginRight: -gutter }}
      contentContainerStyle={{ flexGrow: 1, gap, paddingRight: gutter }}
      {...props}
    />
  );
}

interface Props {
  tab: KeypadTab;
  editor: LineEditor;
  layout: Layout;
  /** What stands above the keypad. One child must take the height that is left. */
  children: ReactNode;
  /** Whether they scroll together when the window is too short for them. */
  mayScroll?: boolean;
  /** The tab's own buttons in the header. */
  tools?: readonly ReactNode[];
}

export function KeypadScreen({ tab, editor, layout, children, mayScroll, tools = [] }: Props): ReactNode {
  const { sizes, words } = useTheme();
  const { paste, undo } = editActions(tab, editor, words);
  const input = useMemo(() => createKeypadInput(editor, layout), [editor, layout]);

  return (
    <Screen
      tab={tab}
      tools={[
        ...tools,
        <Tool key="paste" single {...paste} />,
        <Tool key="undo" {...undo} />,
        <ReadTool key="read" tab={tab} editor={editor} />,
        <VoiceTool key="voice" tab={tab} />,
      ]}
    >
      <WhileInFront run={input.listen} />
      <WhileInFront run={editor.visit} />
      <Column>
        {mayScroll && sizes.cramped ? <BlockScroll>{children}</BlockScroll> : children}
        <Keypad tab={tab} editor={editor} layout={layout} input={input} />
      </Column>
    </Screen>
  );
}
