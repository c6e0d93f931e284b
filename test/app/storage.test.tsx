import AsyncStorage from '@react-native-async-storage/async-storage';
import Toast from 'react-native-toast-message';
import { FIRST_PALETTE } from '@/constants/tokens';
import { tokenize } from '@/lib/expression/tokens';
import { RECORDS } from '@/state/startup';
import FIXTURE from '@/test/fixtures/records-v1.json';
import USED_FORMAT_2 from '@/test/fixtures/records-v2-used.json';
import FORMAT_2 from '@/test/fixtures/records-v2.json';
import {
  launch,
  restart,
  byId,
  fireEvent,
  screen,
  setAppState,
  settle,
  stored,
  tap,
  text,
  texts,
  touchKey,
  type,
} from '@/test/support/app';
import { readRecords } from '@/test/support/stores';

const NAMES = Object.keys(RECORDS);
const saved = (name) => FIXTURE[`saysum:${name}`].data;
const withPhase = ({ evaluated, carried: _gone, ...line }) => ({
  ...line,
  cursor: tokenize(line.input).length,
  phase: evaluated ? 'evaluated' : 'selected',
});
const storeAll = (records) =>
  AsyncStorage.multiSet(Object.entries(records).map(([key, record]) => [key, JSON.stringify(record)]));

/** What a record of the fixture holds once it is migrated. */
function opened(name) {
  const data = saved(name);
  if (name === 'history')
    return [
      { ...data[0], expression: data[0].expression.replace(']', '~-31]'), drift: expect.closeTo(-30.7, 1) },
      data[1],
    ];
  if (name === 'voiceNotice') return { shownFor: ['zh'] };
  if (name === 'theme') return { ...data, startsFrom: 'light' };
  if (name === 'units') return { ...withPhase(data), pairs: {} };
  return 'input' in data ? withPhase(data) : data;
}
const each = (valueOf) => Object.fromEntries(NAMES.map((name) => [name, valueOf(name)]));
const inMemory = () => each((name) => RECORDS[name].getState());
const wrap = (data, version = 1) => JSON.stringify({ version, data });
const { getItem, setItem } = AsyncStorage;

beforeEach(() => AsyncStorage.multiSet(NAMES.map((name) => [`saysum:${name}`, wrap(saved(name))])));
const setAside = async () =>
  (
    await AsyncStorage.multiGet((await AsyncStorage.getAllKeys()).filter((key) => key.includes(':aside:')))
  ).map(([, json]) => json);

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
  expect(inMemory()).toEqual(each(opened));
  expect(setItem).not.toHaveBeenCalled();
});

const changed = (name, change) => [name, JSON.stringify(change), wrap({ ...saved(name), ...change })];

