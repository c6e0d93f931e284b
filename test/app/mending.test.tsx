import { Dimensions, View } from 'react-native';
import { emWidth } from '@/lib/theme/textWidth';
import {
  act,
  byId,
  fireEvent,
  holdKey,
  launch,
  layOutTo,
  paste,
  screen,
  settle,
  store,
  tap,
  text,
  texts,
  type,
  undo,
} from '@/test/support/app';
import { FIXED_SNAPSHOT } from '@/test/support/standIns';

const lines = () => [text('calculator-expression'), text('calculator-result')];

test('a tap on any wrapped row puts the cursor under the finger', async () => {
  await launch();
  await paste('111+222+333+444+555+666+777');
  layOutTo('calculator-expression', 180, 72);
  const rows = ['111+222+333', '+444+555+666', '+777'];
  for (const row of rows) expect(screen.getByText(row)).toBeOnTheScreen();

  const width = emWidth(rows[1]) * 18;
  View.prototype.getBoundingClientRect = () => ({ left: 300 - width, top: 100, width, height: 72 });
  for (const [row, after, expected] of [
    [0, '22+333', '111+2,022+333+444+555+666+777'],
    [1, '4+555+666', '111+222+333+4,404+555+666+777'],
    [2, '', '111+222+333+444+555+666+7,770'],
  ]) {
    fireEvent.press(byId('calculator-edit'), {
      nativeEvent: { pageX: 302 - emWidth(after) * 18, pageY: 112 + 24 * row },
    });
    await type('0');
    expect(text('calculator-expression')).toBe(expected);
    await type('U');
  }
});

test('holding an arrow steps from number to number', async () => {
  await launch();
  await type('1250 + 89 + 40 +');
  await holdKey(byId('calculator-key-left'), 900);
  await type('0');
  expect(text('calculator-expression')).toBe('1,250+890+40+');
});

test('Undo brings back a sum that Use expression replaced', async () => {
  await launch();
  await type('12 × 3 = 129 + 85 +');
  await tap('history-more');
  await tap('history-use');
  await tap('calculator-undo');
  expect(text('calculator-expression')).toBe('129+85+');
});

test('a double tap on an entry inserts it once, and a later tap inserts it again', async () => {
  await launch();
  await type('12 × 3 = AC 100 + H1 H1');
  expect(lines()).toEqual(['100+36', '136']);
  await settle(500);
  await type('H1');
  expect(text('calculator-expression')).toBe('100+36×36');
});

test('Use expression and = on a full history moves that entry up, and loses none', async () => {
  await launch();
  for (let n = 1; n <= 8; n++) await type(`${n} + 0 =`);
  await tap(screen.getAllByTestId('history-more')[2]);
  await tap('history-use');
  await type('=');
  expect(
    texts('history-entry')
      .map((entry) => entry[0])
      .join(''),
  ).toBe('68754321');
});

test('a deleted entry comes back to its place', async () => {
  await launch();
  await type('1 + 0 = 2 + 0 = 3 + 0 =');
  await tap(screen.getAllByTestId('history-more')[1]);
  await tap('history-delete');
  await type('4 + 0 =');
  await tap('toast-undo');
  expect(
    texts('history-entry')
      .map((entry) => entry[0])
      .join(''),
  ).toBe('4321');
});

test.each([
  ['1.5 .', 'This number already has a decimal point'],
  ['÷', '“÷” needs a number before it'],
  ['( 2 ) )', 'There is no open bracket to close'],
  ['5 + =', 'Incomplete expression'],
  ['U', 'There is nothing to undo'],
  ['⌫ ←', undefined],
])('%s shows the reason %j', async (script, reason) => {
  await launch();
  await type(script);
  expect(texts('toast')[0]).toBe(reason);
});

test('undo on the converters restores the base, currencies and units too', async () => {
  await store('rates', FIXED_SNAPSHOT);
  await launch();
  for (const [tab, change, result] of [
    ['base', 'base-select-16', 'base-value-10'],
    ['currency', 'currency-value-TWD', 'currency-value-JPY'],
    ['units', 'units-category-area', 'units-result'],
  ]) {
    await tap(`tab-${tab}`);
    await type('20 + 5', tab);
    const before = text(result);
    await tap(change);
    await type('AC', tab);
    await undo(tab);
    await undo(tab);
    expect([text(`${tab}-expression`), text(result)]).toEqual(['20+5', before]);
  }
});

test('in split screen a button opens the history', async () => {
  await launch();
  await type('12 × 3 = AC 100 +');
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), height: 400 } }));
  expect(texts('history-entry')).toEqual([]);
  await tap('history-open');
  await tap('history-entry');
  expect([lines(), texts('history-entry')]).toEqual([['100+36', '136'], []]);
});
