import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import styled, { useTheme } from 'styled-components/native';
import { Row } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { useShieldOnClose } from '@/components/ui/TapShield';
import { Label } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { MAX_WIDTH, RADIUS, SPACE } from '@/constants/tokens';
import type { ToastOptions } from '@/device/toast';

const Bubble = styled(Row)<{ $takesTaps: boolean }>`
  max-width: ${MAX_WIDTH}px;
  margin: 0 ${SPACE.sm}px;
  border: 1px solid ${({ theme }) => theme.colours.page};
  border-radius: ${RADIUS.lg}px;
  background-color: ${({ theme }) => theme.colours.text};
  pointer-events: ${({ $takesTaps }) => ($takesTaps ? 'auto' : 'none')};
`;

const Words = styled(Label).attrs(({ theme }) => ({
  $size: theme.sizes.roomy ? 14 : 13,
  $colour: theme.colours.page,
}))`
  flex-shrink: 1;
  padding: 6px ${SPACE.lg}px;
`;

function UndoButton({ onUndo }: { onUndo(): void }): ReactNode {
  const { tools } = useTheme().sizes.display;
  useShieldOnClose();
  return (
    <Tap
      testID="toast-undo"
      hitSlop={1}
      style={{ minHeight: tools - 2, justifyContent: 'center' }}
      onPress={() => {
        Toast.hide();
        onUndo();
      }}
    >
      <Words $bold style={{ textDecorationLine: 'underline' }}>
        Undo
      </Words>
    </Tap>
  );
}

function Message({ text, onUndo, isRead }: ToastOptions & { text: string }): ReactNode {
  useAnnouncement(isRead ? '' : text);
  return (
    <Bubble
      testID="toast"
      {...(isRead ? { role: 'region', 'aria-label': 'Message' } : { role: 'alert' })}
      $takesTaps={onUndo !== undefined}
    >
      <Words>{text}</Words>
      {onUndo && <UndoButton onUndo={onUndo} />}
    </Bubble>
  );
}

const CONFIG: ToastConfig = {
  info: ({ text1, isVisible, props }) => (isVisible && text1 ? <Message text={text1} {...props} /> : null),
};

/** Toasts stay clear of the expression, the result and the keys: over the header or, with none, the tab bar. */
export function Toasts(): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const { roomy } = useTheme().sizes;
  return (
    <Toast
      type="info"
      config={CONFIG}
      position={roomy ? 'top' : 'bottom'}
      topOffset={top + SPACE.xs}
      bottomOffset={bottom + SPACE.xs}
      swipeable={false}
    />
  );
}
