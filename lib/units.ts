import { UNIT_IDS, UNITS, type Category, type UnitId } from '@/constants/units';
import { inProportion, readUnmarked, type Amount } from './expression/amount';
import { inRange } from './expression/decimal';
import type { Outcome } from './expression/evaluate';
import { toFigure, type Figure } from './expression/figure';

const UNIT_DIGITS = 12;
/** All that the factors of ping, fen and jia hold against each other: 1 jia is 2,934 ping. */
const LAND_DIGITS = 6;

export const unitsOf = (category: Category): UnitId[] =>
  UNIT_IDS.filter((id) => UNITS[id].category === category);

const isPingToLand = (ping: UnitId, land: UnitId): boolean =>
  ping === 'ping' && (land === 'fen' || land === 'jia');

export function convertUnit(amount: Outcome<Amount>, from: UnitId, to: UnitId): Outcome<Figure> {
  if (amount.fault) return amount;
  const { value, fault } = inRange(
    inProportion(amount.value, readUnmarked(UNITS[from].toBase), readUnmarked(UNITS[to].toBase)),
  );
  if (fault) return { fault };
  const isLand = isPingToLand(from, to) || isPingToLand(to, from);
  return { value: toFigure(value, isLand ? LAND_DIGITS : UNIT_DIGITS) };
}
