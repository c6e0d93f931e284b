import * as v from 'valibot';
import { createStore } from 'zustand';
import { speaker } from '@/device/speech/speaker';
import { addNoticeLanguages } from '@/lib/migrations';
import { LANGUAGE_CODES, LANGUAGES, type LanguageCode } from '@/lib/readout/languages';
import { createRecord } from './record';
import { voice } from './voice';
import { showMessage } from './messages';

/** The languages whose missing voice the user has been told of. */
export const voiceNotice = createRecord<{ shownFor: LanguageCode[] }>('voiceNotice', {
  schema: v.object({ shownFor: v.array(v.picklist(LANGUAGE_CODES)) }),
  defaults: { shownFor: [] },
  migrations: [addNoticeLanguages],
});

export const voiceStatus = createStore<{
  /** The chosen language, if it has no working voice. */
  missing?: LanguageCode;
  /** Whether the user has been told, since launch, that no voice works. */
  toldOfSilence?: boolean;
}>(() => ({}));

const lackText = (code: LanguageCode): string =>
  `This device has no ${LANGUAGES[code].englishName} voice that works`;

export const missingVoiceText = (code: LanguageCode): string =>
  `${lackText(code)}, so another is used. Add one in its speech settings.`;

/** Finds out whether the chosen language has a voice, which starts the engine. */
export async function checkVoice(): Promise<void> {
  const { language } = voice.getState();
  const missing = (await speaker.lacksVoice(LANGUAGES[language])) ? language : undefined;
  if (missing !== voiceStatus.getState().missing) voiceStatus.setState({ missing });
}

/** Tells the user if their language has no voice: once ever for that language. */
export async function noticeMissingVoice(): Promise<void> {
  await checkVoice();
  const { missing } = voiceStatus.getState();
  const { shownFor } = voiceNotice.getState();
  if (!missing || shownFor.includes(missing)) return;
  voiceNotice.set({ shownFor: [...shownFor, missing] });
  showMessage(missingVoiceText(missing));
}

/** Says why nothing was heard: once a launch, and whenever the user `asked` for the words. */
export function explainSilence(asked: boolean): void {
  if (voiceStatus.getState().toldOfSilence && !asked) return;
  voiceStatus.setState({ toldOfSilence: true });
  showMessage(`${lackText(voice.getState().language)}, nor any other. Check its speech settings.`);
}
