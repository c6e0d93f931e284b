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

/** Keeps the listed currencies and ignores the provider's others. */
const replySchema = v.object({
  result: v.literal('success'),
  base_code: v.literal('USD'),
  rates: v.object(v.entriesFromList(CURRENCY_CODES, v.optional(rateSchema))),
});

export const httpRateSource = (url: string, timeout: number = TIMEOUT_MS): RateSource => ({
  async fetchRates() {
    const { data } = await axios.get<unknown>(url, { timeout });
    return { base: 'USD', rates: v.parse(replySchema, data).rates, fetchedAt: new Date().toISOString() };
  },
});
