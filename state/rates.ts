import * as v from 'valibot';
import { createStore } from 'zustand';
import { logFailure } from '@/device/log';
import { rateSource } from '@/device/rateSource';
import { acceptSnapshot, needsRefresh, snapshotSchema, type RateSnapshot } from '@/lib/rates';
import { createRecord } from './record';

export const rates = createRecord<RateSnapshot | null>('rates', {
  schema: v.nullable(snapshotSchema),
  defaults: null,
});

export const rateStatus = createStore(() => ({ fetching: false, failed: false, connected: true }));

let request: AbortController | undefined;

/** Sends a request, in place of any that is running. A failure keeps the saved rates, and is not retried. */
async function fetchRates(): Promise<void> {
  request?.abort();
  const { signal } = (request = new AbortController());
  rateStatus.setState({ fetching: true });
  try {
    const fetched = await rateSource.fetchRates(signal);
    if (signal.aborted) return;
    rates.set(acceptSnapshot(fetched, rates.getState()));
    rateStatus.setState({ fetching: false, failed: false });
  } catch (error) {
    if (signal.aborted) return;
    logFailure('fetch the rates', error);
    rateStatus.setState({ fetching: false, failed: true });
  }
}

export async function refreshRates(): Promise<void> {
  if (!rateStatus.getState().fetching) await fetchRates();
}

export function refreshStaleRates(): void {
  if (needsRefresh(rates.getState(), Date.now())) void refreshRates();
}

export function reportConnection(connected: boolean): void {
  if (connected === rateStatus.getState().connected) return;
  rateStatus.setState(connected ? { connected, failed: false } : { connected });
  if (!connected) return;
  // A request from before the connection returned is lost.
  if (rateStatus.getState().fetching) void fetchRates();
  else refreshStaleRates();
}
