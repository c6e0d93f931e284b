import * as v from 'valibot';
import { createStore } from 'zustand';
import { logFailure } from '@/device/log';
import { rateSource } from '@/device/rateSource';
import { acceptSnapshot, needsRefresh, snapshotSchema, type RateSnapshot } from '@/lib/rates';
import { createRecord } from './record';

export const rates = createRecord<RateSnapshot | null>('rates', {
  schema: v.nullable(snapshotSchema),
  defaults: null,
  merge: (stored, fetched) => fetched ?? stored,
});

export const rateStatus = createStore(() => ({ fetching: false, failed: false, connected: true }));

/** Sends a request unless one is running. A failure keeps the saved rates, and is not retried. */
export async function refreshRates(): Promise<void> {
  if (rateStatus.getState().fetching) return;
  rateStatus.setState({ fetching: true });
  try {
    rates.set(acceptSnapshot(await rateSource.fetchRates(), rates.getState()));
    rateStatus.setState({ fetching: false, failed: false });
  } catch (error) {
    logFailure('fetch the rates', error);
    rateStatus.setState({ fetching: false, failed: true });
  }
}

export function refreshStaleRates(): void {
  if (needsRefresh(rates.getState(), Date.now())) void refreshRates();
}

export function reportConnection(connected: boolean): void {
  if (connected === rateStatus.getState().connected) return;
  rateStatus.setState(connected ? { connected, failed: false } : { connected });
  if (connected) refreshStaleRates();
}
