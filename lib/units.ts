import { UNIT_IDS, UNITS, type Category, type UnitId } from '@/constants/units';
import { Decimal, scale } from './expression/decimal';
import type { Outcome } from './expression/evaluate';
import { toFigure, type Figure } from './expression/figure';

const UNIT_DIGITS = 12;
/** All that the factors of ping, fen and jia hold against each other: 1 jia is 2,934 ping. */
const LAND_DIGITS = 6;

export const unitsOf = (category: Category): UnitId[] =>
  UNIT_IDS.filter((id) => UNITS[id].category === category);

const isPingToLand = (ping: UnitId, land: UnitId): boolean =>
  ping === 'ping' && (land === 'fen' || land === 'jia');

export function convertUnit(amount: Outcome<string>, from: UnitId, to: UnitId): Outcome<Figure> {
  if (amount.fault) return amount;
  const { value, fault } = scale(amount.value, UNITS[from].toBase, UNITS[to].toBase);
  if (fault) return { fault };
  const isLand = isPingToLand(from, to) || isPingToLand(to, from);
  const trusted = isLand ? new Decimal(value).toSignificantDigits(LAND_DIGITS).toString() : value;
  return { value: toFigure(trusted, UNIT_DIGITS) };
}
