import { AccessibilityInfo, Platform } from 'react-native';
import {
  act,
  byId,
  ENGLISH,
  fireEvent,
  setAppState,
  launch,
  launchWithVoice,
  longPress,
  paste,
  restart,
  screen,
  settle,
  store,
  stored,
  tap,
  text,
  type,
} from '@/test/support/app';
import { engine } from '@/test/support/standIns';

const heard = () => engine.said.splice(0).map((utterance) => utterance.text);

test('check 12: character mode says "one two three", once', async () => {
  await launch('/settings');
  await tap('setting-mode-char');
  await tap('setting-voice-results');
  await tap('tab-calculator');
  await type('120 + 3 =');
  expect(engine.said).toEqual([{ text: 'one two three', language: ENGLISH, rate: 1 }]);
});

test.each([
  [
    'en',
    'four|five|times, after forty-five|two|equals ninety|all clear|one|two|eight|delete eight|zero|plus, after one hundred twenty|ninety|equals two hundred ten|one hundred twenty, |plus ninety |equals two hundred ten',
  ],
  [
    'zh',
    '四|五|乘以，剛才是四十五|二|等於九十|歸零|一|二|八|刪除八|零|加，剛才是一百二十|九十|等於兩百一十|一百二十，|加九十|等於兩百一十',
  ],
])('a shopping sum with a slip and a reused entry can be followed in %s', async (language, transcript) => {
  await launchWithVoice({ language });
  await type('45 × 2 = AC 128 ⌫ 0 + H1 =');
  await tap('calculator-speak');
  expect(engine.said[0].language).toBe(language === 'en' ? ENGLISH : 'zh-TW');
  expect(heard()).toEqual(transcript.split('|'));
});

test.each([
  [
    {},
    [
      'not allowed, needs a number first',
      'one',
      'divided by',
      'zero',
      'cannot divide by zero',
      'delete zero',
      'incomplete expression',
      'four',
      'equals zero point two five',
      'equals zero point two five',
    ],
  ],
  [
    { onKeys: false },
    ['cannot divide by zero', 'incomplete expression', 'zero point two five', 'zero point two five'],
  ],
  [
    { onResults: false },
    [
      'not allowed, needs a number first',
      'one',
      'divided by',
      'zero',
      'cannot divide by zero',
      'delete zero',
      'incomplete expression',
      'four',
      'equals',
      'equals',
    ],
  ],
  [{ onKeys: false, onResults: false }, []],
])('the switches %j decide what is said', async (switches, expected) => {
  await launchWithVoice(switches);
  await type('× 1 ÷ 0 = ⌫ = 4 = =');
  expect(heard()).toEqual(expected);
});

test('a paste says what went in', async () => {
  await launchWithVoice({});
  await paste('$1,200 x 5%');
  expect(heard()).toEqual(['one thousand two hundred times five percent']);
});

test('the Read button and Read aloud work with readout off', async () => {
  await launch();
  await type('12 × 3 =');
  await longPress(byId('calculator-speak'));
  await longPress(byId('history-entry'));
  await tap('history-speak');
  expect(heard()).toEqual(
    'one two |times three |equals three six|twelve |times three |equals thirty-six'.split('|'),
  );
});

test('the finger that starts a reading by a long press does not stop it as it lifts', async () => {
  await launch();
  await type('12 + 3');
  const event = { persist() {}, nativeEvent: { touches: [] }, currentTarget: { measure() {} } };
  act(() => void byId('calculator-speak').props.onResponderGrant(event));
  await settle(700);
  act(() => void byId('calculator-speak').props.onResponderRelease(event));
  await settle();
  expect(engine.queue.map((utterance) => utterance.text).join('')).toBe(
    'one two, plus three equals one five',
  );
});

test('the toggle turns both kinds on at first, and later restores what was on', async () => {
  await launch();
  await tap('calculator-readout-toggle');
  expect(await stored('voice')).toMatchObject({ onKeys: true, onResults: true });
  await tap('tab-settings');
  await tap('setting-voice-keys');
  await tap('tab-calculator');
  await tap('calculator-readout-toggle');
  await restart();
  expect(byId('calculator-readout-toggle')).not.toBeChecked();
  await tap('calculator-readout-toggle');
  expect(await stored('voice')).toMatchObject({ onKeys: false, onResults: true });
});

