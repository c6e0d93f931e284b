import { createStore } from 'zustand';

export const FIXED_SNAPSHOT = {
  base: 'USD',
  rates: { USD: '1', TWD: '32', JPY: '150' },
  fetchedAt: '2025-01-01T00:00:00Z',
};

const REPLIES = {
  succeed: async () => ({ ...FIXED_SNAPSHOT, fetchedAt: new Date().toISOString() }),
  hang: () => new Promise(() => {}),
  fail: () => Promise.reject(new Error('Network Error')),
  malformed: async () => ({ ...FIXED_SNAPSHOT, rates: { USD: '1', TWD: 'many' } }),
};

/** A rate source that succeeds, hangs, fails, returns malformed data, or calls a function. */
export const rateSource = {
  fetchRates(signal) {
    rateSource.calls++;
    return (REPLIES[rateSource.behaviour] ?? rateSource.behaviour)(signal);
  },
};

/** About how long a voice takes over a text. It also runs in a page, so it uses nothing else. */
export const msToSay = (text) =>
  150 + 380 * (text.match(/[a-z]+/g)?.length ?? text.replaceAll(' ', '').length * 0.65);

/**
 * Stands in for expo-speech. It records each `{text, language, rate}`, and reports no word boundaries.
 * If it is `paced`, it says each utterance in its time. Otherwise a test must `finish` it.
 */
export const engine = {
  speak(text, options) {
    engine.said.push({ text, language: options.language, rate: options.rate });
    if (engine.failsIn(options.language)) setTimeout(options.onError, 0, new Error('engine error'));
    else if (engine.queue.push({ text, ...options }) === 1) engine.begin();
  },
  async stop() {
    clearTimeout(engine.timer);
    for (const utterance of engine.queue.splice(0)) utterance.onStopped();
  },
  getAvailableVoicesAsync: async () => engine.voices.map((language) => ({ language, identifier: language })),
  begin() {
    const [next] = engine.queue;
    if (!engine.paced || !next) return;
    next.onStart();
    engine.timer = setTimeout(engine.finish, msToSay(next.text));
  },
  /** Says the next utterance to its end, and gives its text. */
  finish() {
    const utterance = engine.queue.shift();
    engine.heard.push(utterance.text);
    utterance.onDone();
    engine.begin();
    return utterance.text;
  },
};

export const locale = createStore(() => ({ languageCode: 'en', decimalSeparator: '.' }));

export const phone = {};

export function resetStandIns() {
  locale.setState(locale.getInitialState());
  Object.assign(rateSource, { behaviour: 'fail', calls: 0 });
  Object.assign(engine, {
    said: [],
    heard: [],
    paced: false,
    queue: [],
    voices: ['en-US', 'zh-TW'],
    failsIn: () => false,
  });
  Object.assign(phone, {
    connected: true,
    clipboard: '',
    haptics: [],
    awake: new Set(),
    appListeners: new Set(),
  });
}
