import { calculate } from './decimal';
import { valueText } from './figure';
import { tokensText } from './labels';
import { isOneOperand, operandStart } from './operands';
import { endsOperand, tokenize } from './tokens';

/** A longer operand is left out of the note, which has little room. */
const LONGEST_QUOTE = 10;

/** Many people expect `680−15%` to take 15% off. For a line that ends so, says what it does and what would. */
export function percentNote(input: string): string {
  if (!input.endsWith('%')) return '';
  const tokens = tokenize(input);
  const start = operandStart(tokens, tokens.length);
  const operator = tokens[start - 1];
  if ((operator !== '+' && operator !== '−') || !endsOperand(tokens[start - 2])) return '';

  const percentage = tokens.slice(start);
  const share = calculate(percentage).value;
  const factor = calculate([...'100', operator, ...percentage.slice(0, -1)]).value;
  if (!share || !factor) return '';
  const shown = tokensText(percentage);
  const fact = `${shown} is ${valueText(share)}`;

  const before = tokens.slice(0, start - 1);
  if (!isOneOperand(before)) return fact;
  const operand = tokensText(before);
  const form = `${operand.length > LONGEST_QUOTE ? '…' : operand}×${valueText(factor)}%`;
  return `${fact}. For ${shown} ${operator === '+' ? 'more' : 'off'}, use ${form}`;
}
