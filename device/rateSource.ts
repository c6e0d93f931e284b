import { RATES_URL } from '@/constants/provider';
import type { RateSource } from '@/lib/rates';

/** The app's source of rates. It loads axios on first use, which keeps that out of start-up. */
export const rateSource: RateSource = {
  fetchRates: async (signal) =>
    (await import('./httpRateSource')).httpRateSource(RATES_URL).fetchRates(signal),
};
