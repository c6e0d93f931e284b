import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { Modal, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import { RADIUS, SCRIM, SPACE } from '@/constants/tokens';
import { holdAnnouncements } from '@/device/screenReader';
import { IconButton } from './IconButton';
import { centred, Row } from './layout';
import { noteTap, TapShield, useShieldOnClose } from './TapShield';
import { Label } from './text';
import { useEarlyEscape } from './useEarlyEscape';

const Stage = styled.KeyboardAvoidingView`
  flex: 1;
  justify-content: flex-end;
`;

const Panel = styled.View<{ $tall?: boolean }>`
  ${centred}
  z-index: 1;
  ${({ $tall }) => ($tall ? 'height: 80%' : 'max-height: 90%')};
  padding: ${SPACE.sm}px ${SPACE.lg}px 0;
  gap: ${SPACE.sm}px;
  border-top-left-radius: ${RADIUS.xl}px;
  border-top-right-radius: ${RADIUS.xl}px;
  background-color: ${({ theme }) => theme.colours.page};
`;

const Title = styled(Label)`
  flex: 1;
`;

const Scrim = styled.Pressable`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  background-color: ${SCRIM};
`;

interface Props {
  title: string;
  /** Keeps one height, for a list that a search shortens. */
  tall?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** Touches bubble through React's tree, to the handlers of the keypad under the sheet. */
const keepInside = (event: GestureResponderEvent): void => event.stopPropagation();

/** A bottom sheet, open for as long as it is mounted. Never put one inside another: iOS can freeze as they close. */
export function Sheet({ title, tall, onClose, children }: Props): ReactNode {
  const { words } = useTheme();
  const { bottom } = useSafeAreaInsets();
  // The finger that opened the sheet by a long press can lift off the scrim, which is no tap on it.
  const scrimPressed = useRef(false);
  // A browser's Back button can change the tab under an open sheet.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) onClose();
  }, [isFocused, onClose]);
  useShieldOnClose();
  useEffect(() => holdAnnouncements(), []);
  useEarlyEscape(onClose);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      aria-label={title}
      onRequestClose={onClose}
    >
      <Stage behavior="padding" onTouchStart={keepInside}>
        <Panel $tall={tall} style={{ paddingBottom: bottom + SPACE.lg }} onAccessibilityEscape={onClose}>
          <Row>
            <Title role="heading" aria-level={2} $size={17} $bold numberOfLines={2}>
              {title}
            </Title>
            <IconButton testID="sheet-close" icon="close" label={words.frame.close} onPress={onClose} />
          </Row>
          {children}
        </Panel>
        <Scrim
          aria-hidden
          tabIndex={-1}
          onPressIn={() => (scrimPressed.current = true)}
          onPress={(event) => {
            noteTap(event);
            if (scrimPressed.current) onClose();
          }}
        />
        <TapShield key={title} slidesUp />
      </Stage>
    </Modal>
  );
}
