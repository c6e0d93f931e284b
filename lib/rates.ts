import * as v from 'valibot';
import { CURRENCY_CODES, type CurrencyCode } from '@/constants/currencies';

export interface RateSnapshot {
  base: 'USD';
  rates: Partial<Record<CurrencyCode, string>>;
  fetchedAt: string;
}

export interface RateSource {
  fetchRates(signal?: AbortSignal): Promise<RateSnapshot>;
}

const HOUR = 60 * 60 * 1000;
const POSITIVE_DECIMAL = /^(?=[0.]*[1-9])\d+(\.\d+)?(e[+-]?\d{1,3})?$/;

export const snapshotSchema: v.GenericSchema<unknown, RateSnapshot> = v.object({
  base: v.literal('USD'),
  rates: v.pipe(
    v.object(v.entriesFromList(CURRENCY_CODES, v.optional(v.pipe(v.string(), v.regex(POSITIVE_DECIMAL))))),
    v.check((rates) => Object.keys(rates).some((code) => code !== 'USD')),
    v.transform((rates) => ({ USD: '1', ...rates })),
    v.check((rates) => Number(rates.USD) === 1),
  ),
  fetchedAt: v.pipe(
    v.string(),
    v.isoTimestamp(),
    v.check((time) => !Number.isNaN(Date.parse(time))),
  ),
});

/** Checks a fetched snapshot. Throws if it is malformed or has under half of the saved one's currencies. */
export function acceptSnapshot(fetched: unknown, saved: RateSnapshot | null): RateSnapshot {
  const snapshot = v.parse(snapshotSchema, fetched);
  const had = CURRENCY_CODES.filter((code) => saved?.rates[code]);
  const lost = had.filter((code) => !snapshot.rates[code]);
  if (lost.length > had.length / 2) throw new Error(`The new rates lack ${lost.join(', ')}`);
  return snapshot;
}

/** A snapshot dated in the future has no age that can be trusted, so it is older than any. */
function isOlderThan(hours: number, snapshot: RateSnapshot, now: number): boolean {
  const age = now - Date.parse(snapshot.fetchedAt);
  return age < 0 || age > hours * HOUR;
}

export const needsRefresh = (snapshot: RateSnapshot | null, now: number): boolean =>
  !snapshot || isOlderThan(1, snapshot, now);

export const needsWarning = (snapshot: RateSnapshot, now: number): boolean => isOlderThan(24, snapshot, now);

/** When the rates were fetched, as a locale writes it. The date is left out if it is today. */
export function fetchTime(snapshot: RateSnapshot, now: number, locale: string): string {
  const fetched = new Date(snapshot.fetchedAt);
  const isToday = fetched.toDateString() === new Date(now).toDateString();
  return fetched.toLocaleString(locale, {
    ...(!isToday && { year: 'numeric', month: 'short', day: 'numeric' }),
    hour: 'numeric',
    minute: '2-digit',
  });
}