test.each([
  ...NAMES.flatMap((name) => [
    [name, 'cut short', wrap(saved(name)).slice(0, -7)],
    [name, 'null', 'null'],
    [name, 'null data', wrap(null)],
    [name, 'wrong types', wrap(Object.fromEntries(Object.keys(saved(name)).map((field) => [field, [7]])))],
    [name, 'a newer version', wrap(saved(name), 99)],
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
  await readRecords();
  expect(inMemory()).toEqual(
    each((name) => (name === damaged ? RECORDS[name].getInitialState() : opened(name))),
  );
});

test('with every record damaged, the app opens and works', async () => {
  await AsyncStorage.multiSet(NAMES.map((name) => [`saysum:${name}`, '{']));
  await launch();
  await type('6 × 7 =');
  expect(text('calculator-result')).toBe('42');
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
  expect(RECORDS.history.getState()).toEqual(opened('history'));
  await type('=');
  expect(await setAside()).toEqual([wrap([newer, ...damaged, older])]);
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

test('a failed write is tried again when the app is hidden', async () => {
  await launch();
  AsyncStorage.setItem = () => Promise.reject(new Error('disk full'));
  await type('7');
  AsyncStorage.setItem = setItem;
  await setAppState('background');
  expect((await stored('calculator')).input).toBe('7');
});

test('a rounded amount that Currency stored in format 1 leaves no dust', async () => {
  await AsyncStorage.setItem(
    'saysum:currency',
    wrap({ ...saved('currency'), input: `[0.${'3'.repeat(34)}]` }),
  );
  await launch('/currency');
  await type('× 3 − 1', 'currency');
  expect(text('currency-value-JPY')).toBe('0.0000');
});

test('of a format 1 palette, only the colours that were changed count as set', async () => {
  await AsyncStorage.setItem(
    'saysum:theme',
    wrap({ mode: 'custom', custom: { ...FIRST_PALETTE, background: '#000000' } }),
  );
  await launch();
  expect(RECORDS.theme.getState().custom).toEqual({ background: '#000000' });
  expect(byId('calculator-result')).toHaveStyle({ color: '#F0F4FF' });
});

test('a field that a record lacks takes its default, and costs no other', async () => {
  await AsyncStorage.setItem('saysum:settings', wrap({ currencyDecimals: 4 }));
  await launch();
  expect(RECORDS.settings.getState()).toEqual({ haptics: true, currencyDecimals: 4 });
});

test('after a failed read, a change keeps the stored fields that it did not touch', async () => {
  AsyncStorage.getItem = () => Promise.reject(new Error('locked'));
  await launch('/settings');
  AsyncStorage.getItem = getItem;
  await tap('setting-theme-dark');
  expect(await stored('theme')).toMatchObject({ mode: 'dark', custom: saved('theme').custom });
  expect(console.warn).toHaveBeenCalledWith('SaySum could not read theme:', new Error('locked'));
});

test.each([
  ['from a newer version', wrap(saved('history'), 99)],
  ['damaged', '{"version":1,"data":[{"id":'],
])('a history that is %s is set aside, once, before it is replaced', async (_how, json) => {
  await AsyncStorage.setItem('saysum:history', json);
  await launch();
  expect(await setAside()).toEqual([]);
  AsyncStorage.setItem = (key, value) =>
    key.includes('aside') ? Promise.reject(new Error('full')) : setItem(key, value);
  await type('=');
  expect(await AsyncStorage.getItem('saysum:history')).toBe(json);
  AsyncStorage.setItem = setItem;
  await type('1 + 1 =');
  await type('2 + 2 =');
  expect([await setAside(), (await stored('history')).length]).toEqual([[json], 3]);
});

test('the app opens within 3 s of reads that hang, and takes them in when they answer', async () => {
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  AsyncStorage.getItem = (key) => answered.then(() => getItem(key));
  await launch();
  expect(screen.queryByTestId('calculator-key-7')).toBeNull();
  await settle(2500);
  await type('1 + 1 =');
  await tap('tab-base');
  await type('10', 'base');
  await settle(3000);
  expect(text('toast')).toContain('Could not save');

  answer();
  await settle();
  expect((await stored('history')).map(({ id }) => id).slice(1)).toEqual(['b', 'a']);
  expect(RECORDS.settings.getState()).toEqual(saved('settings'));
  // The stored base is HEX, but 10 was typed in DEC.
  expect(text('base-value-10')).toBe('10');
});

test('a change made during a slow write is written after it', async () => {
  await launch();
  AsyncStorage.setItem = (key, value) =>
    new Promise((done) => setTimeout(done, 1000)).then(() => setItem(key, value));
  await type('AC 1');
  await type('2');
  await settle(3000);
  expect((await stored('calculator')).input).toBe('12');
});

test('leaving the app writes at once, with no timer left to run', async () => {
  await launch();
  touchKey(byId('calculator-key-equals'));
  await setAppState('background');
  expect((await stored('history'))[0].result).toBe('136');
});

test('a line that is read late brings its base, unless it is empty', async () => {
  await AsyncStorage.setItem(
    'saysum:currency',
    wrap({ ...saved('currency'), input: '', cursor: 0, evaluated: false }),
  );
  AsyncStorage.getItem = () => Promise.reject(new Error('locked'));
  await launch('/currency');
  AsyncStorage.getItem = getItem;
  for (const id of ['currency-flag-TWD', 'picker-option-THB', 'tab-base', 'base-select-2']) await tap(id);
  expect(await stored('currency')).toMatchObject({ primary: 'USD', secondaries: ['THB', 'JPY'] });
  expect(await stored('base')).toEqual(opened('base'));
});

test('records of format 2 open whole', async () => {
  await storeAll(FORMAT_2);
  await launch('/currency');
  const dataOf = (name) => FORMAT_2[`saysum:${name}`].data;
  expect(inMemory()).toEqual(
    each((name) => ('input' in dataOf(name) ? withPhase(dataOf(name)) : dataOf(name))),
  );
  expect(text('currency-expression')).toBe('21.4286');
});

test('what release 1.1 stored in use opens whole, a 0 with an outgrown drift too', async () => {
  await storeAll(USED_FORMAT_2);
  await launch();
  const dataOf = (name) => USED_FORMAT_2[`saysum:${name}`].data;
  expect(inMemory()).toEqual({
    ...each(dataOf),
    calculator: { input: '[0]×[1e+40]+5', cursor: 5, phase: 'selected' },
    currency: { ...withPhase(dataOf('currency')), input: dataOf('currency').input.replace('@2', '') },
    base: withPhase(dataOf('base')),
    units: withPhase(dataOf('units')),
    history: dataOf('history').map((entry) =>
      entry.result === '0'
        ? { ...entry, expression: entry.expression.replace(/~[^\]]+/g, ''), drift: undefined }
        : entry,
    ),
  });
  expect([text('calculator-result'), texts('history-entry').length]).toEqual(['5', 6]);
});

test('after a failed read, a tap keeps the stored sum, and a typed amount keeps its currency', async () => {
  AsyncStorage.getItem = () => Promise.reject(new Error('locked'));
  await launch();
  AsyncStorage.getItem = getItem;
  fireEvent(byId('calculator-edit'), 'accessibilityTap');
  await tap('tab-currency');
  await type('5', 'currency');
  expect((await stored('calculator')).input).toBe('100+[36]');
  expect(await stored('currency')).toMatchObject({ primary: 'USD', input: '5', recent: ['EUR', 'JPY'] });
});
