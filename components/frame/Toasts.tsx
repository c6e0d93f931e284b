import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import styled, { useTheme } from 'styled-components/native';
import { Label } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { MAX_WIDTH, RADIUS, SPACE } from '@/constants/tokens';

const Bubble = styled.View`
  max-width: ${MAX_WIDTH}px;
  margin: 0 ${SPACE.lg}px;
  padding: ${SPACE.sm}px ${SPACE.lg}px;
  border: 1px solid ${({ theme }) => theme.colours.page};
  border-radius: ${RADIUS.lg}px;
  background-color: ${({ theme }) => theme.colours.text};
  pointer-events: none;
`;

function Message({ text }: { text: string }): ReactNode {
  const { colours } = useTheme();
  useAnnouncement(text);
  return (
    <Bubble testID="toast" role="alert">
      <Label $size={14} $colour={colours.page}>
        {text}
      </Label>
    </Bubble>
  );
}

const CONFIG: ToastConfig = {
  info: ({ text1, isVisible }) => (isVisible && text1 ? <Message text={text1} /> : null),
};

/** Toasts sit at the top, clear of the keys, and let touches through. */
export function Toasts(): ReactNode {
  const { top } = useSafeAreaInsets();
  return <Toast type="info" config={CONFIG} topOffset={top + SPACE.xs} swipeable={false} />;
}
