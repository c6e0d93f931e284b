import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { LANGUAGES } from '@/lib/readout/languages';
import { createDeviceSpeaker } from './deviceSpeaker';

jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: jest.fn(),
}));
jest.useFakeTimers();

const isAndroid = Platform.OS === 'android';
const voices = (...tags) => tags.map((language) => ({ language, identifier: `${language}-local` }));
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const after = (ms, value) => new Promise((resolve) => setTimeout(resolve, ms, value));
const english = (text, rate = 1) => ({ parts: [() => text], language: LANGUAGES.en, rate });
const CHINESE = { parts: [({ digits }) => digits[5]], language: LANGUAGES.zh, rate: 1 };
const ENGLISH = isAndroid ? 'en' : 'en-US';

let log, speaker;

/** The options of the last utterance, and its text. */
function lastSpoken() {
  const [text, { language, voice, rate }] = Speech.speak.mock.lastCall;
  return { text, language, voice, rate };
}

async function startWith(list) {
  Speech.getAvailableVoicesAsync.mockImplementation(list);
  void speaker.troubleWith(LANGUAGES.en);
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
  speaker.speak(CHINESE);
  await wait(isAndroid ? 7100 : 700);
  expect(lastSpoken()).toEqual({ text: '五', language: isAndroid ? 'zh' : 'zh-TW', rate: 1 });
  Speech.speak.mock.lastCall[1].onDone();
  await wait(7100);
  expect(await speaker.troubleWith(LANGUAGES.zh)).toBeUndefined();
});

test.each([
  [['zh-HK', 'yue-HK'], true, { text: '5' }],
  [['zh-HK', 'en-US'], true, { text: 'five', language: ENGLISH }],
  [['zh-CN', 'cmn_TW'], false, { text: '五', language: 'zh-TW', voice: 'cmn_TW-local' }],
  [['zh-HK', 'zh-CN'], false, { text: '五', language: isAndroid ? 'zh-TW' : 'zh-CN', voice: 'zh-CN-local' }],
])('Chinese with the voices %j', async (tags, lacking, expected) => {
  await startWith(async () => voices(...tags));
  speaker.speak(CHINESE);
  await wait(10);
  expect(lastSpoken()).toEqual({ ...expected, rate: 1, voice: isAndroid ? expected.voice : undefined });
  expect(await speaker.troubleWith(LANGUAGES.zh)).toBe(lacking ? 'missing' : undefined);
});

test.each([
  [['cmn-tw-x-ctc-network', 'cmn-tw-x-ctd-local', 'zh-TW-language'], 'zh-TW-language'],
  [['cmn-tw-x-ctc-network', 'cmn-tw-x-ctd-local'], 'cmn-tw-x-ctd-local'],
])('of %j, Android alone names %s', async (names, best) => {
  await startWith(async () => names.map((identifier) => ({ language: 'zh-TW', identifier })));
  speaker.speak(CHINESE);
  await wait(10);
  expect(lastSpoken().voice).toBe(isAndroid ? best : undefined);
});

test('English keeps the user’s own voice, and their music', async () => {
  await startWith(async () => voices('en-US'));
  speaker.speak(english('one'));
  await wait(10);
  expect(lastSpoken()).toEqual({ text: 'one', language: ENGLISH, rate: 1 });
  expect(Speech.speak.mock.lastCall[1].useApplicationAudioSession).toBe(false);
});

test('the first utterance waits for a list that takes a moment', async () => {
  Speech.getAvailableVoicesAsync.mockImplementation(() => after(300, voices('en-US')));
  speaker.speak(CHINESE);
  await wait(400);
  expect(log).toEqual(['stop', 'five']);
});

