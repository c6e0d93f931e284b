import { TABS } from '@/constants/tabs';
import { buildColours } from '@/lib/theme/colours';
import {
  act,
  byId,
  fireEvent,
  launch,
  paste,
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
import { FIXED_SNAPSHOT, phone, rateSource } from '@/test/support/standIns';

const MINUTE = 60_000;
const OFFLINE = /^Offline – using rates from ./;

async function launchWithRates(age, rates = {}) {
  const fetchedAt = new Date(Date.now() - age).toISOString();
  await store('rates', { base: 'USD', rates: { ...FIXED_SNAPSHOT.rates, ...rates }, fetchedAt });
  await launch('/currency');
}

const rows = () => screen.getAllByTestId(/^currency-row-/).map((row) => row.props.testID.slice(-3));

async function pick(replaced, chosen) {
  await tap(`currency-flag-${replaced}`);
  await tap(`picker-option-${chosen}`);
}

test('check 5: 6×6 converts before =, and does not flicker on the way', async () => {
  await launchWithRates(MINUTE);
  await type('6 ×', 'currency');
  expect(text('currency-value-TWD')).toBe('192.00');
  await type('6', 'currency');
  expect(texts(/^currency-value-/)).toEqual(['36.00', '1,152.00', '5,400.00']);
  expect([rateSource.calls, text('currency-footer')]).toEqual([0, expect.stringMatching(/^Rates updated ./)]);
  expect(screen.getByText('Rates By Exchange Rate API')).toBeOnTheScreen();
});

test.each([MINUTE, 90 * MINUTE])('check 6: in airplane mode, rates %d ms old still convert', async (age) => {
  phone.connected = false;
  await launchWithRates(age);
  await type('2', 'currency');
  expect([text('currency-value-TWD'), text('currency-footer')]).toEqual([
    '64.00',
    expect.stringMatching(OFFLINE),
  ]);
});

test('check 7: with no rates and no network, it asks to connect, and Retry works', async () => {
  phone.connected = false;
  await launch('/currency');
  expect(screen.getByText('Connect once to download exchange rates')).toBeOnTheScreen();
  rateSource.behaviour = 'succeed';
  await tap('currency-retry');
  expect(text('currency-value-TWD')).toBe('0.00');
});

test('check 8: a chosen currency leads the picker, with its flag', async () => {
  await launchWithRates(MINUTE);
  await pick('TWD', 'JPY');
  expect(rows()).toEqual(['USD', 'JPY', 'TWD']);
  await restart('/currency');
  await tap('currency-flag-USD');
  const [first] = screen.getAllByTestId(/^picker-option-/);
  expect(first.findAll((node) => node.children[0] === '🇯🇵')).toHaveLength(1);
  expect(first).toBe(byId('picker-option-JPY'));
  fireEvent.changeText(byId('picker-search'), 'RUPEE');
  expect(texts(/^picker-option-/)).toEqual([expect.stringContaining('INR')]);
});

test('a tapped row becomes primary with its unrounded amount, and cross rates work offline', async () => {
  await launchWithRates(MINUTE, { INR: '83' });
  await pick('TWD', 'INR');
  await type('1 ÷ 7', 'currency');
  await tap('currency-value-JPY');
  expect([rows(), text('currency-expression')]).toEqual([['JPY', 'INR', 'USD'], '21.43']);
  await type('100', 'currency');
  await restart('/currency');
  expect(text('currency-value-INR')).toBe('55.33');
});

test('paste, copy, errors, tiny amounts, missing rates and four decimals', async () => {
  await launchWithRates(MINUTE);
  await paste('1,000', 'currency');
  await tap('currency-copy-TWD');
  expect(phone.clipboard).toBe('32000.00');
  await pick('JPY', 'EUR');
  await type('÷ 0', 'currency');
  expect(texts(/^currency-value-/)).toEqual(['Cannot divide by 0', 'Cannot divide by 0', 'No rate']);
  await type('AC 0.0001 =', 'currency');
  expect([text('currency-value-TWD'), await stored('history')]).toEqual(['< 0.01', undefined]);
  await tap('tab-settings');
  await tap('setting-decimals-4');
  await tap('tab-currency');
  expect(text('currency-value-TWD')).toBe('0.0032');
});

test.each(['fail', 'malformed'])('a source that can only %s keeps the saved rates', async (behaviour) => {
  rateSource.behaviour = behaviour;
  await launchWithRates(90 * MINUTE, { TWD: '30' });
  await type('1', 'currency');
  expect([text('currency-value-TWD'), text('currency-footer')]).toEqual([
    '30.00',
    expect.stringMatching(OFFLINE),
  ]);
  const { calls } = rateSource;
  await settle(30 * MINUTE);
  expect(rateSource.calls).toBe(calls);
});

test('saved rates stay usable while a fetch hangs, and no second one starts', async () => {
  rateSource.behaviour = 'hang';
  await launchWithRates(90 * MINUTE);
  await tap('currency-refresh');
  await type('1', 'currency');
  expect([text('currency-value-TWD'), rateSource.calls]).toEqual(['32.00', 1]);
});

test('rates refresh on a pull, and by age when the tab opens or the connection returns', async () => {
  rateSource.behaviour = 'succeed';
  await launchWithRates(MINUTE, { TWD: '30' });
  await type('1', 'currency');
  await act(() => byId('currency-rows').props.refreshControl.props.onRefresh());
  expect([text('currency-value-TWD'), rateSource.calls]).toEqual(['32.00', 1]);

  await tap('tab-calculator');
  await settle(61 * MINUTE);
  await tap('tab-currency');
  expect(rateSource.calls).toBe(2);

  for (const [minutes, calls] of [
    [1, 2],
    [61, 3],
  ]) {
    await act(async () => phone.onNetwork({ isConnected: false }));
    await settle(minutes * MINUTE);
    await act(async () => phone.onNetwork({ isConnected: true }));
    expect([rateSource.calls, text('currency-footer')]).toEqual([
      calls,
      expect.stringMatching(/^Rates updated/),
    ]);
  }
});

test.each([
  [30, 0, '30.00'],
  [61, 1, '32.00'],
])('a return to the app after %d minutes sends %d requests', async (minutes, calls, shown) => {
  rateSource.behaviour = 'succeed';
  await launchWithRates(0, { TWD: '30' });
  await type('1', 'currency');
  await setAppState('background');
  await settle(minutes * MINUTE);
  await setAppState('active');
  expect([rateSource.calls, text('currency-value-TWD')]).toEqual([calls, shown]);
});

test('airplane mode shows at once, and ends without a request while the rates are fresh', async () => {
  // A device that does not know is not offline.
  phone.connected = undefined;
  await launchWithRates(MINUTE);
  expect(text('currency-footer')).not.toMatch(OFFLINE);
  await act(async () => phone.onNetwork({ isConnected: false }));
  expect(text('currency-footer')).toMatch(OFFLINE);
  await act(async () => phone.onNetwork({ isConnected: true }));
  expect([text('currency-footer'), rateSource.calls]).toEqual([expect.stringMatching(/^Rates updated/), 0]);
});

test('the footer takes a warning colour once the rates are a day old', async () => {
  await launchWithRates((24 * 60 - 5) * MINUTE);
  const colour = () => [byId('currency-footer').props.style].flat(9).find((style) => style?.color).color;
  const { muted, warning } = buildColours({ mode: 'light' }, TABS.currency.accent);
  expect(colour()).toBe(muted);
  await settle(10 * MINUTE);
  expect(colour()).toBe(warning);
});
