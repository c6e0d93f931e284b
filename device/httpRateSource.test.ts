import { createServer } from 'node:http';
import axios from 'axios';
import { rates, rateStatus, refreshRates } from '@/state/rates';
import { httpRateSource } from './httpRateSource';
import { rateSource } from './rateSource';

jest.mock('./rateSource', () => ({ rateSource: {} }));
jest.mock('./storage', () => ({ writeStored: async () => {} }));
jest.mock('./locale', () => ({ deviceLanguage: () => 'en' }));
jest.mock('./toast', () => ({ showToast() {}, hideToast() {} }));
jest.mock('./log');

const SAVED = { base: 'USD', rates: { USD: '1', TWD: '30', JPY: '140' }, fetchedAt: '2025-01-01T00:00:00Z' };
const GOOD = {
  result: 'success',
  base_code: 'USD',
  rates: { USD: 1, TWD: 32.125, JPY: 150, EUR: null, XXX: 0 },
};

const reply =
  (body, status = 200) =>
  (response) =>
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
const withRates = (changes) => reply({ ...GOOD, rates: { ...GOOD.rates, ...changes } });

let server, respond, requests;

beforeEach(async () => {
  // The server is on this machine, whatever proxy the machine has.
  process.env.no_proxy = '127.0.0.1';
  requests = 0;
  server = createServer((_request, response) => {
    requests++;
    respond(response);
  });
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  Object.assign(rateSource, httpRateSource(`http://127.0.0.1:${server.address().port}/v6/latest/USD`, 1500));
  rates.set(SAVED);
  rateStatus.setState({ failed: false });
});

afterEach(() => server.close().closeAllConnections());

test('a good reply replaces the rates with the listed ones, as decimal strings', async () => {
  respond = reply(GOOD);
  const before = Date.now();
  await Promise.all([refreshRates(), refreshRates()]);
  expect(rates.getState().rates).toEqual({ USD: '1', TWD: '32.125', JPY: '150' });
  expect(Date.parse(rates.getState().fetchedAt)).toBeGreaterThanOrEqual(before);
  expect([requests, rateStatus.getState().failed]).toEqual([1, false]);
});

test.each([
  ['a hang', () => {}],
  ['429', reply(GOOD, 429)],
  ['500', reply('Oops', 500)],
  ['an error sent as 200', reply({ result: 'error', 'error-type': 'unsupported-code' })],
  ['a Wi-Fi sign-in page', reply('<html><body>Sign in to continue</body></html>')],
  ['a reply cut short', reply(JSON.stringify(GOOD).slice(0, -9))],
  ['another base', reply({ ...GOOD, base_code: 'EUR' })],
  ['a zero rate', withRates({ TWD: 0 })],
  ['a negative rate', withRates({ TWD: -32 })],
  ['a rate that is text', withRates({ TWD: '32' })],
  ['a dollar that is not 1', withRates({ USD: 2 })],
  ['the loss of most currencies', withRates({ JPY: undefined, TWD: null, EUR: 0.9 })],
  ['only the dollar', reply({ ...GOOD, rates: { USD: 1 } })],
])('the saved rates survive %s, with no second request', async (_name, handler) => {
  respond = handler;
  const refresh = refreshRates();
  expect([rates.getState(), rateStatus.getState().fetching]).toEqual([SAVED, true]);
  await refresh;
  expect(rates.getState()).toBe(SAVED);
  expect(rateStatus.getState()).toMatchObject({ fetching: false, failed: true });
  expect(requests).toBe(1);
});

test('the saved rates survive a refused connection', async () => {
  await new Promise((closed) => server.close(closed));
  await refreshRates();
  expect([rates.getState(), rateStatus.getState().failed]).toEqual([SAVED, true]);
});

test('a request has 10 s, and can be called off', async () => {
  respond = () => {};
  const get = jest.spyOn(axios, 'get');
  const request = new AbortController();
  const fetching = httpRateSource(`http://127.0.0.1:${server.address().port}/`).fetchRates(request.signal);
  request.abort();
  await expect(fetching).rejects.toThrow('canceled');
  expect(get.mock.lastCall[1].timeout).toBe(10_000);
});
