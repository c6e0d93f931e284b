import * as v from 'valibot';
import { FIRST_PALETTE } from '@/constants/tokens';
import { PALETTE_FIELDS, THEME_MODES, type PaletteField, type ThemeSetting } from '@/lib/theme/palette';
import { createRecord } from './record';

export const theme = createRecord<ThemeSetting>('theme', {
  schema: v.object({
    mode: v.picklist(THEME_MODES),
    custom: v.object(v.entriesFromList(PALETTE_FIELDS, v.pipe(v.string(), v.regex(/^#[\dA-F]{6}$/i)))),
  }),
  defaults: { mode: 'light', custom: FIRST_PALETTE },
});

export function setColour(field: PaletteField, colour: string): void {
  const { custom } = theme.getState();
  if (custom[field] !== colour) theme.update({ custom: { ...custom, [field]: colour } });
}

export const resetPalette = (): void => theme.update({ custom: FIRST_PALETTE });
