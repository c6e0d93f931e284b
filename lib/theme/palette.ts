import { FIRST_PALETTE } from '@/constants/tokens';

export type Palette = typeof FIRST_PALETTE;
export type PaletteField = keyof Palette;

export const PALETTE_FIELDS = Object.keys(FIRST_PALETTE) as PaletteField[];
export const THEME_MODES = ['light', 'dark', 'custom'] as const;

export interface ThemeSetting {
  mode: (typeof THEME_MODES)[number];
  custom: Palette;
}

/** Reads 3 or 6 hex digits, with or without `#`, as `#RRGGBB`. Null for anything else. */
export function readHexColour(text: string): string | null {
  const digits = /^#?([\dA-F]{3}|[\dA-F]{6})$/.exec(text.normalize('NFKC').trim().toUpperCase())?.[1];
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}
