import type { Notation } from '@/lib/expression/notation';
import { isRefusal, refusal, tooLong, type Refusal } from '@/lib/expression/refusals';
import { readOneAmount } from './amounts';
import { cannotPaste } from './cannotPaste';
import { areDashedApart, areOneSum, cellsOf } from './cells';
import { dateOrPhone } from './dates';
import { isNumeral, textOf, type Lexemes } from './lexemes';
import { lex } from './lexer';
import { readList } from './lists';
import type { Pasted, Surroundings, Target } from './pasted';
import { readSum } from './sums';
import { tidy } from './tidy';

/** Room for a full expression's amounts, each with an item's name. A longer text is refused unread. */
const MOST_CHARACTERS = 50_000;

/** A formula starts with `=`, and a sum may end in one. */
function withoutEquals(lexemes: Lexemes): Lexemes {
  const written = lexemes.filter(({ kind }) => kind !== 'break');
  return lexemes.filter(
    (lexeme) => lexeme.text !== '=' || (lexeme !== written[0] && lexeme !== written.at(-1)),
  );
}

function readLexemes(lexemes: Lexemes, target: Target): Pasted | Refusal {
  const { notation } = target;
  const count = lexemes.filter(isNumeral).length;
  if (count > notation.maxLength) return tooLong(notation);
  const cells = cellsOf(lexemes);
  if (count > 1 && cells.length > 1 && !areOneSum(cells))
    return notation.integer ? refusal('listOnBase') : readList(cells, target);
  const line = cells.flatMap((cell) => cell.lexemes);
  if (areDashedApart(cells)) return cannotPaste(textOf(line), 'dashOrMinus');
  return dateOrPhone(line, notation.radix) ?? readOneAmount(line, target) ?? readSum(line, target);
}

/** Reads text, as people copy it, as one amount, a plain sum or a list. Anything else is refused by name. */
export function readPasted(
  copied: string,
  notation: Notation,
  surroundings?: Surroundings,
): Pasted | Refusal {
  if (copied.length > MOST_CHARACTERS) return tooLong(notation);
  const target = { ...surroundings, notation };
  const pasted = readLexemes(withoutEquals(lex(tidy(copied), target)), target);
  return !isRefusal(pasted) && pasted.tokens.length > notation.maxLength ? tooLong(notation) : pasted;
}
