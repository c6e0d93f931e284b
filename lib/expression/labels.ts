import { valueText } from './figure';
import type { Notation } from './notation';
import { isDigit, isPiece, pieceValue, type Tokens } from './tokens';

/** The text that shows each token. A thousands comma rides on the digit after it. */
export function tokenLabels(tokens: Tokens, notation: Notation): readonly string[] {
  if (notation.integer) return tokens;
  const labels = tokens.map((token) => (isPiece(token) ? valueText(pieceValue(token)) : token));
  for (let start = 0; start < tokens.length; start++) {
    let end = start;
    while (isDigit(tokens[end])) end++;
    if (tokens[start - 1] !== '.') {
      for (let index = end - 3; index > start; index -= 3) labels[index] = `,${tokens[index]}`;
    }
    start = end;
  }
  return labels;
}
