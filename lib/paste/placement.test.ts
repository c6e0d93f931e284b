import { DECIMAL } from '@/lib/expression/notation';
import { shownLine, typed } from '@/test/support/editing';
import { paste } from './paste';

test.each([
  ['100 +', '36', '100+36'],
  ['100', '+ 5', '100+5'],
  ['1 + 9 ← ←', '*2', '1×2+9'],
  ['2 + 3 =', '7', '7'],
  ['2 + 3 =', '*2', '5×2'],
  ['120 + 35.5 =', '+$250.00', '250.00'],
  ['19.99', '$25', '25'],
  ['− 5', '1e3', '1,000'],
  ['12 ←', '3+4', '3+4'],
  ['2 ×', '3+4', '2×(3+4)'],
  ['2 ×', '(3+4', '2×(3+4)'],
  ['2 ×', '3+4+', '2×(3+4)+'],
  ['2 −', '-5%', '2−−5%'],
  ['2 +', '+5', '2+5'],
  // Refused.
  ['( 2 )', '3', '(2)'],
  ['1 + 2', '3', '1+2'],
  ['1 + 2', '-3', '1+2'],
  ['1 + 2 ←', '3', '1+2'],
  ['12 ←', '+3', '12'],
  ['2 −', '+5', '2−'],
])('after %s, pasting %s shows %s', (script, text, expression) => {
  expect(shownLine(paste(typed(script).line, text, DECIMAL).line)).toBe(expression);
});
