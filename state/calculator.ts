import * as v from 'valibot';
import { outcomeOf } from '@/lib/expression/decimal';
import { insert, load } from '@/lib/expression/editor';
import type { Outcome } from '@/lib/expression/evaluate';
import { valuePlain, valueText } from '@/lib/expression/figure';
import { EMPTY_LINE, type Line } from '@/lib/expression/line';
import { outcomeText } from '@/lib/expression/messages';
import { DECIMAL } from '@/lib/expression/notation';
import { isLine, lineEntries } from '@/lib/expression/schema';
import { tokenize, toPiece } from '@/lib/expression/tokens';
import type { HistoryEntry } from '@/lib/history';
import { calculationWords, expressionWords, valueWords } from '@/lib/readout/expressions';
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
  merge: (_stored, current) => current,
});

/** The result line. A malformed expression has no preview. */
export function resultText({ input }: Line): string {
  const outcome = outcomeOf(input);
  return outcome.fault === 'malformed' ? '' : outcomeText(outcome, valueText);
}

const calculationPhrasing =
  (input: string, outcome: Outcome<string>): Phrasing =>
  (style) =>
    calculationWords(style, expressionWords(style, tokenize(input), DECIMAL), outcome);

export const calculatorEditor = createLineEditor({
  record: calculator,
  result:
    ({ input }) =>
    (style) =>
      valueWords(style, outcomeOf(input).value ?? '0'),
  reading: ({ input }) => calculationPhrasing(input, outcomeOf(input)),
  plain({ input }) {
    const { value } = outcomeOf(input);
    return value && valuePlain(value);
  },
  onResult: ({ input }, value) => saveCalculation(input, value),
});

export function reuseResult({ result }: HistoryEntry): void {
  calculatorEditor.edit((line, notation) => insert(line, [toPiece(result)], notation));
}

export function reuseExpression({ expression }: HistoryEntry): void {
  calculatorEditor.edit(() => load(expression));
}

export function readAloud({ expression, result }: HistoryEntry): void {
  say(calculationPhrasing(expression, { value: result }));
}
