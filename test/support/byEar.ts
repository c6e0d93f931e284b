import { RECEIPT } from './cases';

/** The receipt, with 215.4 mistyped. */
export const SLIPPED = RECEIPT.join('+').replace('215.4', '251.4');

const ENGLISH =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const VALUES = {
  ...Object.fromEntries(ENGLISH.map((word, value) => [word, value])),
  ...Object.fromEntries(
    'twenty thirty forty fifty sixty seventy eighty ninety'
      .split(' ')
      .map((word, at) => [word, 20 + 10 * at]),
  ),
  ...Object.fromEntries([...'零一二三四五六七八九'].map((word, value) => [word, value])),
  兩: 2,
};
const PLACES = { hundred: 100, thousand: 1000, 十: 10, 百: 100, 千: 1000 };

/** The number, below 10,000, that a listener writes down from an utterance in either language. */
export function numberIn(utterance) {
  const [whole, fraction = []] = utterance
    .split(/point|點/)
    .map((part) => (part.match(/[a-z]+|[^a-z]/g) ?? []).filter((word) => word in VALUES || word in PLACES));
  let [total, pending] = [0, 0];
  for (const word of whole) {
    if (word in VALUES) pending += VALUES[word];
    else [total, pending] = [total + (pending || 1) * PLACES[word], 0];
  }
  return `${total + pending}${fraction.length ? '.' : ''}${fraction.map((word) => VALUES[word]).join('')}`;
}

/**
 * Checks the line against the receipt, mends the wrong amount and asks for the total, knowing only
 * what is heard. `hear` lets the next utterance finish, and gives its text.
 */
export async function mendByEar({ tap, type, hear }) {
  await tap('calculator-speak');
  let [index, heard] = [0, numberIn(await hear())];
  while (heard === RECEIPT[index]) [index, heard] = [index + 1, numberIn(await hear())];

  await type('←');
  const stoppedOn = numberIn(await hear());
  if (stoppedOn !== heard) throw new Error(`Stopped on ${stoppedOn}, not on ${heard}`);
  await type(`${'⌫'.repeat(stoppedOn.length)} ${RECEIPT[index]}`);
  await tap('calculator-result-speak');
  return numberIn(await hear());
}
