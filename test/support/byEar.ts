import { RECEIPT } from './cases';

/** A bill in which 98 should be 89, for 2,274.45. */
export const BILL = '129+85+42.5+310+18.75+98+240+7+56.2+1200+33+64';

/** The receipt, with two amounts mistyped and one left out. */
export const SLIPPED = RECEIPT.join('+')
  .replace('215.4', '251.4')
  .replace('42.42', '4.42')
  .replace('+64.2', '');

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
 * Checks the line against the receipt and mends it, knowing only what is heard. Gives the total.
 * `hear` waits for the next utterance to end, and gives its text.
 */
export async function mendByEar({ type, hear, pause }) {
  async function expectToHear(amount) {
    const words = await hear();
    if (numberIn(words) !== amount) throw new Error(`Heard "${words}", not ${amount}`);
  }

  await type('S');
  await expectToHear(String(RECEIPT.length - 1));
  for (let index = 0; index < RECEIPT.length; index++) {
    const heard = numberIn(await hear());
    if (heard === RECEIPT[index]) continue;
    await pause(500);
    await type('S');
    await expectToHear(heard);
    if (heard === RECEIPT[index + 1]) {
      await type('← ←');
      await expectToHear(RECEIPT[index - 1]);
      await type(`+ ${RECEIPT[index--]}`);
    } else await type(RECEIPT[index]);
    await type('S');
    index--;
  }
  return numberIn(await hear());
}
