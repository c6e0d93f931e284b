import { createStore } from 'zustand';
import { announce, isScreenReaderRunning } from '@/device/screenReader';
import { speaker } from '@/device/speech/speaker';
import { showToast } from '@/device/toast';
import { readAmount } from '@/lib/expression/amount';
import type { Edit } from '@/lib/expression/line';
import type { Notation } from '@/lib/expression/notation';
import { equalsWords, eventWords } from '@/lib/readout/events';
import { valueWords } from '@/lib/readout/expressions';
import { spokenDigit } from '@/lib/readout/highlight';
import { LANGUAGES } from '@/lib/readout/languages';
import type { Mode, Phrasing, SpeechStyle } from '@/lib/readout/style';
import { isReadoutOn, voice, voiceNotice, voiceToggle, type VoiceSetting } from './voice';

export const SAMPLE = readAmount('1234.5');
export const samplePhrasing: Phrasing = (style) => valueWords(style, SAMPLE);

/** The digit of the result that is being spoken, counted from its last. */
export const highlight = createStore<number | null>(() => null);

export const styleOf = ({ language, mode }: VoiceSetting): SpeechStyle => ({
  language: LANGUAGES[language],
  mode,
});

/** Starts the engine, and tells the user, once ever, if their language has no voice. */
async function checkVoice(): Promise<void> {
  const language = LANGUAGES[voice.getState().language];
  if (!(await speaker.lacksVoice(language)) || voiceNotice.getState().shown) return;
  voiceNotice.set({ shown: true });
  showToast(
    `This device has no ${language.englishName} voice, so the default voice is used. Add one in its speech settings.`,
  );
}

export function warmUp(): void {
  if (isReadoutOn(voice.getState())) void checkVoice();
}

interface Delivery {
  /** In place of the chosen mode. */
  mode?: Mode;
  /** Whether the words end with the result on the display. */
  highlights?: boolean;
}

/** Speaks now, whatever the switches say. A running screen reader speaks in the app's place. */
export function say(phrasing: Phrasing, { mode = voice.getState().mode, highlights }: Delivery = {}): void {
  const style = { ...styleOf(voice.getState()), mode };
  const text = phrasing(style);
  if (!text) return;
  if (isScreenReaderRunning()) return announce(text, style.language.tag);

  highlight.setState(null);
  void checkVoice();
  speaker.speak({
    language: style.language,
    rate: voice.getState().rate,
    parts: (language) => [phrasing({ language, mode })],
    onWord: (_part, rest, language) => {
      if (highlights && mode === 'char') highlight.setState(spokenDigit(rest, 0, language));
    },
    onEnd: () => highlight.setState(null),
    onFailure() {
      highlight.setState(null);
      void checkVoice();
    },
  });
}

export function hush(): void {
  highlight.setState(null);
  speaker.stop();
}

/** Reads an edit as the switches ask. `result` words the value that a successful `=` gave. */
export function readEdit(edit: Edit, notation: Notation, result: Phrasing): void {
  const { event } = edit;
  const setting = voice.getState();
  const { onKeys, onResults } = setting;
  const outcome: Phrasing | undefined =
    event.type === 'error'
      ? ({ language }) => language.reasons[event.fault]
      : event.type === 'result'
        ? result
        : undefined;

  if (outcome) announce(outcome(styleOf(setting)), LANGUAGES[setting.language].tag);
  if (isScreenReaderRunning()) {
    // It has just named the key, so a refusal with no toast would sound accepted.
    if (event.type === 'refused' && event.reason === 'nothingToDelete')
      say((style) => eventWords(style, edit, notation));
    return;
  }

  if (outcome && onResults) {
    const isResult = event.type === 'result';
    say(onKeys && isResult ? (style) => equalsWords(style, outcome(style)) : outcome, {
      highlights: isResult,
    });
  } else if (onKeys) {
    say((style) => eventWords(style, edit, notation));
  } else {
    // What was being read may no longer be on the display.
    hush();
  }
}

export function changeVoice(change: Partial<VoiceSetting>): void {
  const before = voice.getState();
  voice.update(change);
  const isOn = isReadoutOn(voice.getState());

  if (isReadoutOn(before) && !isOn) {
    voiceToggle.set({ onKeys: before.onKeys, onResults: before.onResults });
    hush();
  }
  if (isOn && (change.mode ?? change.language ?? change.rate) !== undefined) say(samplePhrasing);
  else warmUp();
}

/** Turns readout off, or back on as it was. */
export function toggleReadout(): void {
  changeVoice(isReadoutOn(voice.getState()) ? { onKeys: false, onResults: false } : voiceToggle.getState());
}
