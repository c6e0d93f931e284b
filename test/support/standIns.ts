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

/** Stands in for expo-speech. It records each `{text, language, rate}`, and reports no word boundaries. */
export const engine = {
  speak(text, options) {
    engine.said.push({ text, language: options.language, rate: options.rate });
    if (engine.failsIn(options.language)) setTimeout(options.onError, 0, new Error('engine error'));
    else engine.queue.push({ text, ...options });
  },
  async stop() {
    engine.stops++;
    for (const utterance of engine.queue.splice(0)) utterance.onStopped();
  },
  isSpeakingAsync: async () => engine.queue.length > 0,
  getAvailableVoicesAsync: async () => engine.voices.map((language) => ({ language, identifier: language })),
  /** Says the next utterance to its end, and gives its text. */
  finish() {
    const utterance = engine.queue.shift();
    utterance.onDone();
    return utterance.text;
  },
};

export const phone = {};

export function resetStandIns() {
  Object.assign(rateSource, { behaviour: 'fail', calls: 0 });
  Object.assign(engine, { said: [], queue: [], stops: 0, voices: ['en-US', 'zh-TW'], failsIn: () => false });
  Object.assign(phone, { connected: true, clipboard: '', haptics: [], appListeners: new Set() });
}
