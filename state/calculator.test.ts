import { keysOf, readCases } from '@/test/support/cases';
import { shownLine } from '@/test/support/editing';
import { calculator, calculatorEditor, resultText, reuseResult } from './calculator';
import { history } from './history';

test.each(readCases('calculator'))('%s', async (script, expression, result, entries) => {
  await Promise.all([calculator.load(), history.load()]);
  for (const key of keysOf(script)) {
    if (/^H\d/.test(key)) reuseResult(history.getState()[key[1] - 1]);
    else calculatorEditor.press(key);
  }
  const line = calculator.getState();
  expect([shownLine(line), resultText(line), history.getState().length]).toEqual([
    expression,
    result,
    Number(entries),
  ]);
});
