import { announce, isScreenReaderRunning } from '@/device/screenReader';
import { readAmount } from '@/lib/expression/amount';
import { isChecking } from '@/lib/expression/check';
import type { Edit } from '@/lib/expression/line';
import type { Notation } from '@/lib/expression/notation';
import { eventWords, isBareName } from '@/lib/readout/events';
import { valueWords } from '@/lib/readout/expressions';
import { equalsWords, type Passage } from '@/lib/readout/readBack';
import type { Phrasing } from '@/lib/readout/style';
import { check, hush, say, stopListening, type Delivery } from './speech';
import { isReadoutOn, styleOf, voice, voiceToggle, type VoiceSetting } from './voice';
import { noticeTrouble } from './voiceCheck';

export const SAMPLE = readAmount('1234.5');
export const sampleWords: Phrasing = (style) => valueWords(style, SAMPLE);
export const saySample = (): void => say([{ words: sampleWords }], { asked: true });

export function warmUp(): void {
  if (isReadoutOn(voice.getState())) void noticeTrouble();
}

/** Whoever checks a sum has asked to listen, so both count as on. */
const switches = (): Pick<VoiceSetting, 'onKeys' | 'onResults'> =>
  isChecking(check.getState()) ? { onKeys: true, onResults: true } : voice.getState();

export const areKeysHeard = (): boolean => switches().onKeys || isScreenReaderRunning();

/** Gives a screen reader the `fact`, whatever the switches say, or else speaks what they ask for. */
function report(
  fact: Phrasing,
  spoken: Passage | false,
  delivery: Delivery & { isUrgent?: boolean } = {},
): void {
  const style = styleOf(voice.getState(), delivery.inOtherMode);
  announce(() => fact(style), style.language.tag, delivery.isUrgent);
  if (spoken && !isScreenReaderRunning()) say([spoken], delivery);
}

/** Tells of something beside an edit, as of a key. */
export const tell = (words: Phrasing): void => report(words, switches().onKeys && { words });

/** Reads a value that was tapped. */
export const readValue = (value: Passage, inOtherMode: boolean): void =>
  report(value.words, isReadoutOn(switches()) && value, { asked: true, isUrgent: true, inOtherMode });

/** Reads an edit as the switches ask. `result` words the tab's value after it. */
export function readEdit(edit: Edit, notation: Notation, result: Phrasing): void {
  const { onKeys, onResults } = switches();
  const words: Phrasing = (style) => eventWords(style, edit, notation);
  const asKey = onKeys && { words };
  const urgently = { isUrgent: true };
  // What was being read may no longer be on the display.
  if (!onKeys) hush();

  switch (edit.event.type) {
    case 'result': {
      const answer: Phrasing = onKeys ? (style) => equalsWords(style, result(style)) : result;
      return report(result, onResults ? { words: answer, endsWithResult: true } : asKey, urgently);
    }
    case 'error':
      return report(words, (onKeys || onResults) && { words }, urgently);
    case 'converted':
      return report(result, onResults ? { words: result } : asKey, urgently);
    default:
      return report((style) => (isBareName(style, edit, notation) ? '' : words(style)), asKey);
  }
}

export function changeVoice(change: Partial<VoiceSetting>): void {
  voice.update(change);
  const isSwitch = (change.onKeys ?? change.onResults) !== undefined;
  // The Voice button restores only what it turned off itself.
  if (isSwitch) voiceToggle.set(voiceToggle.getInitialState());
  if (!isReadoutOn(voice.getState())) stopListening();
  else if (isSwitch) warmUp();
  else saySample();
}

/** Turns readout off, or back on. */
export function toggleReadout(): void {
  const { onKeys, onResults } = voice.getState();
  if (onKeys || onResults) {
    changeVoice({ onKeys: false, onResults: false });
    voiceToggle.set({ onKeys, onResults });
  } else {
    changeVoice(voiceToggle.getState());
    say([{ words: ({ language }) => language.words.voiceOn }], { asked: true });
  }
}
