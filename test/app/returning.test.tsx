import {
  byId,
  fireEvent,
  launch,
  paste,
  restart,
  setAppState,
  settle,
  store,
  tap,
  text,
  texts,
  type,
} from '@/test/support/app';
import { FIXED_SNAPSHOT } from '@/test/support/standIns';

const isSelected = (tab = 'calculator') => texts(`${tab}-selection`).length > 0;

test.each([
  ['12 × 4', '7 × 3', '7×3'],
  ['12 × 4', '.', '0.'],
  ['12 × 4', '7 U 5', '12×45'],
  ['12 × 4 ← ←', '+ 1', '12×4+1'],
  ['12 × 4', '⌫ 5', '12×5'],
  ['12 × 4', '← 5', '12×54'],
  ['12 × 4', '→ 5', '12×45'],
  ['12 × 4', '+ U 5', '5'],
  ['980', '⌫', ''],
  ['980', '⌫ U 1', '9,801'],
  ['2 + 3 = 12 × 4', 'H1', '5'],
  ['120 + 85 +', '7', '120+85+7'],
  ['12 + 3 × 4 ← ← ⌫', '7', '12+7×4'],
])('%s, a restart, then %s gives %j', async (before, after, expected) => {
  await launch();
  await type(before);
  await restart();
  await type(after);
  expect([text('calculator-expression'), isSelected()]).toEqual([expected, false]);
});

test('a selected sum has no cursor; a tap opens it, a paste replaces it, and a pasted × continues it', async () => {
  await store('calculator', { input: '12×4', cursor: 1 });
  await launch();
  expect([text('calculator-selection'), texts('cursor')]).toEqual(['12×4', []]);
  fireEvent(byId('calculator-edit'), 'accessibilityTap');
  await type('5');
  await restart();
  await paste('x2');
  expect(text('calculator-expression')).toBe('12×45×2');
  await restart();
  await paste('3+4');
  expect(text('calculator-expression')).toBe('3+4');
});

test.each([
  ['currency', ['tab-base', 'tab-currency'], '1500', '1,500'],
  ['currency', ['currency-flag-TWD', 'picker-option-EUR'], '1500', '1,500'],
  ['units', ['units-swap'], '100', '100'],
  ['units', ['tab-base', 'tab-units'], '100', '100'],
  ['base', ['base-select-16'], '1A', '1A'],
  ['base', ['tab-units', 'tab-base'], '1', '9801'],
])('on %s, 980 and %j, then %s gives %s', async (tab, taps, keys, expected) => {
  await launch(`/${tab}`);
  await type('980', tab);
  for (const id of taps) await tap(id);
  await type(keys, tab);
  expect(text(`${tab}-expression`)).toBe(expected);
});

test.each([
  ['currency', 'background', 0, true],
  ['currency', 'inactive', 120, false],
  ['calculator', 'background', 59, false],
  ['calculator', 'background', 60, true],
  ['calculator', 'active', 600, false],
])('on %s, after the app is %s for %d s, the line is selected: %s', async (tab, state, seconds, expected) => {
  await launch();
  await tap(`tab-${tab}`);
  await type('980', tab);
  await setAppState(state);
  await settle(seconds * 1000);
  await setAppState('active');
  expect(isSelected(tab)).toBe(expected);
});

test('a tiny amount is not carried as 0.00', async () => {
  await store('rates', FIXED_SNAPSHOT);
  await launch('/currency');
  await type('0.0001', 'currency');
  await tap('currency-value-TWD');
  expect(text('currency-selection')).toBe('0.0032');
});
