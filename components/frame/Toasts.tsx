import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import styled, { useTheme } from 'styled-components/native';
import { centred, Row } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { Body } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { RADIUS, SPACE, TOUCH } from '@/constants/tokens';
import { hideToast, type ToastOptions } from '@/device/toast';
import { fitParagraph } from '@/lib/theme/textWidth';

const PADDING = 10;

/** The header's room, clear of Read and Voice. */
const Place = styled(Row)`
  ${centred}
  min-height: ${({ theme }) => theme.sizes.header}px;
  padding: 0 ${({ theme }) => 2 * theme.sizes.tool + SPACE.xs}px 0 ${SPACE.xs}px;
  pointer-events: box-none;
`;

const Bubble = styled.View`
  flex-shrink: 1;
  flex-direction: row;
  min-height: ${({ theme }) => theme.sizes.header - SPACE.xs}px;
  border-radius: ${RADIUS.md}px;
  background-color: ${({ theme }) => theme.colours.text};
`;

const Part = styled(Tap).attrs({ single: true, hitSlop: 2 })`
  min-width: ${TOUCH}px;
  padding: 0 ${PADDING}px;
  justify-content: center;
`;

function Message({ text, onUndo, isRead }: ToastOptions & { text: string }): ReactNode {
  const { colours, sizes, words } = useTheme();
  useAnnouncement(isRead ? '' : text);
  const width = sizes.content + 2 * (sizes.gutter - sizes.tool - SPACE.xs - PADDING);
  const { size, lineHeight } = fitParagraph(text, width, sizes.header, Math.floor(14 * sizes.fontScale));
  const type = { $size: size, $colour: colours.page, allowFontScaling: false };
  return (
    <Place>
      <Bubble
        testID="toast"
        {...(isRead
          ? { role: 'region', 'aria-label': words.frame.message }
          : { role: 'alert', 'aria-label': '' })}
      >
        <Part accessibilityHint={words.frame.closesMessage} style={{ flexShrink: 1 }} onPress={hideToast}>
          <Body {...type} style={{ lineHeight }}>
            {text}
          </Body>
        </Part>
        {onUndo && (
          <Part testID="toast-undo" onPress={onUndo}>
            <Body {...type} $bold style={{ textDecorationLine: 'underline' }}>
              {words.tools.undo}
            </Body>
          </Part>
        )}
      </Bubble>
    </Place>
  );
}

const CONFIG: ToastConfig = {
  info: ({ text1, isVisible, props }) => (isVisible && text1 ? <Message text={text1} {...props} /> : null),
};

/** Messages lie over the header, and so never over the expression, the result, a key or a tab. */
export function Toasts(): ReactNode {
  return <Toast type="info" config={CONFIG} topOffset={useSafeAreaInsets().top} swipeable={false} />;
}
