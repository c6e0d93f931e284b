import {
  afterEdit,
  endReading,
  hear,
  pressInCheck,
  startReading,
  stopReading,
  type Check,
} from '@/lib/expression/check';
import { select } from '@/lib/expression/cursor';
import { outcomeOf, subtotalOf } from '@/lib/expression/decimal';
import { openedAt, type Edit, type Key, type Line } from '@/lib/expression/line';
import { DECIMAL } from '@/lib/expression/notation';
import { tokenize } from '@/lib/expression/tokens';
import { placeWords } from '@/lib/readout/events';
import { readBack } from '@/lib/readout/readBack';
import type { LineEditor } from './lineEditor';
import { tell } from './readout';
import { check, hush, say } from './speech';

/* Joins the rules of a check to the clock, the voice and the Calculator's line. */

const advance = (step: (current: Check) => Check): void => check.setState(step, true);

/** The edit that a key makes, if a check has a rule for it. */
export function checkKey(line: Line, key: Key): Edit | undefined {
  const step = pressInCheck(check.getState(), line, key, performance.now());
  if (step) advance(() => step.check);
  return step?.edit;
}

export const followEdit = (edit: Edit): void => advance((current) => afterEdit(current, edit));

export const isReadingLine = (): boolean => check.getState().stage === 'reading';

/** Whether the line was old work when it was first read. Mended, it is old work again once its total is reached. */
let wasOldWork = false;

/** Reads the line back, or carries on from the amount that is being checked. */
export function readLine({ record, settle }: LineEditor, inOtherMode: boolean): void {
  const line = record.getState();
  const { input, phase } = line;
  const started = startReading(check.getState(), line);
  const resumeAt = started.stage === 'reading' && started.resumed ? started.first : undefined;
  const passages = readBack(input, outcomeOf(input), resumeAt);
  if (!resumeAt) wasOldWork = phase !== 'editing';

  function reachTotal(): void {
    // A line with no total is half mended, and its cursor is where the mending goes on.
    if (phase !== 'editing' || subtotalOf(input).fault) return;
    const ended = openedAt(line, tokenize(input).length);
    settle(wasOldWork ? select(ended) : ended);
  }

  say(passages, {
    isReading: true,
    inOtherMode,
    onStart: () => advance(() => started),
    onPassage(passage) {
      advance((current) => hear(current, passage.number, performance.now()));
      if (passage === passages.at(-1)) reachTotal();
    },
    onEnd: (isWhole) => advance((current) => endReading(current, isWhole)),
  });
}

/** Stops a reading. If it was of the line, that starts a check, and the amount just heard is said again. */
export function stopLine({ record, settle }: LineEditor): void {
  if (!isReadingLine()) return hush();
  advance((current) => stopReading(current, performance.now()));
  const [, end = 0] = check.getState().amount ?? [];
  const line = record.getState();
  if (line.phase === 'selected') settle(openedAt(line, line.cursor));
  tell((style) => placeWords(style, openedAt(line, end), DECIMAL));
}
