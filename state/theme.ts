import * as v from 'valibot';
import { keepSetColours } from '@/lib/migrations';
import {
  hasColours,
  PALETTE_FIELDS,
  THEME_MODES,
  type PaletteField,
  type ThemeSetting,
} from '@/lib/theme/palette';
import { createRecord } from './record';
import { showMessage } from './messages';
import { currentWords } from './words';

export const theme = createRecord<ThemeSetting>('theme', {
  schema: v.object({
    mode: v.picklist(THEME_MODES),
    custom: v.record(v.picklist(PALETTE_FIELDS), v.pipe(v.string(), v.regex(/^#[\dA-F]{6}$/i))),
    startsFrom: v.picklist(['light', 'dark']),
  }),
  defaults: { mode: 'light', custom: {}, startsFrom: 'light' },
  migrations: [keepSetColours],
});

export function chooseTheme(mode: ThemeSetting['mode']): void {
  const before = theme.getState();
  const startsFrom = before.mode === 'custom' || hasColours(before) ? before.startsFrom : before.mode;
  theme.update({ mode, startsFrom });
}

export function setColour(field: PaletteField, colour: string): void {
  const { custom } = theme.getState();
  if (custom[field] !== colour) theme.update({ custom: { ...custom, [field]: colour } });
}

export function resetPalette(): void {
  const before = theme.getState();
  // A second tap must not take the way back from the first.
  if (!hasColours(before)) return;
  theme.update({ custom: {} });
  showMessage(currentWords().theme.wasReset, {
    onUndo: () => theme.update({ custom: before.custom, startsFrom: before.startsFrom }),
  });
}
