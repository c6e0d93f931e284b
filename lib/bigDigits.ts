import type { Radix } from './expression/notation';
import { memoizeEach } from './memoize';

/** A value of up to this many digits is written by the engine. */
const SHORT = 128;

const powerOf = memoizeEach((radix: number) =>
  memoizeEach((digits: number) => BigInt(radix) ** BigInt(digits)),
);

/** The digits of a value that is not negative. Hermes divides once for each digit, so a long one is halved first. */
export function digitsOf(value: bigint, radix: Radix): string {
  const power = powerOf(radix);
  if (value < power(SHORT)) return value.toString(radix);
  let low = SHORT;
  while (value >= power(2 * low)) low *= 2;
  const bits = Math.round(Math.log2(radix)) * low;
  const high = radix === 10 ? value / power(low) : value >> BigInt(bits);
  const rest = radix === 10 ? value - high * power(low) : value & (power(low) - 1n);
  return digitsOf(high, radix) + digitsOf(rest, radix).padStart(low, '0');
}
