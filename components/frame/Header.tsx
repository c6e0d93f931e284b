import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import { centred, Fill, Row } from '@/components/ui/layout';
import { Label } from '@/components/ui/text';
import type { TabName } from '@/constants/tabs';
import { RADIUS, SPACE } from '@/constants/tokens';
import { emWidth } from '@/lib/theme/textWidth';

const TITLE_SIZE = 17;
const DOT = 10;

const Bar = styled.View`
  background-color: ${({ theme }) => theme.colours.bar};
`;

const Underline = styled.View`
  position: absolute;
  bottom: 0;
  width: 100%;
  height: 2px;
  background-color: ${({ theme }) => `${theme.colours.accent}55`};
`;

const Content = styled(Row)`
  ${centred}
  height: ${({ theme }) => theme.sizes.header}px;
  padding: 0 ${SPACE.xs}px 0 ${({ theme }) => theme.sizes.gutter}px;
`;

const Dot = styled.View`
  width: ${DOT}px;
  height: ${DOT}px;
  margin-right: ${SPACE.sm}px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme }) => theme.colours.accent};
`;

const UNSEEN = { width: 1, height: 1, overflow: 'hidden' } as const;

export interface HeaderProps {
  tab: TabName;
  /** Each is a `Tool`. */
  tools?: readonly ReactNode[];
}

/** Where the buttons leave no room for the title, only a screen reader finds it. */
export function Header({ tab, tools = [] }: HeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const { sizes, words } = useTheme();
  const title = words.tabs[tab];
  const room = sizes.content + sizes.gutter - SPACE.xs - tools.length * sizes.tool - DOT - SPACE.sm;
  const fits = emWidth(title) * TITLE_SIZE * sizes.fontScale < room - SPACE.xs;
  return (
    <Bar style={{ paddingTop: top }}>
      <Underline />
      <Content>
        {fits && <Dot />}
        <Label role="heading" $size={TITLE_SIZE} $bold style={!fits && UNSEEN}>
          {title}
        </Label>
        <Fill />
        {tools}
      </Content>
    </Bar>
  );
}
