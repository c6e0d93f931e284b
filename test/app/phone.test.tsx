import { createServer } from 'node:http';
import { setTimeout as realPause } from 'node:timers/promises';
import * as Clipboard from 'expo-clipboard';
import { Dimensions, ScrollView, StyleSheet } from 'react-native';
import { CURRENCY_CODES } from '@/constants/currencies';
import { httpRateSource } from '@/device/httpRateSource';
import {
  act,
  byId,
  fireEvent,
  HAPTIC,
  launch,
  layOutTo,
  paste,
  screen,
  settle,
  stored,
  tap,
  text,
  texts,
  type,
} from '@/test/support/app';
import { phone, rateSource } from '@/test/support/standIns';

// The presets have no XMLHttpRequest, so axios needs its build for Node.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

test('a pull fetches the provider’s whole documented reply from a server, and converts by it', async () => {
  const rates = {
    ...Object.fromEntries([...CURRENCY_CODES, 'AED', 'XDR'].map((code, at) => [code, at + 1.5])),
    USD: 1,
    TWD: 31.25,
  };
  const reply = {
    result: 'success',
    provider: 'https://www.exchangerate-api.com',
    documentation: 'https://www.exchangerate-api.com/docs/free',
    terms_of_use: 'https://www.exchangerate-api.com/terms',
    time_last_update_unix: 1799280000,
    time_last_update_utc: 'Thu, 07 Jan 2027 00:00:00 +0000',
    time_next_update_unix: 1799366400,
    time_next_update_utc: 'Fri, 08 Jan 2027 00:00:00 +0000',
    time_eol_unix: 0,
    base_code: 'USD',
    rates,
  };
  process.env.no_proxy = '127.0.0.1';
  const server = createServer((_request, response) => response.end(JSON.stringify(reply)));
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  try {
    await launch('/currency');
    await type('4', 'currency');
    rateSource.behaviour = httpRateSource(
      `http://127.0.0.1:${server.address().port}/v6/latest/USD`,
    ).fetchRates;
    const pull = () => byId('currency-rows').props.refreshControl.props;
    act(() => void pull().onRefresh());
    for (let turn = 0; turn < 1000 && pull().refreshing; turn++)
      await act(() => realPause(10).then(() => jest.advanceTimersByTimeAsync(1)));
    await settle();
    expect(text('currency-value-TWD')).toBe('125.00');
    expect(Object.keys((await stored('rates')).rates).sort()).toEqual(CURRENCY_CODES);
    expect(pull().refreshing).toBe(false);
  } finally {
    server.close().closeAllConnections();
  }
});

test.each([
  ['refuses', (answer) => Promise.resolve(answer)],
  ['fails', () => Promise.reject(new Error('denied'))],
])('a clipboard that %s says so, and changes nothing', async (how, reply) => {
  await launch();
  await type('12');
  Clipboard.setStringAsync.mockImplementationOnce(() => reply(false));
  await tap('calculator-copy');
  expect(text('toast')).toBe('Could not copy');
  Clipboard.getStringAsync.mockImplementationOnce(() => reply(''));
  await paste('5');
  expect([text('calculator-expression'), text('toast')]).toEqual([
    '12',
    expect.stringContaining('clipboard'),
  ]);
  expect(console.warn).toHaveBeenCalledTimes(how === 'fails' ? 3 : 1);
});

test('a paste vibrates once', async () => {
  await launch();
  phone.clipboard = '5';
  await tap('calculator-paste');
  expect([text('calculator-expression'), phone.haptics]).toEqual(['5', [HAPTIC.touch]]);
});

test('a label that no longer applies is emptied, as Android would keep one that became undefined', async () => {
  const labels = () =>
    ['edit', 'result-speak'].map((id) => byId(`calculator-${id}`).props.accessibilityLabel);
  await launch();
  expect(labels()).toEqual(['Empty expression', '']);
  await type('5 ×');
  expect(labels()).toEqual(['', 'Total so far']);
});

test('a line that shrinks is scrolled back, which Android does not do, and a bounce shows no fade', async () => {
  await launch('/currency');
  const line = byId('currency-expression');
  layOutTo('currency-expression', 300, 40);
  fireEvent(line, 'contentSizeChange', 900, 40);
  await type('1', 'currency');
  expect([ScrollView.prototype.scrollTo.mock.lastCall[0].x, texts('fade-left').length]).toEqual([600, 1]);
  fireEvent(line, 'contentSizeChange', 300, 40);
  expect(ScrollView.prototype.scrollTo.mock.lastCall[0].x).toBe(0);
  for (const x of [-30, 30]) {
    fireEvent.scroll(line, { nativeEvent: { contentOffset: { x } } });
    expect(texts(/^fade-/)).toEqual([]);
  }
});

test('a clock that is set back leaves no shield over the place of a tap', async () => {
  await launch('/currency');
  fireEvent.press(byId('currency-flag-TWD'), { nativeEvent: { pageX: 50, pageY: 250 } });
  expect(texts('tap-shield')).toHaveLength(1);
  await settle(1000);
  jest.setSystemTime(Date.now() - 3_600_000);
  fireEvent(byId('picker-search'), 'requestClose');
  await settle(500);
  expect(texts(/tap-shield|picker-search/)).toEqual([]);
});

test('views that only group others are kept for VoiceOver, and Settings takes a tap with the keyboard up', async () => {
  await launch('/settings');
  const groups = screen.UNSAFE_root.findAll(
    ({ type: host, props }) =>
      host === 'View' && /radiogroup|tablist|tabbar/.test(props.role ?? props.accessibilityRole),
  );
  expect(groups.map(({ props }) => props.collapsable)).toEqual(Array(5).fill(false));
  expect(byId('settings-list').props.keyboardShouldPersistTaps).toBe('handled');
});

test.each(['/', '/currency', '/base', '/units'])(
  'at a font scale of 2, text on %s grows, by at most 1.3',
  async (path) => {
    async function drawnSizes(fontScale) {
      Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
      await launch(path);
      const sizes = screen.UNSAFE_root.findAllByType('Text').map(({ props }) => {
        const scale =
          props.allowFontScaling === false ? 1 : Math.min(fontScale, props.maxFontSizeMultiplier ?? 9);
        return StyleSheet.flatten(props.style).fontSize * scale;
      });
      screen.unmount();
      return sizes;
    }
    const usual = await drawnSizes(1);
    const growth = (await drawnSizes(2)).map((size, index) => size / usual[index]);
    expect(Math.min(...growth)).toBeGreaterThanOrEqual(1);
    expect(Math.max(...growth)).toBeCloseTo(1.3, 1);
  },
);
