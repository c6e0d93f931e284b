import { AccessibilityInfo } from 'react-native';
import {
  act,
  byId,
  fireEvent,
  holdKey,
  launch,
  launchWithVoice,
  longPress,
  paste,
  restart,
  screen,
  setAppState,
  settle,
  store,
  tap,
  text,
  texts,
  type,
} from '@/test/support/app';
import { mendByEar, SLIPPED } from '@/test/support/byEar';
import { readCases } from '@/test/support/cases';
import { engine } from '@/test/support/standIns';

/** All that the engine has yet to say. */
const queued = () => engine.queue.map((utterance) => utterance.text).join('');

function hear() {
  let words;
  act(() => void (words = engine.finish()));
  return words;
}

describe.each(['en', 'zh'])('in %s', (language) => {
  test.each(readCases('speech'))('%s: %s', async (mode, script, english, chinese) => {
    await launchWithVoice({ language, mode });
    await type(script);
    expect(queued()).toBe(language === 'en' ? english : chinese);
  });

  test('a wrong amount among 25 is found, mended and totalled by ear', async () => {
    await launchWithVoice({ language });
    await paste(SLIPPED);
    expect(await mendByEar({ tap, type, hear })).toBe('3519.61');
  });
});

test('with readout off, a reading highlights each number, and its button or an arrow stops it', async () => {
  await launch();
  await type('1250 + 2 ( 15 % ) = S');
  const marked = [];
  while (engine.queue.length > 0) marked.push([...texts('spoken-number'), hear()]);
  expect(marked).toEqual([
    ['1,250', 'one thousand two hundred fifty, '],
    ['2', 'plus two '],
    ['15', 'times open parenthesis fifteen percent '],
    ['close parenthesis '],
    ['equals one thousand two hundred fifty point three'],
  ]);
  expect(byId('calculator-speak')).toHaveAccessibleName('Read aloud');

  await type('S');
  expect(byId('calculator-speak')).toHaveAccessibleName('Stop reading');
  await type('S');
  expect([queued(), texts('spoken-number')]).toEqual(['', []]);

  await type('S');
  hear();
  await type('→');
  expect(queued()).toBe('one thousand two hundred fifty');
  await type('0');
  expect([text('calculator-expression'), queued()]).toEqual(['12,500+2×(15%)', '']);
});

test('a reading that the system cuts short leaves no highlight', async () => {
  await launch();
  await type('1 + 2 S');
  await act(engine.stop);
  expect(texts('spoken-number')).toEqual([]);
});

test('while keys are spoken, a held arrow steps once a second', async () => {
  await launchWithVoice({});
  await type('1 + 2 + 3 + 4 + 5 + 6');
  engine.said = [];
  await holdKey(byId('calculator-key-left'), 2400);
  expect(engine.said.map((utterance) => utterance.text)).toEqual(['plus five', 'plus four']);
});

test('a tap on the result needs a switch on, and a long press spells it', async () => {
  await launch();
  await type('120 + 3 R');
  expect(queued()).toBe('');
  await tap('calculator-readout-toggle');
  expect(queued()).toBe('voice on');
  await longPress(byId('calculator-result-speak'));
  expect(queued()).toBe('one two three');
});

test('the Voice button turns both kinds on after Settings turned them off', async () => {
  await launch('/settings');
  for (const kind of ['keys', 'results', 'results', 'keys']) await tap(`setting-voice-${kind}`);
  await tap('tab-calculator');
  await tap('calculator-readout-toggle');
  await type('2 + 3 =');
  expect(queued()).toBe('equals five');
});

test('a change of base or unit says the new result or, with results off, stops the old', async () => {
  await launchWithVoice({ onKeys: false }, '/base');
  await tap('base-select-16');
  await type('FF + 1', 'base');
  await tap('base-select-10');
  expect(queued()).toBe('two hundred fifty-six');
  await tap('tab-currency');
  await type('6 × 6 =', 'currency');
  expect(queued()).toBe('thirty-six US dollars, no rate');

  await store('voice', { onKeys: true });
  await restart('/units');
  await tap('units-speak');
  expect(queued()).toBe('zero feet');
  await tap('units-swap');
  expect(queued()).toBe('');
});

test('deleting and clearing history are heard', async () => {
  await launchWithVoice({});
  await type('1 + 1 = 2 + 2 =');
  for (const [first, second, words] of [
    ['history-more', 'history-delete', 'entry deleted'],
    ['history-clear', 'history-clear-confirm', 'history cleared'],
  ]) {
    await tap(screen.getAllByTestId(first)[0]);
    await tap(second);
    expect(queued()).toBe(words);
  }
});

describe('a missing voice', () => {
  test('gives way to the other language from the first tap of a launch, and Settings says so', async () => {
    engine.voices = ['en-US'];
    await launch('/settings');
    expect(texts('setting-voice-missing')).toEqual([]);
    await tap('setting-language-zh');
    expect(text('setting-voice-missing')).toContain('no Chinese voice');
    await restart();
    await type('7 S');
    expect([queued(), text('toast')]).toEqual([
      'seven equals seven',
      expect.stringContaining('no Chinese voice'),
    ]);
  });

  test('is found once the user has gone and added it', async () => {
    engine.voices = ['en-US'];
    await launchWithVoice({ language: 'zh' }, '/settings');
    expect(texts('setting-voice-missing')).toHaveLength(1);
    engine.voices = ['en-US', 'zh-TW'];
    await setAppState('active');
    expect(texts('setting-voice-missing')).toEqual([]);
  });

  test('gives way to numerals when both are missing, with a notice for each language', async () => {
    engine.voices = ['de-DE'];
    await launchWithVoice({ language: 'zh', onKeys: false });
    await type('1200 + 34.5 =');
    expect([engine.said, text('toast')]).toEqual([
      [{ text: '1234 point 5', rate: 1 }],
      expect.stringContaining('no Chinese voice'),
    ]);
    await tap('tab-settings');
    await tap('setting-language-en');
    expect(text('toast')).toContain('no English voice');
  });

  test('is explained at every launch when no voice works, and leaves no highlight', async () => {
    engine.failsIn = () => true;
    await launchWithVoice({});
    await type('1');
    await restart();
    await type('2');
    expect(text('toast')).toContain('nor any other');
    await settle(20_000);
    await type('3');
    expect(texts('toast')).toEqual([]);
    await type('S');
    expect([texts('spoken-number'), text('toast')]).toEqual([[], expect.stringContaining('nor any other')]);
  });
});

test('a screen reader gets each fact once, in the readout’s language, and focus moves on from a deleted entry', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  await launchWithVoice({ onKeys: false, onResults: false, language: 'zh' });
  expect(['7', 'plus', 'backspace'].map((key) => byId(`calculator-key-${key}`).props['aria-label'])).toEqual([
    '七',
    '加',
    '刪除',
  ]);
  await type('1 + 1 = AC × 25 ± ⌫ U ← → + 1 =');
  await tap(screen.getAllByTestId('history-more')[0]);
  await tap('history-delete');
  expect(announce.mock.lastCall[0]).toBe('負二十四');
  await settle(1000);
  expect(announce.mock.calls).toEqual(
    '二|無效，前面要有數字|負|刪除五|復原，負二十五|五|五|加，剛才是負二十五|負二十四|已刪除這筆紀錄'
      .split('|')
      .map((words) => [words, { queue: false }]),
  );
  const [focused, event] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect([focused.props.testID, event]).toEqual(['history-entry', 'focus']);
  await type('7 + 8');
  fireEvent(byId('calculator-key-left'), 'accessibilityAction');
  expect(announce.mock.lastCall[0]).toBe('七');
});
