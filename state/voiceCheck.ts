import * as v from 'valibot';
import { createStore } from 'zustand';
import type { Words } from '@/constants/words/en';
import { speaker } from '@/device/speech/speaker';
import type { Trouble } from '@/device/speech/types';
import { addNoticeLanguages } from '@/lib/migrations';
import { LANGUAGE_CODES, LANGUAGES, type LanguageCode } from '@/lib/readout/languages';
import { createRecord } from './record';
import { voice } from './voice';
import { showMessage } from './messages';
import { currentWords } from './words';

/** The languages whose missing voice the user has been told of. */
export const voiceNotice = createRecord<{ shownFor: LanguageCode[] }>('voiceNotice', {
  schema: v.object({ shownFor: v.array(v.picklist(LANGUAGE_CODES)) }),
  defaults: { shownFor: [] },
  migrations: [addNoticeLanguages],
});

export const voiceStatus = createStore<{
  /** What is wrong with the voice of the language that was last checked. */
  trouble?: Trouble;
  language?: LanguageCode;
  /** The passing trouble that the user was last told of, since launch. */
  toldOf?: Trouble;
}>(() => ({}));

export const troubleText = (trouble: Trouble, code: LanguageCode, words: Words): string =>
  words.voice[trouble](LANGUAGES[code].names[words.code]);

/** Finds out whether the chosen language has a voice, which starts the engine. */
export async function checkVoice(): Promise<void> {
  const { language } = voice.getState();
  const trouble = await speaker.troubleWith(LANGUAGES[language]);
  if (trouble ?? voiceStatus.getState().trouble) voiceStatus.setState({ trouble, language });
}

/**
 * Tells of a missing voice once ever for its language, and of other trouble once a launch. Silence is
 * also explained whenever the user `asked` for the words.
 */
export async function noticeTrouble(asked = false): Promise<void> {
  await checkVoice();
  const { trouble, language, toldOf } = voiceStatus.getState();
  if (!trouble || !language) return;
  if (trouble === 'missing') {
    const { shownFor } = voiceNotice.getState();
    if (shownFor.includes(language)) return;
    voiceNotice.set({ shownFor: [...shownFor, language] });
  } else {
    if (trouble === toldOf && !(asked && trouble === 'silent')) return;
    voiceStatus.setState({ toldOf: trouble });
  }
  showMessage(troubleText(trouble, language, currentWords()));
}
