import {
  act,
  byId,
  fireEvent,
  launch,
  longPress,
  paste,
  restart,
  screen,
  settle,
  store,
  tap,
  text,
  texts,
  type,
  undo,
} from '@/test/support/app';
import { engine, FIXED_SNAPSHOT, locale, phone, rateSource } from '@/test/support/standIns';

describe('Currency', () => {
  const primary = () => screen.getAllByTestId(/^currency-row-/)[0].props.testID.slice(-3);
  const line = () => `${primary()} ${text('currency-expression')}`;

  beforeEach(async () => {
    await store('rates', { ...FIXED_SNAPSHOT, rates: { ...FIXED_SNAPSHOT.rates, EUR: '0.92' } });
    await launch('/currency');
  });

  test.each([
    ['500', 'TWD 500'],
    ['( 5', 'TWD (5'],
    ['⌫', 'TWD '],
    ['× 2', 'TWD 1,152×2'],
  ])('after a restart and a tap on a carried amount, %s gives %s', async (keys, expected) => {
    await type('36', 'currency');
    await tap('currency-value-TWD');
    await restart('/currency');
    fireEvent(byId('currency-edit'), 'accessibilityTap');
    await type(keys, 'currency');
    expect(line()).toBe(expected);
  });

  test('a half cent survives the way to another currency and back', async () => {
    await paste('€1.09 / 2', 'currency');
    await tap('currency-value-TWD');
    expect(line()).toBe('TWD 18.96');
    await tap('currency-value-EUR');
    expect([line(), text('currency-value-EUR')]).toEqual(['EUR 0.55', '0.55']);
  });

  test('an amount is not carried into a currency that has no rate', async () => {
    await type('36', 'currency');
    await tap('currency-flag-JPY');
    await tap('picker-option-THB');
    await tap('currency-value-THB');
    expect([line(), text('toast')]).toEqual(['USD 36', expect.stringContaining('no rate')]);
  });

  test.each([
    ['', 'NT$1,200', 'TWD 1,200', 'Pasted 1,200 TWD'],
    ['19.99', '$25', 'USD 25', 'Pasted 25 USD'],
    ['', 'Price (GBP): 7', 'GBP 7', 'Pasted 7 GBP'],
    ['', '日幣500元', 'JPY 500', 'Pasted 500 JPY'],
    ['', '¥1,980', 'JPY 1,980', 'Pasted 1,980 JPY'],
    ['5 +', 'US $2', 'USD 5+2', 'Pasted 2 USD'],
    ['', '€2 x 3', 'EUR 2×3', 'Pasted a sum in EUR'],
    ['', '€2\n€4\n€7', 'EUR 2+4+7', 'Pasted 3 amounts in EUR'],
    ['5', 'x 3', 'USD 5×3', undefined],
    ['', '50 kr', 'USD ', '“kr” could be one of several currencies'],
    ['', 'Price in ₺: 100', 'USD ', '“₺” is not a currency that this app has'],
    ['', 'AED: 100', 'USD ', '“AED” is not a currency that this app has'],
    ['', '25 kg', 'USD ', '“kg” is a unit, not a currency. Paste it on the Units tab'],
    ['', '£1.2m', 'USD ', 'Write the number out'],
    ['5 +', '€2', 'USD 5+', '“€” into a sum in USD. Press AC'],
    ['5', '+ €2', 'USD 5', '“€” into a sum in USD'],
  ])('after %j, pasting %j gives %s', async (keys, copied, expected, message) => {
    await type(keys, 'currency');
    await paste(copied, 'currency');
    expect([line(), texts('toast')[0]]).toEqual([expected, message && expect.stringContaining(message)]);
  });

  test('a pasted currency is heard, and one undo takes it back', async () => {
    await store('voice', { onKeys: true });
    await restart('/currency');
    await type('7', 'currency');
    await paste('€20', 'currency');
    expect(engine.said.at(-1).text).toBe('twenty euros');
    await undo('currency');
    expect([line(), engine.said.at(-1).text]).toEqual(['USD 7', 'undo, seven US dollars']);
  });

  test('after NT$, a bare $ is seen and heard to be the Taiwan dollar', async () => {
    await tap('currency-readout-toggle');
    await paste('NT$1,280', 'currency');
    await paste('$25', 'currency');
    expect([text('toast'), engine.said.at(-1).text]).toEqual([
      'Pasted 25 TWD',
      'twenty-five New Taiwan dollars',
    ]);
  });

  test('a carried amount shows its digits once it is in a sum, and the menu copies its own card', async () => {
    await type('1', 'currency');
    await tap('currency-value-JPY');
    await type('1199', 'currency');
    await tap('currency-value-TWD');
    expect(line()).toBe('TWD 255.79');
    await type('× 100', 'currency');
    await longPress(byId('currency-edit'));
    await tap('edit-copy');
    expect([line(), phone.clipboard]).toEqual(['TWD 255.7866666666667×100', '25578.67']);
  });

  test('a refresh that fails says why, and one that nobody asked for does not', async () => {
    expect([rateSource.calls > 0, texts('toast')]).toEqual([true, []]);
    await tap('currency-refresh');
    expect(text('toast')).toContain('the service did not answer');
    await act(async () => phone.onNetwork({ isConnected: false }));
    await tap('currency-refresh');
    expect(text('toast')).toContain('no connection');

    rateSource.behaviour = () => new Promise((_resolve, reject) => setTimeout(reject, 1000));
    await tap('currency-refresh');
    await tap('tab-base');
    await settle(1000);
    expect(texts('toast')).toEqual([]);
  });

  test('a primary with no rate is named as the cause', async () => {
    await paste('฿5', 'currency');
    await tap('currency-value-TWD');
    expect([...texts(/^currency-value-/), text('toast')]).toEqual([
      '5.00',
      'No rate for THB',
      'No rate for THB',
      'There is no rate for THB',
    ]);
  });

  test('a bare 150.000 is not taken for 150 dong', async () => {
    await paste('₫5', 'currency');
    await paste('150.000', 'currency');
    expect([line(), text('toast')]).toEqual(['VND 5', expect.stringContaining('ambiguous')]);
  });

  test('when the provider drops a currency, the others update', async () => {
    rateSource.behaviour = async () => ({
      base: 'USD',
      rates: { TWD: '30', EUR: '0.9' },
      fetchedAt: new Date().toISOString(),
    });
    await type('1', 'currency');
    await tap('currency-refresh');
    expect([...texts(/^currency-value-/), text('currency-footer')]).toEqual([
      '1.00',
      '30.00',
      'No rate',
      expect.stringMatching(/^Rates updated/),
    ]);
  });
});

