import { memoizeEach } from './memoize';

/** A value of up to this many digits is written by the engine. */
const SHORT = 256;

const powerOf = memoizeEach((radix: number) =>
  memoizeEach((digits: number) => BigInt(radix) ** BigInt(digits)),
);

/** The digits of a value that is not negative. Hermes divides once for each digit, so a long one is halved first. */
export function digitsOf(value: bigint, radix: number): string {
  const power = powerOf(radix);
  if (value < power(SHORT)) return value.toString(radix);
  let low = SHORT;
  while (value >= power(2 * low)) low *= 2;
  const high = value / power(low);
  return digitsOf(high, radix) + digitsOf(value - high * power(low), radix).padStart(low, '0');
}