test('a second error in a row rules a voice out for a minute, and the next best speaks', async () => {
  await startWith(async () => voices('en-US', 'zh-TW'));
  const onEnd = jest.fn();
  speaker.speak({ ...CHINESE, onEnd });
  const troubles = [];
  for (let errors = 0; errors < 6; errors++) {
    await wait(10);
    Speech.speak.mock.lastCall[1].onStart();
    Speech.speak.mock.lastCall[1].onError(new Error('not downloaded'));
    troubles.push(await speaker.troubleWith(LANGUAGES.zh));
  }
  expect(log.filter((item) => item !== 'stop')).toEqual(['五', '五', 'five', 'five', '5', '5']);
  expect([troubles, onEnd.mock.calls]).toEqual([
    [undefined, ...Array(4).fill('failing'), 'silent'],
    [[false]],
  ]);
  await wait(60_000);
  speaker.speak(CHINESE);
  await wait(10);
  expect(lastSpoken().text).toBe('五');
});

test('a reading goes on from the part that failed, each time that one does', async () => {
  await startWith(async () => voices('en-US', 'zh-TW'));
  speaker.speak({
    ...english(),
    parts: [1, 2, 3].map(
      (digit) =>
        ({ digits }) =>
          digits[digit],
    ),
  });
  for (const left of [3, 2]) {
    await wait(10);
    const [[, done], [, failed]] = Speech.speak.mock.calls.slice(-left);
    done.onDone();
    failed.onError('audio-busy');
  }
  await wait(10);
  expect(log.join(' ')).toBe('stop one two three stop two three stop three');
});

test.each([
  ['one', 8100, 'silent'],
  ['one '.repeat(30), 20_000, undefined],
])(
  'an engine that reports nothing has hung once its words could have been said (%#)',
  async (text, ms, trouble) => {
    await startWith(async () => voices('en-US'));
    speaker.speak(english(text));
    await wait(ms);
    expect(await speaker.troubleWith(LANGUAGES.en)).toBe(trouble);
  },
);

test('a hundred parts are all said, in order, with few in the engine at once', async () => {
  await startWith(async () => voices('en-US'));
  const parts = Array.from({ length: 100 }, (_, index) => `part ${index}`);
  const onEnd = jest.fn();
  speaker.speak({ ...english(), parts: parts.map((part) => () => part), onEnd });
  await wait(10);
  expect(Speech.speak).toHaveBeenCalledTimes(32);
  for (const [, { onDone }] of Speech.speak.mock.calls) onDone();
  expect([log.slice(1), onEnd.mock.calls.length]).toEqual([parts, 1]);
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

test('a speak or stop that throws is not the end of speech', async () => {
  await startWith(async () => []);
  Speech.speak.mockImplementationOnce(() => {
    throw new Error('engine died');
  });
  speaker.speak(english('one'));
  await wait(10);
  Speech.stop.mockRejectedValueOnce(new Error('engine died'));
  speaker.speak(english('two'));
  await wait(10);
  expect(log).toEqual(['stop', 'stop', 'one', 'two']);
});

test('a long text is split at pauses, and its words are still placed in the whole', async () => {
  await startWith(async () => []);
  const text = 'one two three, '.repeat(400);
  const [onWord, onEnd] = [jest.fn(), jest.fn()];
  speaker.speak({ ...english(text), onWord, onEnd });
  await wait(10);
  const [[first, firstOptions], [second, secondOptions]] = Speech.speak.mock.calls;
  expect([first + second, first.at(-1), first.length < 4000]).toEqual([text, ',', true]);

  firstOptions.onDone();
  secondOptions.onBoundary({ charIndex: 1 });
  speaker.stop();
  secondOptions.onBoundary({ charIndex: 5 });
  expect([onWord.mock.calls, onEnd.mock.calls]).toEqual([[[0, second.slice(1), LANGUAGES.en]], []]);
});

test('a voice that was added while the app was away is used', async () => {
  await startWith(async () => voices('en-US'));
  Speech.getAvailableVoicesAsync.mockResolvedValue(voices('en-US', 'zh-TW'));
  speaker.refreshVoices();
  speaker.speak(CHINESE);
  await wait(10);
  expect(lastSpoken().text).toBe('五');
});
