import { createStore } from 'zustand';
import { watchAbsence, watchAppState } from '@/device/appState';
import { watchConnection } from '@/device/network';
import { watchOtherWindows } from '@/device/otherWindows';
import { watchScreenReader } from '@/device/screenReader';
import { speaker } from '@/device/speech/speaker';
import { keyOf, type RecordName } from '@/device/storage';
import { base } from './base';
import { calculator } from './calculator';
import { currency } from './currency';
import { history } from './history';
import { outdateMessage } from './messages';
import { rates, refreshStaleRates, reportConnection } from './rates';
import { warmUp } from './readout';
import { settings } from './settings';
import { stopListening } from './speech';
import { theme } from './theme';
import { units } from './units';
import { voice, voiceToggle } from './voice';
import { checkVoice, voiceNotice, voiceStatus } from './voiceCheck';

export const RECORDS = {
  calculator,
  history,
  voice,
  voiceToggle,
  voiceNotice,
  rates,
  currency,
  base,
  units,
  theme,
  settings,
} satisfies Record<RecordName, unknown>;

/** Work that the first screen does not need waits this long. */
export const AFTER_START_MS = 400;

export const recordsLoaded = createStore(() => false);

/** Reads the records once. After that memory is the truth, as storage may have failed to keep up. */
export async function loadRecords(): Promise<void> {
  if (recordsLoaded.getState()) return;
  await Promise.all(Object.values(RECORDS).map((record) => record.load()));
  recordsLoaded.setState(true);
}

/** Browser windows share these. Each keeps its own expressions. */
const SHARED: readonly RecordName[] = [
  'history',
  'voice',
  'voiceToggle',
  'voiceNotice',
  'rates',
  'theme',
  'settings',
];

/** Takes in another window's change, which this one's next write would otherwise erase. */
function followRecord(key: string | null): void {
  const name = SHARED.find((shared) => keyOf(shared) === key);
  if (name) void RECORDS[name].load();
}

function onReturn(): void {
  refreshStaleRates();
  void speaker.refreshVoices().then(() => voiceStatus.getState().trouble && checkVoice());
}

/** The app may not run again, so nothing is left for later. */
function saveNow(): void {
  for (const record of Object.values(RECORDS)) record.flush();
}

/** Starts what runs beside the screens. Returns how to stop. */
export function startServices(): () => void {
  const stops = [
    watchScreenReader(),
    watchConnection(reportConnection),
    watchAppState((state) => state !== 'active' && saveNow()),
    watchAbsence(stopListening, onReturn),
    watchOtherWindows(followRecord),
    ...[history, theme, voice, settings].map((record) => record.subscribe(outdateMessage)),
  ];
  warmUp();
  const timer = setTimeout(refreshStaleRates, AFTER_START_MS);
  return () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}
