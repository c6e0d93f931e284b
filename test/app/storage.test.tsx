import AsyncStorage from '@react-native-async-storage/async-storage';
import Toast from 'react-native-toast-message';
import { RECORDS } from '@/state/startup';
import FIXTURE from '@/test/fixtures/records-v1.json';
import { launch, restart, screen, stored, tap, text, texts, type } from '@/test/support/app';

const NAMES = Object.keys(RECORDS);
const saved = (name) => FIXTURE[`saysum:${name}`].data;
const each = (valueOf) => Object.fromEntries(NAMES.map((name) => [name, valueOf(name)]));
const inMemory = () => each((name) => RECORDS[name].getState());
const wrap = (data, version = 1) => JSON.stringify({ version, data });
const { getItem, setItem } = AsyncStorage;

beforeEach(() => AsyncStorage.multiSet(NAMES.map((name) => [`saysum:${name}`, wrap(saved(name))])));
afterEach(() => Object.assign(AsyncStorage, { getItem, setItem }));

test('records of format 1 open whole, and opening writes nothing', async () => {
  setItem.mockClear();
  await launch();
  const shown = [text('calculator-result'), ...texts('history-entry')];
  for (const [tab, id] of [
    ['currency', 'currency-value-TWD'],
    ['base', 'base-value-10'],
    ['units', 'units-result'],
  ]) {
    await tap(`tab-${tab}`);
    shown.push(text(id));
  }
  await tap('tab-settings');
  expect(shown).toEqual([
    '136',
    '0.3333333333333333×−(2+4%) = −0.68',
    '12×3 = 36',
    '320.0000',
    '256',
    '2,934',
  ]);
  expect(inMemory()).toEqual(each(saved));
  expect(setItem).not.toHaveBeenCalled();
});

const changed = (name, change) => [name, JSON.stringify(change), wrap({ ...saved(name), ...change })];

test.each([
  ...NAMES.flatMap((name) => [
    [name, 'cut short', wrap(saved(name)).slice(0, -7)],
    [name, 'null', 'null'],
    [name, 'null data', wrap(null)],
    [name, 'wrong types', wrap(Object.fromEntries(Object.keys(saved(name)).map((field) => [field, [7]])))],
    [name, 'a newer version', wrap(saved(name), 2)],
  ]),
  changed('calculator', { input: '1+[x]' }),
  changed('calculator', { cursor: 99 }),
  changed('calculator', { input: '1000+', evaluated: true }),
  changed('currency', { primary: 'XXX' }),
  changed('currency', { primary: 'EUR' }),
  changed('rates', { rates: { USD: '1', TWD: '0' } }),
  changed('rates', { fetchedAt: 'yesterday' }),
  changed('base', { base: 8 }),
  changed('units', { toUnit: 'furlong' }),
  changed('units', { toUnit: 'kg' }),
  changed('theme', { custom: { ...saved('theme').custom, accent: 'url(x)' } }),
  changed('voice', { rate: 9 }),
])('%s, damaged (%s), falls back alone', async (damaged, _how, json) => {
  await AsyncStorage.setItem(`saysum:${damaged}`, json);
  await launch();
  expect(screen.getByTestId('calculator-key-7')).toBeOnTheScreen();
  expect(inMemory()).toEqual(
    each((name) => (name === damaged ? RECORDS[name].getInitialState() : saved(name))),
  );
});

test('a damaged history entry costs only itself', async () => {
  const [newer, older] = saved('history');
  const damaged = [
    null,
    { ...newer, id: 'c', result: 'NaN' },
    { ...newer, id: 'd', expression: 7 },
    { ...newer, id: 'e', result: '1e+5000' },
  ];
  await AsyncStorage.setItem('saysum:history', wrap([newer, ...damaged, older]));
  await launch();
  expect(RECORDS.history.getState()).toEqual([newer, older]);
});

test('a history that could not be read is not overwritten, and merges once it can be', async () => {
  AsyncStorage.getItem = () => Promise.reject(new Error('locked'));
  await launch();
  await type('1 + 1 =');
  expect(texts('history-entry')).toEqual(['1+1 = 2']);
  AsyncStorage.getItem = getItem;
  expect(await stored('history')).toEqual(saved('history'));
  await type('2 + 2 =');
  await restart();
  expect(RECORDS.history.getState().map(({ result }) => result)).toEqual([
    '4',
    '2',
    saved('history')[0].result,
    '36',
  ]);
});

test('failing writes show one toast, and the app carries on', async () => {
  await launch();
  const toasts = jest.spyOn(Toast, 'show');
  AsyncStorage.setItem = () => Promise.reject(new Error('disk full'));
  for (const script of ['AC 6', '× 7', '=']) await type(script);
  expect([text('calculator-result'), text('toast')]).toEqual([
    '42',
    expect.stringContaining('Could not save'),
  ]);
  expect(toasts).toHaveBeenCalledTimes(1);

  AsyncStorage.setItem = setItem;
  await type('1');
  await restart();
  expect(texts('history-entry')[0]).toBe('6×7 = 42');
});
