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

/** A rate source that succeeds, hangs, fails or returns malformed data. */
export const rateSource = {
  behaviour: 'fail',
  calls: 0,
  fetchRates() {
    rateSource.calls++;
    return REPLIES[rateSource.behaviour]();
  },
};

/** A speaker that records each `{text, language, rate}`. */
export const speaker = {
  said: [],
  options: undefined,
  stops: 0,
  missing: false,
  speak(utterance, options) {
    speaker.said.push(utterance);
    speaker.options = options;
  },
  stop: () => void speaker.stops++,
  refreshVoices() {},
  lacksVoice: async () => speaker.missing,
};

export const phone = { connected: true, onNetwork: undefined, clipboard: '', haptics: [] };

export function resetStandIns() {
  Object.assign(rateSource, { behaviour: 'fail', calls: 0 });
  Object.assign(speaker, { said: [], stops: 0, missing: false });
  Object.assign(phone, { connected: true, clipboard: '', haptics: [] });
}
