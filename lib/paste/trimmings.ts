import { COUNTER, markAt, type Mark } from './marks';

/** Words, then a colon. A scale among them, as in `單位萬元:`, would change the amount, so that is no label. */
const LABEL = /^(?![^:]*(?:[千萬万億亿%]|thousand|illion|\bcents))[^\d:=+−-][^\d:]*:\s*/i;
/** What shops write after a price. */
const SUFFIX =
  /\s*(?:\( ?)?(?:税込み?|税抜き?|税別|[含未][稅税]|整|起|each|ea|TTC|(?:in|ex)[ck]l\.? (?:VAT|tax|GST|MwSt\.?))(?: ?\))?$/i;
const PUNCTUATION = /[.。,、;!?*†‡※\s]/;
const QUOTED = /^["“「]([^]*)["”」]$/;

function withoutPunctuation(text: string): string {
  let end = text.length;
  while (PUNCTUATION.test(text.charAt(end - 1))) end--;
  // 5! may be a factorial.
  return /^\d+!/.test(text) ? text : text.slice(0, end);
}

/** The currencies that a label names, as in `Price in euros:`. A lone letter or a counter names none. */
function currenciesIn(label: string): Mark[] {
  const marks: Mark[] = [];
  for (let at = 0; at < label.length;) {
    const mark = /[a-z]/i.test(label.charAt(at - 1)) ? undefined : markAt(label, at);
    if (mark?.currencies.length && !/^[a-z]$/i.test(mark.text) && !COUNTER.test(mark.text)) marks.push(mark);
    at += mark?.text.length ?? 1;
  }
  return marks;
}

/** A label's bracket says what is counted, as in `Weight (lb):`. Undefined if it says something unknown. */
function marksOf(label: string): Mark[] | undefined {
  const aside = /\((.*)\)/.exec(label)?.[1]?.trim().replace(SUFFIX, '');
  if (!aside) return currenciesIn(label);
  const mark = markAt(aside, 0);
  return mark?.text === aside ? [mark, ...currenciesIn(label)] : undefined;
}

/** A text without what may stand around one amount: quotes, a label, a price's suffix and closing punctuation. */
export function trim(text: string): { bare: string; labelMarks: Mark[] } {
  const unquoted = text.replace(QUOTED, '$1');
  const label = LABEL.exec(unquoted)?.[0] ?? '';
  const labelMarks = marksOf(label);
  const unlabelled = labelMarks ? unquoted.slice(label.length) : unquoted;
  return {
    bare: withoutPunctuation(withoutPunctuation(unlabelled).replace(SUFFIX, '')),
    labelMarks: labelMarks ?? [],
  };
}
