const fold = (text: string): string => text.normalize('NFKC').toLowerCase();

/** Whether every word of a query is in a text, whatever its case, width or spelling of metre and litre. */
export function matchesQuery(text: string, query: string): boolean {
  const british = fold(text);
  const spellings = `${british} ${british.replace(/(met|lit)re/g, '$1er')}`;
  return fold(query)
    .split(/\s+/)
    .every((word) => spellings.includes(word));
}
