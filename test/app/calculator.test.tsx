import { AccessibilityInfo, Animated } from 'react-native';
import {
  byId,
  fireEvent,
  HAPTIC,
  launch,
  longPress,
  paste,
  restart,
  screen,
  settle,
  stored,
  tap,
  text,
  texts,
  type,
} from '@/test/support/app';
import { phone } from '@/test/support/standIns';

const lines = () => [text('calculator-expression'), text('calculator-result')];
const openMenu = (index = 0) => longPress(screen.getAllByTestId('history-entry')[index]);

beforeEach(() => launch());

test('check 1: a ninth calculation drops the first', async () => {
  expect(screen.getByText('Your last 8 calculations appear here.')).toBeOnTheScreen();
  for (let n = 1; n <= 9; n++) await type(`${n} + 10 =`);
  expect(texts('history-entry')).toEqual([9, 8, 7, 6, 5, 4, 3, 2].map((n) => `${n}+10 = ${n + 10}`));
});

test('check 2: a history entry goes in at the cursor', async () => {
  await type('12 × 3 = AC 100 + H1');
  expect(lines()).toEqual(['100+36', '136']);
});

test('check 3: 0.1+0.2 is 0.3', async () => {
  await type('0.1 + 0.2 =');
  expect(lines()).toEqual(['0.1+0.2=', '0.3']);
});

test('a reused result stays one piece, with all its digits, through Use expression and a restart', async () => {
  await type('1 ÷ 3 = × 3 = AC');
  await openMenu();
  await tap('history-use');
  await restart();
  expect((await stored('calculator')).input).toMatch(/^\[0\.3{34}~.*\]×3$/);
  expect(lines()).toEqual(['0.3333333333333333×3', '1']);
  await type('⌫ ⌫ ⌫');
  expect(lines()).toEqual(['', '0']);
});

test('the menu copies and deletes, and opens by a screen-reader action too', async () => {
  await type('1 + 1 = 0 − 1234.5 =');
  fireEvent(screen.getAllByTestId('history-entry')[0], 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });
  await tap('history-copy');
  expect(phone.clipboard).toBe('-1234.5');
  await openMenu();
  await tap('history-copy-sum');
  expect(phone.clipboard).toBe('0-1234.5=-1234.5');
  await openMenu();
  await tap('history-delete');
  expect(texts('history-entry')).toEqual(['1+1 = 2']);
});

test.each([
  ['120 + 85 + 1290 +', ['So far 1,495']],
  ['2 × 3 − (', ['So far 6']],
  ['120 +', []],
  ['120 + 85 ×', []],
  ['1 ÷ 0 +', []],
])('%s has no result, and the subtotal %j', async (script, subtotal) => {
  await type(script);
  expect([text('calculator-result'), texts('calculator-subtotal')]).toEqual(['', subtotal]);
});

test('Clear asks first', async () => {
  await type('1 + 1 =');
  await tap('history-clear');
  await tap(screen.getByText('Cancel'));
  expect(texts('history-entry')).toHaveLength(1);
  await tap('history-clear');
  await tap('history-clear-confirm');
  await restart();
  expect(texts('history-entry')).toEqual([]);
});

test('copy gives a toast and a light haptic', async () => {
  await type('1000 × 2');
  phone.haptics = [];
  await tap('calculator-copy');
  expect([phone.clipboard, text('toast'), phone.haptics]).toEqual(['2000', 'Copied', [HAPTIC.touch]]);
});

test('a long press offers Paste, and a refused paste loses nothing', async () => {
  phone.clipboard = 'NT$ 1,200';
  await longPress(byId('calculator-edit'));
  expect(lines()).toEqual(['', '0']);
  await tap('edit-paste');
  await paste('12 apples');
  expect(lines()).toEqual(['1,200', '1,200']);
  expect(text('toast')).toContain('“apples”');
});

test('a malformed = shakes with an error haptic, and a refused key is felt', async () => {
  const timing = jest.spyOn(Animated, 'timing');
  await type('× 5 +');
  expect(timing).not.toHaveBeenCalled();
  await type('=');
  expect(timing).toHaveBeenCalledTimes(1);
  expect(phone.haptics).toEqual([HAPTIC.refusal, HAPTIC.touch, HAPTIC.touch, 'error']);
  timing.mockRestore();
});

test('reduced motion has a still cue instead', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  await type('1 ÷ 0 =');
  expect(byId('failure-cue')).toBeOnTheScreen();
  await settle(1000);
  expect(screen.queryByTestId('failure-cue')).toBeNull();
  expect([text('calculator-result'), texts('history-entry')]).toEqual(['Cannot divide by 0', []]);
});

test('a refused key writes nothing', async () => {
  await type('× )');
  expect(await stored('calculator')).toBeUndefined();
});
