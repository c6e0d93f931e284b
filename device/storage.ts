import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

/** Every stored record, with the version of its format. */
const RECORD_VERSIONS = {
  calculator: 1,
  history: 1,
  voice: 1,
  voiceToggle: 1,
  voiceNotice: 1,
  rates: 1,
  currency: 1,
  base: 1,
  units: 1,
  theme: 1,
  settings: 1,
} as const;

export type RecordName = keyof typeof RECORD_VERSIONS;

export const keyOf = (name: RecordName): string => `saysum:${name}`;

/** Undefined if the record is absent, damaged or of another version. Rejects if storage fails. */
export async function readRecord<T>(
  name: RecordName,
  schema: v.GenericSchema<unknown, T>,
): Promise<T | undefined> {
  const stored = v.safeParse(
    v.pipe(v.string(), v.parseJson(), v.object({ version: v.literal(RECORD_VERSIONS[name]), data: schema })),
    await AsyncStorage.getItem(keyOf(name)),
  );
  return stored.success ? stored.output.data : undefined;
}

export const writeRecord = (name: RecordName, data: unknown): Promise<void> =>
  AsyncStorage.setItem(keyOf(name), JSON.stringify({ version: RECORD_VERSIONS[name], data }));
