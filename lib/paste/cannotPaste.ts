import { isRefusal, refusal, type Reason, type Refusal } from '@/lib/expression/refusals';

const QUOTE_LENGTH = 16;

/** Refuses a paste, quoting the part at fault. */
export function cannotPaste(part: string, reason: Reason, ...details: string[]): Refusal {
  const characters = [...part];
  const quote = characters.length > QUOTE_LENGTH ? `${characters.slice(0, QUOTE_LENGTH).join('')}…` : part;
  return refusal(reason, quote, ...details);
}

/** Reads each item in turn, and stops at the first that is refused. */
export function allOrRefusal<Item, Read extends object>(
  items: readonly Item[],
  read: (item: Item) => Read | Refusal,
): Read[] | Refusal {
  const all: Read[] = [];
  for (const item of items) {
    const one = read(item);
    if (isRefusal(one)) return one;
    all.push(one);
  }
  return all;
}
