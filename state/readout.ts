import { announce, isScreenReaderRunning } from '@/device/screenReader';
import { readAmount } from '@/lib/expression/amount';
import type { Edit } from '@/lib/expression/line';
import type { Notation } from '@/lib/expression/notation';
import { eventWords, isBareName } from '@/lib/readout/events';
import { valueWords } from '@/lib/readout/expressions';
import { equalsWords, type Passage } from '@/lib/readout/readBack';
import type { Phrasing } from '@/lib/readout/style';
import { hush, reading, say, type Delivery } from './speech';
import { isReadoutOn, styleOf, voice, voiceToggle, type VoiceSetting } from './voice';
import { noticeMissingVoice } from './voiceCheck';

export const SAMPLE = readAmount('1234.5');
export const sampleWords: Phrasing = (style) => valueWords(style, SAMPLE);
export const saySample = (): void => say([{ words: sampleWords }], { asked: true });

export function warmUp(): void {
  if (isReadoutOn(voice.getState())) void noticeMissingVoice();
}

/**
 * Gives a screen reader the `fact`, whatever the switches say, or else speaks what they ask for.
 * With nothing to say it stops speech, since what was being read may no longer be on the display.
 */
function report(fact: Phrasing, spoken: Passage | false, delivery?: Delivery): void {
  const style = styleOf(voice.getState());
  announce(() => fact(style), style.language.tag);
  if (spoken && !isScreenReaderRunning()) say([spoken], delivery);
  else hush();
}

/** Tells of a change beside the expression, as of a key. */
export const tell = (words: Phrasing): void => report(words, voice.getState().onKeys && { words });

/** Reads a result that was tapped. */
export const readTotal = (total: Passage, inOtherMode: boolean): void =>
  isScreenReaderRunning()
    ? say([total], { inOtherMode })
    : report(total.words, isReadoutOn(voice.getState()) && total, { asked: true, inOtherMode });

/** Reads an edit as the switches ask. `result` words the tab's value after it. */
export function readEdit(edit: Edit, notation: Notation, result: Phrasing): void {
  const { event } = edit;
  const { onKeys, onResults } = voice.getState();
  const words: Phrasing = (style) => eventWords(style, edit, notation);
  const asKey = onKeys && { words };

  switch (event.type) {
    case 'result': {
      const answer: Phrasing = onKeys ? (style) => equalsWords(style, result(style)) : result;
      return report(result, onResults ? { words: answer, endsWithResult: true } : asKey);
    }
    case 'error': {
      const fault: Phrasing = ({ language }) => language.reasons[event.fault];
      return report(fault, onResults ? { words: fault } : asKey);
    }
    case 'converted':
      return report(result, onResults && { words: result });
    case 'placed':
      // Whoever stops a reading hears where, even with keys off.
      return report(words, reading.getState().heardTo === undefined ? asKey : { words });
    default:
      return report((style) => (isBareName(style, edit, notation) ? '' : words(style)), asKey);
  }
}

export function changeVoice(change: Partial<VoiceSetting>): void {
  voice.update(change);
  const isSwitch = (change.onKeys ?? change.onResults) !== undefined;
  // The Voice button restores only what it turned off itself.
  if (isSwitch) voiceToggle.set(voiceToggle.getInitialState());
  if (!isReadoutOn(voice.getState())) hush();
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
