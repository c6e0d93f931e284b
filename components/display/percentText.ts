import type { Words } from '@/constants/words/en';
import { percentNote } from '@/lib/expression/percentNote';
import { memoizeLast } from '@/lib/memoize';
import { emWidth } from '@/lib/theme/textWidth';

/** The note on a line's percentage, if it needs one: in full, or briefly if a row of `ems` is too short for that. */
export const percentText = memoizeLast((input: string, ems: number, { display }: Words): string => {
  const note = percentNote(input);
  if (!note) return '';
  const figures = [note.percentage, note.share, note.form] as const;
  const full = (note.isAdded ? display.percentMore : display.percentOff)(...figures);
  return emWidth(full) <= ems ? full : display.percentBriefly(...figures);
});
