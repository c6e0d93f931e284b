import { useIsFocused } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Themed } from '@/components/theme/Themed';
import { RADIUS } from '@/constants/tokens';
import { dropMessage } from '@/state/messages';
import { stopListening } from '@/state/speech';
import { Header, type HeaderProps } from './Header';
import { WhileInFront } from './WhileInFront';

const Page = styled.View`
  flex: 1;
  overflow: hidden;
  background-color: ${({ theme }) => theme.colours.page};
`;

const Circle = styled.View`
  position: absolute;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme }) => theme.colours.glow};
`;

const CIRCLES = [
  { width: 240, height: 240, top: -60, right: -70 },
  { width: 190, height: 190, top: 150, left: -70 },
];

/** The web keeps a tab that was left, where the keyboard could still reach its controls. */
const PUT_AWAY = Platform.select({ web: { contentVisibility: 'hidden' } as ViewStyle });

/** What was being said, and any message about the tab, goes with it. */
const tidyOnLeaving = () => (): void => {
  stopListening();
  dropMessage();
};

const Backdrop = memo(function Backdrop(header: HeaderProps): ReactNode {
  return (
    <>
      {CIRCLES.map((place) => (
        <Circle key={place.top} style={place} />
      ))}
      <Header {...header} />
      <WhileInFront run={tidyOnLeaving} />
    </>
  );
});

/** The frame of every tab: its theme, backdrop and header. */
export function Screen({ tab, tools, children }: HeaderProps & { children: ReactNode }): ReactNode {
  const { left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <Themed tab={tab}>
      <Page role="main" style={[{ paddingLeft: left, paddingRight: right }, !isFocused && PUT_AWAY]}>
        <Backdrop tab={tab} tools={tools} />
        {children}
      </Page>
    </Themed>
  );
}
