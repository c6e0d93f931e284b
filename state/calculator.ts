import * as v from 'valibot';
import { DOUBLE_TAP_MS } from '@/constants/tokens';
import { outcomeOf } from '@/lib/expression/decimal';
import { insert, load } from '@/lib/expression/editor';
import { valuePlain, valueText } from '@/lib/expression/figure';
import { EMPTY_LINE, keptLine, type Line } from '@/lib/expression/line';
import { outcomeText } from '@/lib/expression/faults';
import { isLine, lineEntries } from '@/lib/expression/schema';
import { toPiece } from '@/lib/expression/pieces';
import { resultOf, type HistoryEntry } from '@/lib/history';
import { memoizeLast } from '@/lib/memoize';
import { addLineDrifts } from '@/lib/migrations';
import { readBack, totalPassage } from '@/lib/readout/readBack';
import { createLineEditor } from './lineEditor';
import { saveCalculation } from './history';
import { readTotal } from './readout';
import { createRecord } from './record';
import { say } from './speech';

export const calculator = createRecord<Line>('calculator', {
  schema: v.pipe(
    v.object(lineEntries),
    v.check((line) => isLine(line)),
  ),
  defaults: EMPTY_LINE,
  migrations: [addLineDrifts],
  merge: keptLine,
});

/** The result line. A malformed expression has no preview. */
export const resultText = memoizeLast(({ input }: Line): string => {
  const outcome = outcomeOf(input);
  return outcome.fault === 'malformed' ? '' : outcomeText(outcome, valueText);
});

export const calculatorEditor = createLineEditor({
  record: calculator,
  result: ({ input }) => totalPassage(input).words,
  passages: ({ input }) => readBack(input),
  plain({ input }) {
    const { value } = outcomeOf(input);
    return value && valuePlain(value);
  },
  onResult: ({ input }, value) => saveCalculation(input, value),
});

/** The last tap on an entry, and the line that it left. */
let lastReuse: { id: string; time: number; line: Line } | undefined;

export function reuseResult(entry: HistoryEntry): void {
  const time = Date.now();
  const isSecondTap =
    lastReuse?.id === entry.id &&
    lastReuse.line === calculator.getState() &&
    time - lastReuse.time < DOUBLE_TAP_MS;
  if (!isSecondTap)
    calculatorEditor.edit((line, notation) => insert(line, [toPiece(resultOf(entry))], notation));
  lastReuse = { id: entry.id, time, line: calculator.getState() };
}

export function reuseExpression({ expression }: HistoryEntry): void {
  calculatorEditor.edit(() => load(expression));
}

export function readAloud(entry: HistoryEntry): void {
  // The entry is not on the display, so there is nothing to highlight.
  const passages = readBack(entry.expression, { value: resultOf(entry) }).map(({ words }) => ({ words }));
  say(passages, { owner: calculatorEditor, asked: true });
}

export const readResult = (inOtherMode: boolean): void =>
  readTotal(totalPassage(calculator.getState().input), inOtherMode);
