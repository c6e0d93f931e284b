import { Dimensions, Modal, View } from 'react-native';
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
  layOutTo('calculator-expression', 196, 72);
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

test('a thumb on the blank of the display reopens nothing', async () => {
  await launch();
  await type('3 × 45 + 2 × 80 =');
  View.prototype.getBoundingClientRect = () => ({ left: 200, top: 100, width: 160, height: 30 });
  fireEvent.press(byId('calculator-edit'), { nativeEvent: { pageX: 170, pageY: 115 } });
  await type('2 × 60 =');
  expect(text('calculator-result')).toBe('120');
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

test('a double tap on an entry inserts it once, though another slides under the finger, and a later tap inserts it again', async () => {
  await launch();
  await type('12 × 3 = 1 + 1 = AC 100 + H2 H1');
  expect(lines()).toEqual(['100+36', '136']);
  await settle(500);
  await type('H2');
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

  // iOS can freeze when one sheet lies in another, or follows it at once.
  for (const opener of ['history-more', 'history-clear']) {
    await settle(500);
    await tap('history-open');
    const sheet = screen.UNSAFE_getByType(Modal).instance;
    await tap(opener);
    expect([screen.UNSAFE_getByType(Modal).instance === sheet, texts('history-entry')]).toEqual([true, []]);
    await tap('sheet-close');
  }
});
