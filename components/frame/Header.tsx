import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import { Row } from '@/components/ui/layout';
import { Label } from '@/components/ui/text';
import { TABS, type TabName } from '@/constants/tabs';
import { RADIUS, SPACE, TOUCH } from '@/constants/tokens';

const Bar = styled.View`
  background-color: ${({ theme }) => theme.colours.bar};
  border-bottom-width: 2px;
  border-color: ${({ theme }) => `${theme.colours.accent}55`};
`;

const Middle = styled(Row)`
  height: ${TOUCH - 2}px;
  justify-content: center;
`;

const Dot = styled.View`
  width: 10px;
  height: 10px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme }) => theme.colours.accent};
`;

const Unseen = styled.View`
  height: 1px;
  overflow: hidden;
`;

/** On a short screen only a screen reader finds the title. */
export function Header({ tab }: { tab: TabName }): ReactNode {
  const { top } = useSafeAreaInsets();
  const { sizes } = useTheme();
  const title = (
    <Label role="heading" $size={17} $bold>
      {TABS[tab].title}
    </Label>
  );
  if (!sizes.roomy) return <Unseen style={{ marginTop: top - 1 }}>{title}</Unseen>;
  return (
    <Bar style={{ paddingTop: top }}>
      <Middle $gap={SPACE.sm}>
        <Dot />
        {title}
      </Middle>
    </Bar>
  );
}
