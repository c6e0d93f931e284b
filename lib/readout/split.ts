/** Splits a text into parts of at most `limit` characters: at pauses, or failing that at spaces. */
export function splitAtPauses(text: string, limit: number): string[] {
  const parts: string[] = [];
  let rest = text;
  while (rest.length > limit) {
    const head = rest.slice(0, limit);
    const pause = Math.max(head.lastIndexOf(','), head.lastIndexOf('，'));
    const end = (pause >= 0 ? pause : head.lastIndexOf(' ')) + 1 || limit;
    parts.push(rest.slice(0, end));
    rest = rest.slice(end);
  }
  return [...parts, rest];
}
