import { readAmount, writeAmount, type Amount } from './amount';
import { toFigure, toFixedFigure, type Figure } from './figure';
import type { Token } from './tokens';

/** A reused result as one token. With `places`, it shows as money does: `[956.159~-30.3@2]`. */
export const toPiece = (amount: Amount, places?: number): Token =>
  `[${writeAmount(amount)}${places === undefined ? '' : `@${places}`}]`;

export const pieceAmount = (piece: Token): Amount => readAmount(piece.slice(1, piece.search(/[@\]]/)));

export function pieceFigure(piece: Token): Figure {
  const places = /@(\d)/.exec(piece)?.[1];
  return places ? toFixedFigure(pieceAmount(piece), Number(places)) : toFigure(pieceAmount(piece));
}

/** An input whose piece no longer shows as money, so that a sum with it adds up by eye. */
export const withAllDigits = (input: string): string => input.replace(/@\d/, '');
