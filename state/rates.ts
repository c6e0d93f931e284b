import * as v from 'valibot';
import { createStore } from 'zustand';
import { logFailure } from '@/device/log';
import { rateSource } from '@/device/rateSource';
import { acceptSnapshot, needsRefresh, snapshotSchema, type RateSnapshot } from '@/lib/rates';
import { outdateMessage, showMessage } from './messages';
import { createRecord } from './record';
import { currentWords } from './words';

export const rates = createRecord<RateSnapshot | null>('rates', {
  schema: v.nullable(snapshotSchema),
  defaults: null,
});

export const rateStatus = createStore(() => ({ fetching: false, failed: false, connected: true }));

let request: AbortController | undefined;
/** Whether the user has asked for the request that is running, and so is told how it ends. */
let isAwaited = false;

function finish(failed: boolean): void {
  rateStatus.setState({ fetching: false, failed });
  if (!isAwaited) return;
  isAwaited = false;
  const { noAnswer, noConnection } = currentWords().currency;
  if (failed) showMessage(rateStatus.getState().connected ? noAnswer : noConnection, { isPassing: true });
  else outdateMessage();
}

/** Sends a request, in place of any that is running. A failure keeps the saved rates, and is not retried. */
async function fetchRates(): Promise<void> {
  request?.abort();
  const { signal } = (request = new AbortController());
  rateStatus.setState({ fetching: true });
  try {
    const fetched = await rateSource.fetchRates(signal);
    if (signal.aborted) return;
    rates.set(acceptSnapshot(fetched, rates.getState()));
    finish(false);
  } catch (error) {
    if (signal.aborted) return;
    logFailure('fetch the rates', error);
    finish(true);
  }
}

async function fetchUnlessFetching(): Promise<void> {
  if (!rateStatus.getState().fetching) await fetchRates();
}

/** The user's own request. */
export function refreshRates(): Promise<void> {
  isAwaited = true;
  return fetchUnlessFetching();
}

export function refreshStaleRates(): void {
  if (needsRefresh(rates.getState(), Date.now())) void fetchUnlessFetching();
}

/** An effect to run while Currency is in front. No other tab is told how a request ends. */
export function visitRates(): () => void {
  refreshStaleRates();
  return () => void (isAwaited = false);
}

export function reportConnection(connected: boolean): void {
  if (connected === rateStatus.getState().connected) return;
  rateStatus.setState(connected ? { connected, failed: false } : { connected });
  if (!connected) return;
  // A request from before the connection returned is lost.
  if (rateStatus.getState().fetching) void fetchRates();
  else refreshStaleRates();
}