test('the highlight follows the digits, and ends with the speech or the next key', async () => {
  await launchWithVoice({ mode: 'char', onKeys: false });
  await type('120 + 3 =');
  const reach = (charIndex) => act(() => engine.queue[0].onBoundary({ charIndex }));
  reach(4);
  expect([text('spoken-digit'), text('calculator-result')]).toEqual(['2', '123']);
  act(() => void engine.finish());
  expect(screen.queryByTestId('spoken-digit')).toBeNull();
  await type('=');
  reach(8);
  await type('9');
  expect(screen.queryByTestId('spoken-digit')).toBeNull();
});

test('a change of mode, language or speed plays the sample, and persists', async () => {
  await launchWithVoice({}, '/settings');
  const rate = Platform.OS === 'ios' ? 1.05 : 1.2;
  await tap('setting-language-zh');
  await tap('setting-mode-char');
  fireEvent(
    screen.getByTestId('setting-rate-track', { includeHiddenElements: true }),
    'valueChange',
    1.100000023841858,
  );
  fireEvent(byId('setting-rate'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await settle();
  expect(engine.said.at(-1)).toEqual({ text: '一，二 三 四 點 五', language: 'zh-TW', rate });
  expect(heard()[0]).toBe('一千兩百三十四點五');
  await restart('/settings');
  await tap('setting-voice-sample');
  expect(engine.said).toEqual([{ text: '一，二 三 四 點 五', language: 'zh-TW', rate }]);
  expect(text('setting-voice-sample')).toContain('一，二 三 四 點 五');
  expect(screen.queryByText(/silent switch/) !== null).toBe(Platform.OS === 'ios');
});

test('the notice of a missing voice shows once across restarts', async () => {
  engine.voices = ['en-US'];
  await launchWithVoice({ language: 'zh' });
  expect(text('toast')).toContain('no Chinese voice');
  await restart();
  await type('1');
  expect(screen.queryByTestId('toast')).toBeNull();
});

test('leaving the tab or the app stops speech, and a system prompt does not', async () => {
  await launchWithVoice({});
  await type('1');
  await tap('tab-units');
  expect(engine.queue).toHaveLength(0);
  await type('1', 'units');
  await setAppState('inactive');
  expect(engine.queue).toHaveLength(1);
  await setAppState('background');
  expect(engine.queue).toHaveLength(0);
});

test.each([true, false])(
  'a screen reader announces results in the app’s place (readout on: %s)',
  async (on) => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
    const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
    await launchWithVoice({ onKeys: on, onResults: on });
    await settle();
    await type('× 6 × 7 =');
    await tap('calculator-copy');
    await tap('tab-base');
    await type('1 ÷ 0', 'base');
    expect(announce.mock.calls.map(([words]) => words)).toEqual([
      'not allowed, needs a number first',
      'forty-two',
      'copied',
      'Cannot divide by 0',
    ]);
    expect(engine.said).toEqual([]);
  },
);

test('the converters speak their keys and their results', async () => {
  await store('rates', {
    base: 'USD',
    rates: { TWD: '32', JPY: '150' },
    fetchedAt: new Date().toISOString(),
  });
  await launchWithVoice({}, '/currency');
  await type('2 =', 'currency');
  await tap('tab-base');
  await tap('base-select-16');
  await type('A', 'base');
  await tap('base-speak');
  await tap('tab-units');
  await tap('units-swap');
  await type('1', 'units');
  await tap('units-speak');
  expect(heard()).toEqual([
    'two',
    'equals two US dollars, sixty-four New Taiwan dollars, three hundred Japanese yen',
    'hexadecimal, zero',
    'A',
    'hexadecimal, A',
    'zero metres',
    'one',
    'zero point three zero four eight metres',
  ]);
});
