import * as v from 'valibot';
import type { RecordName } from '@/device/storage';
import { select } from '@/lib/expression/cursor';
import type { Line } from '@/lib/expression/line';
import type { RecordFormat } from '@/lib/recordFormat';
import { createRecord, type StoredRecord } from './record';

interface Options<T> extends RecordFormat<T> {
  /** The fields that say what the line counts. With any others it would be another amount. */
  counts?: readonly (keyof T)[];
}

/** The record of a tab that has a keypad. What it held at launch is old work, and so is selected. */
export const createLineRecord = <T extends Line>(
  name: RecordName,
  { counts = [], schema, ...format }: Options<T>,
): StoredRecord<T> =>
  createRecord<T>(name, {
    ...format,
    schema: v.pipe(schema, v.transform(select<T>)),
    merge(stored, current, changed) {
      const isInUse = current.input || (!stored.input && counts.some((field) => field in changed));
      const merged: T = { ...stored, ...changed };
      for (const field of ['input', 'cursor', 'phase', ...counts] as (keyof T)[])
        merged[field] = (isInUse ? current : stored)[field];
      return merged;
    },
  });
