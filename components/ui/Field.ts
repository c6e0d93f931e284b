import styled from 'styled-components/native';
import { FONT, MAX_FONT_SCALE, RADIUS, SPACE, TOUCH } from '@/constants/tokens';
import { cardLook } from './layout';

/** A text field for codes and names, which autocorrection would spoil. */
export const Field = styled.TextInput.attrs(({ theme }) => ({
  autoCorrect: false,
  autoComplete: 'off' as const,
  maxFontSizeMultiplier: MAX_FONT_SCALE,
  placeholderTextColor: theme.colours.muted,
  keyboardAppearance: theme.colours.isDark ? ('dark' as const) : ('light' as const),
}))`
  ${cardLook}
  border-radius: ${RADIUS.md}px;
  min-height: ${TOUCH}px;
  padding: 0 ${SPACE.md}px;
  font-family: ${FONT.medium};
  font-size: 16px;
  color: ${({ theme }) => theme.colours.text};
`;
