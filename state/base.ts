import * as v from 'valibot';
import { EMPTY_LINE } from '@/lib/expression/line';
import type { Words } from '@/constants/words/en';
import { INTEGER, RADIXES, type Radix } from '@/lib/expression/notation';
import { isLine, lineEntries } from '@/lib/expression/schema';
import { tokenize } from '@/lib/expression/tokens';
import { memoizeLast } from '@/lib/memoize';
import { addPhase } from '@/lib/migrations';
import { calculateInteger, convertLine, groupInteger, writeInteger } from '@/lib/radix';
import { integerWords } from '@/lib/readout/conversions';
import { withSoFar } from '@/lib/readout/readBack';
import type { Phrasing } from '@/lib/readout/style';
import { createLineEditor } from './lineEditor';
import { createLineRecord } from './lineRecord';
import { readValue } from './readout';
import { ERRAND_MS } from './visits';
import { outcomeText } from './words';

const baseSchema = v.pipe(
  v.object({ base: v.picklist(RADIXES), ...lineEntries }),
  v.check((state) => isLine(state, INTEGER[state.base])),
);

export type BaseState = v.InferOutput<typeof baseSchema>;

export const base = createLineRecord<BaseState>('base', {
  schema: baseSchema,
  defaults: { base: 10, ...EMPTY_LINE },
  migrations: [addPhase],
  counts: ['base'],
});

const integerOf = memoizeLast((input: string, radix: Radix) => calculateInteger(tokenize(input), radix));

/** A row's value. With an error there is none, and `noteOn` says why. */
function writtenInBase(radix: Radix, state: BaseState): string {
  const { value } = integerOf(state.input, state.base);
  return value ? writeInteger(value.integer, radix) : '';
}

export const textInBase = (radix: Radix, state: BaseState): string =>
  groupInteger(writtenInBase(radix, state), radix);

export const noteOn = (state: BaseState, words: Words): string =>
  outcomeText(
    integerOf(state.input, state.base),
    ({ truncated }) => (truncated ? words.base.integerDivision : ''),
    words,
  );

export function plainInBase(radix: Radix, state: BaseState): string | undefined {
  return writtenInBase(radix, state).replace('−', '-') || undefined;
}

const wordsInBase =
  (radix: Radix, state: BaseState): Phrasing =>
  (style) =>
    integerWords(style, radix, integerOf(state.input, state.base));

export function readInBase(radix: Radix, inOtherMode: boolean): void {
  const state = base.getState();
  readValue({ words: withSoFar(state.input, wordsInBase(radix, state)) }, inOtherMode);
}

export const baseEditor = createLineEditor({
  record: base,
  errandMs: ERRAND_MS,
  notation: (state) => INTEGER[state.base],
  result: (state) => wordsInBase(state.base, state),
  counted: (state) => ({ radix: state.base }),
  plain: (state) => plainInBase(state.base, state),
});

export function chooseBase(radix: Radix): void {
  const state = base.getState();
  if (state.base !== radix)
    baseEditor.convert({ base: radix, ...convertLine(state, state.base, radix) }, { radix });
}
