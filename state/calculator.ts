import * as v from 'valibot';
import { DOUBLE_TAP_MS } from '@/constants/tokens';
import type { Amount } from '@/lib/expression/amount';
import { outcomeOf } from '@/lib/expression/decimal';
import { insert, load } from '@/lib/expression/editor';
import type { Outcome } from '@/lib/expression/evaluate';
import { valuePlain, valueText } from '@/lib/expression/figure';
import { EMPTY_LINE, type Line } from '@/lib/expression/line';
import { outcomeText } from '@/lib/expression/faults';
import { DECIMAL } from '@/lib/expression/notation';
import { isLine, lineEntries } from '@/lib/expression/schema';
import { toPiece } from '@/lib/expression/pieces';
import { tokenize } from '@/lib/expression/tokens';
import { resultOf, type HistoryEntry } from '@/lib/history';
import { addLineDrifts } from '@/lib/migrations';
import { calculationWords, expressionWords } from '@/lib/readout/expressions';
import type { Phrasing } from '@/lib/readout/style';
import { createLineEditor } from './lineEditor';
import { saveCalculation } from './history';
import { say } from './readout';
import { createRecord } from './record';

export const calculator = createRecord<Line>('calculator', {
  schema: v.pipe(
    v.object(lineEntries),
    v.check((line) => isLine(line)),
  ),
  defaults: EMPTY_LINE,
  migrations: [addLineDrifts],
  merge: (_stored, current) => current,
});

/** The result line. A malformed expression has no preview. */
export function resultText({ input }: Line): string {
  const outcome = outcomeOf(input);
  return outcome.fault === 'malformed' ? '' : outcomeText(outcome, valueText);
}

const calculationPhrasing =
  (input: string, outcome: Outcome<Amount>): Phrasing =>
  (style) =>
    calculationWords(style, expressionWords(style, tokenize(input), DECIMAL), outcome);

export const calculatorEditor = createLineEditor({
  record: calculator,
  result:
    ({ input }) =>
    (style) =>
      calculationWords(style, '', outcomeOf(input)),
  reading: ({ input }) => calculationPhrasing(input, outcomeOf(input)),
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
  say(calculationPhrasing(entry.expression, { value: resultOf(entry) }));
}
