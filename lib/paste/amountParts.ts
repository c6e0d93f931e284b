import { isNumeral, isWordOrMark, type Lexeme, type Lexemes } from './lexemes';
import { isMoney } from './marks';
import { EVERYDAY_NAME } from './vocabulary';

export interface AmountParts {
  before: Lexemes;
  /** The number with its marks, its sign, and an account's brackets. */
  core: Lexemes;
  after: Lexemes;
}

const isPlainCurrency = ({ mark, text }: Lexeme): boolean => isMoney(mark) && !EVERYDAY_NAME.test(text);

/** Of the everyday names, only the rand's and the franc's stand before their number. */
function leads(lexeme: Lexeme, next?: Lexeme): boolean {
  const { token, text } = lexeme;
  return (
    token === '+' ||
    token === '−' ||
    token === '(' ||
    isPlainCurrency(lexeme) ||
    (/^(?:R|Fr)$/.test(text) && !next?.mark)
  );
}

function coreEnd(lexemes: Lexemes, start: number, number: number): number {
  let isOpen = lexemes.slice(start, number).some(({ token }) => token === '(');
  let isMarked = false;
  for (let end = number + 1; ; end++) {
    const [lexeme, next] = [lexemes[end], lexemes[end + 1]];
    if (!lexeme) return end;
    const { mark, token, gap } = lexeme;
    // On a line of its own, `In stock` starts with no inch.
    const isFirstMark = mark && !isMarked && !(gap === 'break' && isWordOrMark(next));
    if (isFirstMark || isPlainCurrency(lexeme)) isMarked = true;
    else if (token === ')' && isOpen) isOpen = false;
    else if (token === '−' ? gap && isWordOrMark(next) : token !== '%') return end;
  }
}

/** Parts a text with one number into the amount and the words around it; undefined if it has more, or none. */
export function partsOf(lexemes: Lexemes): AmountParts | undefined {
  if (lexemes.filter(isNumeral).length !== 1) return undefined;
  const number = lexemes.findIndex(isNumeral);
  let start = number;
  for (let lexeme; (lexeme = lexemes[start - 1]) && leads(lexeme, lexemes[start]);) start--;
  const end = coreEnd(lexemes, start, number);
  return { before: lexemes.slice(0, start), core: lexemes.slice(start, end), after: lexemes.slice(end) };
}
