import axios from 'axios';
import * as v from 'valibot';
import { CURRENCY_CODES } from '@/constants/currencies';
import type { RateSource } from '@/lib/rates';

const TIMEOUT_MS = 10_000;

const rateSchema = v.pipe(
  v.number(),
  v.finite(),
  v.gtValue(0),
  v.transform((rate) => String(rate)),
);

/** Keeps the listed currencies that have a rate, and ignores the provider's others. */
const replySchema = v.object({
  result: v.literal('success'),
  base_code: v.literal('USD'),
  rates: v.pipe(
    v.object(v.entriesFromList(CURRENCY_CODES, v.nullish(rateSchema))),
    v.transform((rates) => Object.fromEntries(Object.entries(rates).filter(([, rate]) => rate))),
  ),
});

export const httpRateSource = (url: string, timeout: number = TIMEOUT_MS): RateSource => ({
  async fetchRates(signal) {
    const { data } = await axios.get<unknown>(url, { timeout, signal });
    return { base: 'USD', rates: v.parse(replySchema, data).rates, fetchedAt: new Date().toISOString() };
  },
});
