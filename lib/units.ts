import { FIRST_UNITS, UNIT_IDS, UNITS, type Category, type UnitId, type UnitPair } from '@/constants/units';
import { inProportion, readUnmarked, type Amount } from './expression/amount';
import { inRange } from './expression/decimal';
import type { Outcome } from './expression/evaluate';
import { toFigure, type Figure } from './expression/figure';
import { memoizeEach } from './memoize';

const UNIT_DIGITS = 12;
/** All that the factors of ping, fen and jia hold against each other: 1 jia is 2,934 ping. */
const LAND_DIGITS = 6;

export const unitsOf = (category: Category): UnitId[] =>
  UNIT_IDS.filter((id) => UNITS[id].category === category);

const factorOf = memoizeEach((id: UnitId) => readUnmarked(UNITS[id].toBase));

const isPingToLand = (ping: UnitId, land: UnitId): boolean =>
  ping === 'ping' && (land === 'fen' || land === 'jia');

export function convertUnit(amount: Outcome<Amount>, from: UnitId, to: UnitId): Outcome<Figure> {
  if (amount.fault) return amount;
  const { value, fault } = inRange(inProportion(amount.value, factorOf(from), factorOf(to)));
  if (fault) return { fault };
  const isLand = isPingToLand(from, to) || isPingToLand(to, from);
  return { value: toFigure(value, isLand ? LAND_DIGITS : UNIT_DIGITS) };
}

export interface UnitChoice extends UnitPair {
  category: Category;
  /** The pair that each category had when it was left. */
  pairs: Partial<Record<Category, UnitPair>>;
}

export function withCategory(
  { category: left, fromUnit, toUnit, pairs }: UnitChoice,
  category: Category,
): UnitChoice {
  const remembered = { ...pairs, [left]: { fromUnit, toUnit } };
  return { category, ...(remembered[category] ?? FIRST_UNITS[category]), pairs: remembered };
}

/** Puts a unit on one side. If it is on the other already, the two swap. */
export const withUnit = ({ fromUnit, toUnit }: UnitPair, side: keyof UnitPair, id: UnitId): UnitPair =>
  side === 'fromUnit'
    ? { fromUnit: id, toUnit: id === toUnit ? fromUnit : toUnit }
    : { fromUnit: id === fromUnit ? toUnit : fromUnit, toUnit: id };
