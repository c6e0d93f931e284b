import * as v from 'valibot';
import { deviceLanguage } from '@/device/locale';
import { LANGUAGE_CODES, LANGUAGES } from '@/lib/readout/languages';
import { MODES, type SpeechStyle } from '@/lib/readout/style';
import { createRecord } from './record';

export const RATE = { least: 0.5, most: 2, step: 0.1 } as const;

const switches = { onKeys: v.boolean(), onResults: v.boolean() };

const voiceSchema = v.object({
  ...switches,
  mode: v.picklist(MODES),
  language: v.picklist(LANGUAGE_CODES),
  rate: v.pipe(v.number(), v.minValue(RATE.least), v.maxValue(RATE.most)),
});

export type VoiceSetting = v.InferOutput<typeof voiceSchema>;

export const isReadoutOn = ({ onKeys, onResults }: Pick<VoiceSetting, 'onKeys' | 'onResults'>): boolean =>
  onKeys || onResults;

export const styleOf = ({ language, mode }: VoiceSetting, inOtherMode = false): SpeechStyle => ({
  language: LANGUAGES[language],
  mode: !inOtherMode ? mode : mode === 'char' ? 'fluent' : 'char',
});

export const voice = createRecord<VoiceSetting>('voice', {
  schema: voiceSchema,
  defaults: {
    onKeys: false,
    onResults: false,
    mode: 'fluent',
    language: LANGUAGE_CODES.find((code) => code === deviceLanguage()) ?? 'en',
    rate: 1,
  },
});

/** What the Voice button turns back on. */
export const voiceToggle = createRecord('voiceToggle', {
  schema: v.pipe(
    v.object(switches),
    v.check((remembered) => isReadoutOn(remembered)),
  ),
  defaults: { onKeys: true, onResults: true },
});
