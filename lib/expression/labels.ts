import { figureText } from './figure';
import { DECIMAL, type Notation } from './notation';
import { pieceFigure } from './pieces';
import { isDigit, isPiece, touches, type Tokens } from './tokens';

/** The text that shows each token. A thousands comma, or an automatic `×`, rides on the token after it. */
export function tokenLabels(tokens: Tokens, notation: Notation): string[] {
  const labels = tokens.slice();
  for (let start = 0, end = 1; start < tokens.length; start = end++) {
    const token = tokens[start];
    if (isDigit(token)) {
      while (isDigit(tokens[end])) end++;
      if (!notation.integer && tokens[start - 1] !== '.') {
        for (let index = end - 3; index > start; index -= 3) labels[index] = `,${tokens[index]}`;
      }
    } else if (isPiece(token)) labels[start] = figureText(pieceFigure(token));
    if (touches(tokens[start - 1], token)) labels[start] = `×${labels[start]}`;
  }
  return labels;
}

/** A decimal expression as it is shown. */
export const tokensText = (tokens: Tokens): string => tokenLabels(tokens, DECIMAL).join('');
