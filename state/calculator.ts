import * as v from 'valibot';
import { DOUBLE_TAP_MS } from '@/constants/tokens';
import type { Words } from '@/constants/words/en';
import { outcomeOf, runningTotal } from '@/lib/expression/decimal';
import { insert, load } from '@/lib/expression/editor';
import { valuePlain, valueText } from '@/lib/expression/figure';
import { EMPTY_LINE, type Line } from '@/lib/expression/line';
import { isLine, lineEntries } from '@/lib/expression/schema';
import { toPiece } from '@/lib/expression/pieces';
import { resultOf, type HistoryEntry } from '@/lib/history';
import { addLineDrifts, addPhase } from '@/lib/migrations';
import { readBack, totalPassage } from '@/lib/readout/readBack';
import { checkKey, followEdit, isReadingLine, readLine, stopLine } from './checking';
import { createLineEditor, type LineEditor } from './lineEditor';
import { forgetDeletions, saveCalculation, undoDeletion } from './history';
import { readValue } from './readout';
import { createLineRecord } from './lineRecord';
import { check, say } from './speech';
import { ERRAND_MS } from './visits';
import { outcomeText } from './words';

export const calculator = createLineRecord<Line>('calculator', {
  schema: v.pipe(
    v.object(lineEntries),
    v.check((line) => isLine(line)),
  ),
  defaults: EMPTY_LINE,
  migrations: [addLineDrifts, addPhase],
});

/** The result line. A malformed expression has no preview. */
export function resultText({ input }: Line, words: Words): string {
  const outcome = outcomeOf(input);
  return outcome.fault === 'malformed' ? '' : outcomeText(outcome, valueText, words);
}

export function subtotalText({ input }: Line): string {
  const total = runningTotal(input);
  return total ? valueText(total) : '';
}

export const calculatorEditor: LineEditor = {
  ...createLineEditor({
    record: calculator,
    result: ({ input }) => totalPassage(input).words,
    plain({ input }) {
      const { value } = outcomeOf(input);
      return value && valuePlain(value);
    },
    errandMs: ERRAND_MS,
    ownRule: checkKey,
    onEdit(edit, isChange) {
      const { line, event } = edit;
      followEdit(edit);
      if (isChange) forgetDeletions();
      if (event.type === 'result' && !event.repeated) saveCalculation(line.input, event.value);
    },
    undoBeside: undoDeletion,
  }),
  highlight: check,
  read: (inOtherMode) => readLine(calculatorEditor, inOtherMode),
  stopReading: () => stopLine(calculatorEditor),
};

/** The last tap on an entry, and the line that it left. */
let lastReuse: { time: number; line: Line } | undefined;

/** Whether a tap on the history is the second half of one on an entry. The rows may have moved under it. */
export const isSecondTap = (): boolean =>
  lastReuse?.line === calculator.getState() && performance.now() - lastReuse.time < DOUBLE_TAP_MS;

export function reuseResult(entry: HistoryEntry): void {
  if (!isSecondTap())
    calculatorEditor.edit((line, notation) => insert(line, [toPiece(resultOf(entry))], notation));
  lastReuse = { time: performance.now(), line: calculator.getState() };
}

export function reuseExpression({ expression }: HistoryEntry): void {
  calculatorEditor.edit(() => load(expression));
}

export function readAloud(entry: HistoryEntry): void {
  // The entry is not on the display, so there is nothing to highlight.
  const passages = readBack(entry.expression, { value: resultOf(entry) }).map(({ words }) => ({ words }));
  say(passages, { isReading: true });
}

/** A tap on the result. During a reading of the line, it is the nearest way to stop. */
export function readResult(inOtherMode: boolean): void {
  if (isReadingLine()) calculatorEditor.stopReading();
  else readValue(totalPassage(calculator.getState().input), inOtherMode);
}
