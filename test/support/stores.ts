import AsyncStorage from '@react-native-async-storage/async-storage';
import { ENGLISH } from '@/constants/words/en';
import { createDeviceSpeaker } from '@/device/speech/deviceSpeaker';
import { speaker } from '@/device/speech/speaker';
import {
  calculator,
  calculatorEditor as editor,
  readResult,
  resultText,
  reuseResult,
} from '@/state/calculator';
import { history } from '@/state/history';
import { dropMessage } from '@/state/messages';
import { rateStatus } from '@/state/rates';
import { reading, stopListening } from '@/state/speech';
import { RECORDS } from '@/state/startup';
import { voiceStatus } from '@/state/voiceCheck';
import { keysOf } from './cases';
import { shownLine } from './editing';

export const store = (name, data) =>
  AsyncStorage.setItem(`saysum:${name}`, JSON.stringify({ version: 1, data }));

export const readRecords = () => Promise.all(Object.values(RECORDS).map((record) => record.load()));

/** Forgets all that a launch does not keep. */
export async function forgetMemory() {
  stopListening();
  dropMessage();
  const { getItem } = AsyncStorage;
  AsyncStorage.getItem = async () => null;
  await readRecords();
  AsyncStorage.getItem = getItem;
  rateStatus.setState(rateStatus.getInitialState());
  voiceStatus.setState({}, true);
  Object.assign(speaker, createDeviceSpeaker());
}

export const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

export const restartStores = () => wait(1).then(readRecords);

/** Starts the stores with no screens, which is far quicker, and with only these records. Needs fake timers. */
export async function startStores(records = {}) {
  await wait(1);
  await forgetMemory();
  await AsyncStorage.clear();
  for (const [name, data] of Object.entries(records)) await store(name, data);
  await readRecords();
}

const BUTTONS = {
  U: editor.undo,
  R: () => readResult(false),
  S: () => (reading.getState().isOn ? editor.stopReading() : editor.read(false)),
};

/** Plays a script such as `12 × 3 = AC H1` on the Calculator. */
export function play(script) {
  for (const key of keysOf(script)) {
    if (/^H\d/.test(key)) reuseResult(history.getState()[key[1] - 1]);
    else if (key in BUTTONS) BUTTONS[key]();
    else editor.press(key);
  }
}

/** The Calculator's expression and result. */
export const shown = () => [shownLine(calculator.getState()), resultText(calculator.getState(), ENGLISH)];
