import * as v from 'valibot';

/** Rewrites a record's data for the next version. Throws if the data is not of its own. */
export type Migration = (data: unknown) => unknown;

/** How a record is written down. */
export interface RecordFormat<T> {
  schema: v.GenericSchema<unknown, T>;
  defaults: T;
  /** The first leads from version 1 to 2, and so on. Adding one raises the version. */
  migrations?: readonly Migration[];
  /** What can still be used of data that fails the schema. */
  salvage?(data: unknown): T;
}

export interface Decoded<T> {
  data: T;
  /** Why the text could not be read whole, if it could not. */
  damage?: unknown;
}

const versionOf = ({ migrations = [] }: RecordFormat<unknown>): number => migrations.length + 1;

const hasFields = (data: unknown): data is object =>
  typeof data === 'object' && data !== null && !Array.isArray(data);

/** The data of a stored text in today's version, with the default of each field that it lacks. */
function upToDate(text: string, format: RecordFormat<unknown>): unknown {
  const { defaults, migrations = [] } = format;
  const known = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(versionOf(format)));
  const stored = v.parse(v.object({ version: known, data: v.unknown() }), JSON.parse(text));
  const data = migrations.slice(stored.version - 1).reduce((older, migrate) => migrate(older), stored.data);
  return hasFields(defaults) && hasFields(data) ? { ...defaults, ...data } : data;
}

export function decodeRecord<T>(text: string, format: RecordFormat<T>): Decoded<T> {
  let data: unknown;
  try {
    data = upToDate(text, format);
    return { data: v.parse(format.schema, data) };
  } catch (damage) {
    return { data: format.salvage?.(data) ?? format.defaults, damage };
  }
}

export const encodeRecord = <T>(data: T, format: RecordFormat<T>): string =>
  JSON.stringify({ version: versionOf(format), data });