test.each([
  ['failure', () => Promise.reject(new Error('timeout'))],
  ['reply', () => ({ ...FIXED_SNAPSHOT, rates: { TWD: '9' } })],
])(
  'a returning connection replaces a request that hangs, whose late %s counts for nothing',
  async (_name, ending) => {
    let end;
    rateSource.behaviour = () => new Promise((resolve) => (end = resolve));
    phone.connected = false;
    await launch('/currency');
    rateSource.behaviour = 'succeed';
    await act(async () => phone.onNetwork({ isConnected: true }));
    end(ending());
    await type('1', 'currency');
    expect(text('currency-value-TWD')).toBe('32.00');
    expect(text('currency-footer')).toMatch(/^Rates updated/);
  },
);

test('on a phone whose decimal mark is the comma, a lone mark before three digits is refused', async () => {
  locale.setState({ languageCode: 'de', decimalSeparator: ',' });
  await launch();
  await paste('2,375');
  expect([text('calculator-expression'), text('toast')]).toEqual(['', expect.stringContaining('ambiguous')]);
});

test('Base keeps an unfinished sum through a change of base, groups a long value and copies it whole', async () => {
  await launch('/base');
  await tap('base-select-16');
  await type('FF +', 'base');
  await tap('base-select-10');
  await type('10', 'base');
  expect(text('base-value-10')).toBe('265');
  await tap('base-select-8');
  await tap('base-select-10');
  await type('+ 1', 'base');
  await tap('base-select-16');
  await type('7', 'base');
  expect(text('base-expression')).toBe('7');
  await paste('0xDEADBEEF', 'base');
  await tap('base-copy-2');
  expect([text('base-value-2'), phone.clipboard]).toEqual([
    '1101 1110 1010 1101 1011 1110 1110 1111',
    (0xdeadbeef).toString(2),
  ]);
});

describe('Units', () => {
  const pair = () =>
    ['from', 'to'].map((side) => byId(`units-${side}`).props.accessibilityLabel.split(' ')[2]).join('→');

  beforeEach(async () => {
    await launch('/units');
    await tap('units-category-area');
  });

  test('each category keeps its pair, and the result copies', async () => {
    await tap('units-from');
    await tap('picker-option-m2');
    expect(pair()).toBe('m²→ping');
    await type('5.2 × 3.8', 'units');
    await tap('units-category-weight');
    await restart('/units');
    await tap('units-category-area');
    await tap('units-copy');
    expect([pair(), phone.clipboard]).toEqual(['m²→ping', '5.97740022415']);
  });

  test.each([
    ['5.2 × 3.8', '3', '3'],
    ['5.2 × 3.8', '+ 1', '5.2×3.8+1'],
    ['5 × ( 2 + 3', '7', '7'],
    ['5.2 ×', '3', '5.2×3'],
  ])('%s, a change of category, then %s gives %s', async (before, after, expected) => {
    await type(before, 'units');
    await tap('units-category-weight');
    await type(after, 'units');
    expect(text('units-expression')).toBe(expected);
  });

  test.each([
    ['', '25坪', 'ping→m² 25'],
    ['', '80㎡', 'm²→ping 80'],
    ['7', '10 lbs', 'lb→jin 10'],
    ['', 'Height (cm): 180', 'cm→ft 180'],
    ['', 'Sq Ft: 1,200', 'ft²→m² 1,200'],
    ['', '800呎', 'ft²→m² 800'],
    ['', '2 gal', 'ping→m² '],
    ['5 +', '10 kg', 'ping→m² 5+'],
  ])('after %j, pasting %s gives %s', async (keys, copied, expected) => {
    await type(keys, 'units');
    await paste(copied, 'units');
    expect(`${pair()} ${text('units-expression')}`).toBe(expected);
  });
});
