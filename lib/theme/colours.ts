import { DANGER, DARK, LIGHT, NAVY, SLATE, WARNING, type Surfaces } from '@/constants/tokens';
import { paletteOf, type Palette, type ThemeSetting } from './palette';
import { BLACK, blend, inkOn, isLighter, readableOn, standsOut, wash, WHITE } from './shades';

export interface Swatch {
  fill: string;
  label: string;
  border: string;
}

export type KeyKind = 'number' | 'operator' | 'clear' | 'equals';

/** Each text colour here reads on the page, bar, card, glow and tint. */
export interface Colours extends Surfaces {
  isDark: boolean;
  border: string;
  muted: string;
  danger: string;
  warning: string;
  accent: string;
  accentText: string;
  /** The circles behind the page. */
  glow: string;
  tint: string;
  /** A control filled with the accent. */
  solid: Swatch;
  display: {
    gradient: readonly [string, string, string];
    text: string;
    /** For a preview. A custom palette's text is taken exactly, so it has no paler shade. */
    pale: string;
    control: string;
    border?: string;
    /** What the expression fades into at each side. */
    edges: Record<'left' | 'right', string>;
  };
  keys: Record<KeyKind, Swatch>;
}

function surfacesOn(page: string): Surfaces {
  const isDark = inkOn(page) === WHITE;
  const card = wash(page, WHITE, isDark ? 0.07 : 0.7);
  return { page, bar: card, card, text: readableOn((isDark ? DARK : LIGHT).text, page, card) };
}

function swatch(fill: string, label: string, edge: string = inkOn(fill)): Swatch {
  return {
    fill,
    label: readableOn(label, fill),
    border: blend(fill, edge, edge === inkOn(fill) ? 0.1 : 0.3),
  };
}

function edgesOf([first, middle, last]: Colours['display']['gradient']): Colours['display']['edges'] {
  return { left: blend(first, middle, 0.15), right: blend(last, middle, 0.15) };
}

/** The card leans away from its text, so text that reads on the background reads on the card too. */
function customDisplay({ background, displayText }: Palette): Colours['display'] {
  const away = isLighter(displayText, background) ? BLACK : WHITE;
  const lean = (opacity: number): string => wash(background, away, opacity);
  const gradient = [lean(0.7), lean(0.5), lean(0.3)] as const;
  return {
    gradient,
    text: displayText,
    pale: displayText,
    edges: edgesOf(gradient),
    control: readableOn(displayText, ...gradient),
    border: blend(background, inkOn(background), 0.15),
  };
}

function accentDisplay(accent: string): Colours['display'] {
  const pale = blend(WHITE, accent, 0.25);
  const end = readableOn(accent, pale);
  const gradient = [NAVY, blend(NAVY, end, 0.6), end] as const;
  return { gradient, edges: edgesOf(gradient), text: WHITE, pale, control: WHITE };
}

/** All the colours of one tab, given its own accent. */
export function buildColours(setting: ThemeSetting, tabAccent: string): Colours {
  const { mode } = setting;
  const palette = mode === 'custom' ? paletteOf(setting) : undefined;
  const surfaces = palette ? surfacesOn(palette.background) : mode === 'dark' ? DARK : LIGHT;
  const { page, card, text } = surfaces;
  const accent = palette?.accent ?? tabAccent;
  const glow = wash(page, accent, 0.07);
  // What is chosen must show, even if the accent is the colour of the cards.
  const marker = !palette || standsOut(accent, card) ? accent : readableOn(accent, page, card);
  const tint = wash(card, marker, 0.14);
  const asText = (colour: string): string => readableOn(colour, page, card, glow, tint);
  const solid = palette ? swatch(marker, inkOn(marker)) : swatch(readableOn(accent, WHITE), WHITE);
  const isDark = inkOn(page) === WHITE;
  const plain = (fill: string): Swatch => swatch(fill, inkOn(fill) === BLACK ? LIGHT.text : DARK.text);

  return {
    ...surfaces,
    text: asText(text),
    isDark,
    border: blend(card, text, 0.12),
    muted: asText(SLATE),
    danger: asText(DANGER),
    warning: asText(WARNING),
    accent,
    accentText: asText(accent),
    glow,
    tint,
    solid,
    display: palette ? customDisplay(palette) : accentDisplay(accent),
    keys: {
      number: plain(palette?.numberKey ?? card),
      operator: swatch(
        palette?.operatorKey ?? (isDark ? wash(card, accent, 0.38) : wash(page, accent, 0.14)),
        accent,
        accent,
      ),
      clear: swatch(palette?.numberKey ?? wash(card, DANGER, 0.1), DANGER, DANGER),
      equals: palette ? swatch(accent, inkOn(accent)) : solid,
    },
  };
}
