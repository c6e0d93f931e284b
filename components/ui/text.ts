import styled from 'styled-components/native';
import { FONT, MAX_FONT_SCALE } from '@/constants/tokens';
import { rowHeightAt } from '@/lib/theme/displayFit';

export type Tone = 'text' | 'muted' | 'accentText' | 'danger' | 'warning';

interface TextProps {
  $size?: number;
  $bold?: boolean;
  $tone?: Tone;
  /** For text on a ground that the tones do not cover. */
  $colour?: string;
}

/** Grows with the system's font size, so it belongs where the page scrolls. Chinese would be taller with no line height. */
export const Body = styled.Text<TextProps>`
  font-family: ${({ $bold }) => ($bold ? FONT.bold : FONT.medium)};
  font-size: ${({ $size = 15 }) => $size}px;
  line-height: ${({ $size = 15 }) => rowHeightAt($size)}px;
  color: ${({ theme, $tone = 'text', $colour }) => $colour ?? theme.colours[$tone]};
`;

/** Text that shares the screen with a keypad, and so grows only a little. */
export const Label = styled(Body).attrs({ maxFontSizeMultiplier: MAX_FONT_SCALE })``;

/** The word under an icon, in a bar with no room to spare. */
export const IconCaption = styled(Body).attrs({ $size: 11, maxFontSizeMultiplier: 1.1, numberOfLines: 1 })``;

export const Caption = styled(Label).attrs(({ $size = 12 }) => ({
  $size,
  $bold: true,
  $tone: 'muted' as const,
}))`
  letter-spacing: 1px;
  text-transform: uppercase;
`;
