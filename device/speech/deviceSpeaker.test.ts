import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { LANGUAGES } from '@/lib/readout/languages';
import { createDeviceSpeaker } from './deviceSpeaker';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(), getAvailableVoicesAsync: jest.fn() }));
jest.useFakeTimers();

const isAndroid = Platform.OS === 'android';
const voices = (...tags) => tags.map((language) => ({ language, identifier: `${language}-local` }));
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const after = (ms, value) => new Promise((resolve) => setTimeout(resolve, ms, value));
const english = (text, rate = 1) => ({ text, language: 'en-US', rate });
const CHINESE = [{ text: '五', language: 'zh-TW', rate: 1 }, { translate: ({ digits }) => digits[5] }];

let log, speaker;

/** The options of the last utterance, and its text. */
function lastSpoken() {
  const [text, { language, voice, rate }] = Speech.speak.mock.lastCall;
  return { text, language, voice, rate };
}

async function startWith(list) {
  Speech.getAvailableVoicesAsync.mockImplementation(list);
  void speaker.lacksVoice(LANGUAGES.en);
  await wait(0);
}

beforeEach(() => {
  jest.resetAllMocks();
  log = [];
  Speech.stop.mockImplementation(() => after(3).then(() => log.push('stop')));
  Speech.speak.mockImplementation((text) => log.push(text));
  speaker = createDeviceSpeaker();
});

test('50 fast keys end on the last, with a stop before every utterance', async () => {
  await startWith(async () => voices('en-US'));
  for (let key = 1; key <= 50; key++) {
    speaker.speak(english(`key ${key}`));
    await wait(key % 5);
  }
  await wait(10);
  expect(log.at(-1)).toBe('key 50');
  expect(log.filter((item, index) => item !== 'stop' && log[index - 1] !== 'stop')).toEqual([]);
  expect(Speech.getAvailableVoicesAsync).toHaveBeenCalledTimes(1);
});

test('keys pressed during a 5 s engine start yield one utterance, the newest', async () => {
  // What the engine holds when it starts. On Android, stop() does not reach that queue.
  let queue = [];
  Speech.speak.mockImplementation((text) => queue.push(text));
  Speech.stop.mockImplementation(async () => void (queue = isAndroid ? queue : []));
  await startWith(() => after(5000, voices('en-US')));
  for (const key of ['one', 'two', 'three']) {
    speaker.speak(english(key));
    await wait(1000);
  }
  await wait(2100);
  expect(queue).toEqual(['three']);
});

test('a stop cancels a request that is still waiting', async () => {
  await startWith(() => after(5000, voices('en-US')));
  speaker.speak(english('one'));
  speaker.stop();
  await wait(6000);
  expect(Speech.speak).not.toHaveBeenCalled();
});

test.each([
  ['is empty', async () => []],
  ['hangs', () => new Promise(() => {})],
  ['throws', () => Promise.reject(new Error('no engine'))],
])('a voice list that %s means unknown: the chosen language is spoken', async (_name, list) => {
  await startWith(list);
  speaker.speak(...CHINESE);
  await wait(isAndroid ? 7100 : 10);
  expect(lastSpoken()).toEqual({ text: '五', language: 'zh-TW', rate: 1 });
  await wait(7100);
  expect(await speaker.lacksVoice(LANGUAGES.zh)).toBe(false);
});

test.each([
  [['zh-HK', 'yue-HK'], true, { text: '五' }],
  [['zh-HK', 'en-US'], true, { text: 'five', language: 'en-US', voice: 'en-US-local' }],
  [['zh-CN', 'cmn_TW'], false, { text: '五', language: 'zh-TW', voice: 'cmn_TW-local' }],
  [['zh-HK', 'zh-CN'], false, { text: '五', language: isAndroid ? 'zh-TW' : 'zh-CN', voice: 'zh-CN-local' }],
])('Chinese with the voices %j', async (tags, lacking, expected) => {
  await startWith(async () => voices(...tags));
  speaker.speak(...CHINESE);
  await wait(10);
  expect(lastSpoken()).toEqual({ ...expected, rate: 1, voice: isAndroid ? expected.voice : undefined });
  expect(await speaker.lacksVoice(LANGUAGES.zh)).toBe(lacking);
});

test('a voice is named on Android alone, and one that needs no network', async () => {
  await startWith(async () => [{ language: 'en-US', identifier: 'en-us-x-network' }, ...voices('en-US')]);
  speaker.speak(english('one'));
  await wait(10);
  expect(lastSpoken().voice).toBe(isAndroid ? 'en-US-local' : undefined);
});

test.each([
  [0.5, 0.5],
  [1, 1],
  [2, 1.25],
])('speed %d is %d on iOS', async (rate, onIos) => {
  await startWith(async () => []);
  speaker.speak(english('one', rate));
  await wait(10);
  expect(lastSpoken().rate).toBe(isAndroid ? rate : onIos);
});

test('a speak or stop that throws costs that utterance at most', async () => {
  await startWith(async () => []);
  Speech.speak.mockImplementationOnce(() => {
    throw new Error('engine died');
  });
  speaker.speak(english('one'));
  await wait(10);
  Speech.stop.mockRejectedValueOnce(new Error('engine died'));
  speaker.speak(english('two'));
  await wait(10);
  expect(log).toEqual(['stop', 'two']);
});

test('a long text is split at pauses, and its words are still placed in the whole', async () => {
  await startWith(async () => []);
  const text = 'one two three, '.repeat(400);
  const [onWord, onDone] = [jest.fn(), jest.fn()];
  speaker.speak(english(text), { onWord, onDone });
  await wait(10);
  const [[first, firstOptions], [second, secondOptions]] = Speech.speak.mock.calls;
  expect([first + second, first.at(-1), first.length < 4000]).toEqual([text, ',', true]);

  firstOptions.onDone();
  secondOptions.onBoundary({ charIndex: 1 });
  speaker.stop();
  secondOptions.onBoundary({ charIndex: 5 });
  expect([onWord.mock.calls, onDone.mock.calls]).toEqual([[[text, first.length + 1, LANGUAGES.en]], []]);
});

test('a voice that was added while the app was away is used', async () => {
  await startWith(async () => voices('en-US'));
  Speech.getAvailableVoicesAsync.mockResolvedValue(voices('en-US', 'zh-TW'));
  speaker.refreshVoices();
  speaker.speak(...CHINESE);
  await wait(10);
  expect(lastSpoken().text).toBe('五');
});
