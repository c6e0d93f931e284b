import { DARK, FIRST_DARK_PALETTE, FIRST_PALETTE, LIGHT } from '@/constants/tokens';
import { inkOn, readableOn, WHITE } from './shades';

export type Palette = typeof FIRST_PALETTE;
export type PaletteField = keyof Palette;

export const PALETTE_FIELDS = Object.keys(FIRST_PALETTE) as PaletteField[];
export const THEME_MODES = ['light', 'dark', 'custom'] as const;

export interface ThemeSetting {
  mode: (typeof THEME_MODES)[number];
  /** The colours that the user has set. */
  custom: Partial<Palette>;
  /** The theme that the others come from. */
  startsFrom: 'light' | 'dark';
}

export const hasColours = ({ custom }: ThemeSetting): boolean => Object.keys(custom).length > 0;

/** All five colours of Custom. Until it is set, the display text follows the background. */
export function paletteOf({ custom, startsFrom }: ThemeSetting): Palette {
  const palette = { ...(startsFrom === 'dark' ? FIRST_DARK_PALETTE : FIRST_PALETTE), ...custom };
  const { text } = inkOn(palette.background) === WHITE ? DARK : LIGHT;
  return {
    ...palette,
    displayText: custom.displayText ?? readableOn(text, palette.background).toUpperCase(),
  };
}

/** Reads 3 or 6 hex digits, with or without `#`, as `#RRGGBB`. Null for anything else. */
export function readHexColour(text: string): string | null {
  const digits = /^#?([\dA-F]{3}|[\dA-F]{6})$/.exec(text.normalize('NFKC').trim().toUpperCase())?.[1];
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}
