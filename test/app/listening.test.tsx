import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import {
  act,
  byId,
  fireEvent,
  holdKey,
  launch,
  launchWithVoice,
  longPress,
  restart,
  screen,
  setAppState,
  settle,
  store,
  stored,
  tap,
  text,
  texts,
  type,
} from '@/test/support/app';
import { engine, FIXED_SNAPSHOT } from '@/test/support/standIns';

/** All that the engine has yet to say. */
const queued = () => engine.queue.map((utterance) => utterance.text).join('');

function hear() {
  let words;
  act(() => void (words = engine.finish()));
  return words;
}

test('with readout off, a reading highlights each number, and its button starts a check', async () => {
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
  expect([queued(), texts('spoken-number')]).toEqual(['one thousand two hundred fifty', ['1,250']]);
  await type('⌫');
  expect([text('calculator-expression'), texts('spoken-number')]).toEqual(['125+2×(15%)', []]);
});

test('an arrow stops a reading as the finger lands, and leaving the tab or the app ends the check', async () => {
  await launch();
  await type('1 + 2 + 3 S');
  await settle(1000);
  hear();
  await settle(600);
  await holdKey(byId('calculator-key-right'), 400);
  await setAppState('inactive');
  expect([texts('spoken-number'), queued()]).toEqual([['1'], 'one']);
  await setAppState('background');
  expect([texts('spoken-number'), queued()]).toEqual([[], '']);
  await type('S S');
  await tap('tab-base');
  await type('7', 'base');
  expect(queued()).toBe('');
});

test('a reading that the system cuts short leaves no highlight', async () => {
  await launch();
  await type('1 + 2 S');
  await act(engine.stop);
  expect(texts('spoken-number')).toEqual([]);
});

test('while keys are spoken, a held arrow steps on only when each amount has been said', async () => {
  await launchWithVoice({});
  await type('1 + 2 + 1234 + 5 + 6');
  engine.paced = true;
  await holdKey(byId('calculator-key-left'), 4500);
  expect(engine.heard).toEqual(['plus five', 'plus one thousand two hundred thirty-four']);
});

test('a tap on a converter’s value reads it, and a disabled key says why not', async () => {
  await launchWithVoice({ onResults: false }, '/base');
  await type('5 A', 'base');
  expect([queued(), text('toast')]).toEqual([
    'not allowed, not a digit in this base',
    '“A” is not a digit in DEC',
  ]);
  await tap('base-value-2');
  expect(queued()).toBe('binary, one zero one');
  await tap('tab-units');
  await type('30.48 +', 'units');
  await longPress(byId('units-result'));
  expect(queued()).toBe('so far one zero zero feet');
  await tap('units-copy');
  expect(queued()).toBe('copied');
});

test('Currency names a missing rate, and says when its rates are old', async () => {
  await store('rates', { ...FIXED_SNAPSHOT, rates: { TWD: '32' } });
  await launch('/currency');
  await tap('currency-speak');
  expect(queued()).toBe('zero US dollars, zero New Taiwan dollars, no rate for Japanese yen, old rates');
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

test('a change of base or unit says the new result or, with keys alone, what was chosen', async () => {
  await launchWithVoice({ onKeys: false }, '/base');
  await tap('base-select-16');
  await type('FF + 1', 'base');
  await tap('base-select-10');
  expect(queued()).toBe('two hundred fifty-six');
  await tap('tab-currency');
  await type('6 × 6 =', 'currency');
  expect(queued()).toBe('thirty-six US dollars, no rate for New Taiwan dollars, no rate for Japanese yen');

  await store('voice', { onKeys: true });
  await restart('/units');
  await tap('units-speak');
  expect(queued()).toBe('zero feet');
  for (const [taps, words] of [
    [['units-swap'], 'feet'],
    [['units-category-area'], 'area'],
    [['tab-base', 'base-select-2'], 'binary'],
  ]) {
    for (const id of taps) await tap(id);
    expect(queued()).toBe(words);
  }
  await type('1', 'base');
  expect(queued()).toBe('all clear, one');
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
    expect(text('toast')).toContain('No voice is working');
    await settle(20_000);
    await type('3');
    expect(texts('toast')).toEqual([]);
    await type('S');
    expect([texts('spoken-number'), text('toast')]).toEqual([
      [],
      expect.stringContaining('No voice is working'),
    ]);
  });
});

describe('a voice that the device has', () => {
  const failTimes = (count) => (engine.failsIn = () => count-- > 0);

  test('is tried again after one error, with no notice', async () => {
    await launchWithVoice({});
    failTimes(1);
    await type('1');
    expect(hear()).toBe('one');
    await type('2');
    expect([queued(), texts('toast')]).toEqual(['two', []]);
  });

  test('gives way after two, uses up no notice, and is tried again on return to the app', async () => {
    await launchWithVoice({});
    failTimes(2);
    await type('1');
    await type('2');
    expect([queued(), text('toast'), await stored('voiceNotice')]).toEqual([
      '二',
      expect.stringContaining('English voice is not working'),
      undefined,
    ]);
    await setAppState('background');
    await setAppState('active');
    await type('3');
    expect(queued()).toBe('three');
  });

  test.each([
    ['fails, as all others do', Infinity],
    ['hangs', 0],
  ])('and that %s gives one true message, and Stop goes back to Read', async (_how, failures) => {
    await launch();
    const toasts = jest.spyOn(Toast, 'show').mockClear();
    failTimes(failures);
    await type('1 + 2 S');
    await settle(8500);
    expect(toasts.mock.calls.map(([{ text1 }]) => text1)).toEqual([
      expect.stringContaining('No voice is working'),
    ]);
    expect(byId('calculator-speak')).toHaveAccessibleName('Read aloud');
    await tap('tab-settings');
    expect(text('setting-voice-missing')).toContain('No voice is working');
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
      .map((words) => [
        words,
        { queue: false, priority: /^(二|負二十四)$/.test(words) ? 'high' : undefined },
      ]),
  );
  const [focused, event] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect([focused.props.testID, event]).toEqual(['history-entry', 'focus']);
  await type('7 + 8');
  fireEvent(byId('calculator-key-left'), 'accessibilityAction');
  expect(announce.mock.lastCall[0]).toBe('七');
});
