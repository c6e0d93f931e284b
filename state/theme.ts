import * as v from 'valibot';
import { FIRST_PALETTE } from '@/constants/tokens';
import { PALETTE_FIELDS, THEME_MODES, type PaletteField, type ThemeSetting } from '@/lib/theme/palette';
import { createRecord } from './record';

export const theme = createRecord<ThemeSetting>(
  'theme',
  v.object({
    mode: v.picklist(THEME_MODES),
    custom: v.object(v.entriesFromList(PALETTE_FIELDS, v.pipe(v.string(), v.regex(/^#[\dA-F]{6}$/i)))),
  }),
  { mode: 'light', custom: FIRST_PALETTE },
);

export function setColour(field: PaletteField, colour: string): void {
  theme.setState((setting) =>
    setting.custom[field] === colour ? setting : { custom: { ...setting.custom, [field]: colour } },
  );
}

export const resetPalette = (): void => theme.setState({ custom: FIRST_PALETTE });
