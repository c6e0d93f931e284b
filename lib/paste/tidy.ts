const FULL_WIDTH_OFFSET = 0xfee0;

/** No-break and thin spaces, which are there to hold a number together. */
const BINDING_SPACE = /^[\u00A0\u2007\u2009\u202F]$/;

/** Between digits the kind of space matters: a binding one groups them, and a wide one parts them. */
function plainSpace(space: string, at: number, text: string): string {
  if (!/\d\d/.test(text.charAt(at - 1) + text.charAt(at + space.length))) return ' ';
  return BINDING_SPACE.test(space) ? '\u00A0' : ' '.repeat(Math.min(space.length, 2));
}

/**
 * Rewrites the look-alike forms of digits, spaces, line breaks and signs as plain ones. Unicode normalisation
 * of the whole text would go too far: it turns 2² into 22. A minus sign and a dash stay apart from the
 * hyphen, as the one is never in a date and the other often makes a range.
 */
export function tidy(text: string): string {
  return text
    .replace(/[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069\uFE0F\uFEFF]/g, '')
    .replace(/[\uFF01-\uFF5E]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .replace(/[\u3380-\u33DF\uFE50-\uFE6B\uFFE0-\uFFE6]/g, (variant) => variant.normalize('NFKC'))
    .replace(/[\u2010-\u2012]/g, '-')
    .replace(/[\u2014\u2015\u2500]/g, '–')
    .replace(/[\u02D7\u207B\u2796]/g, '−')
    .replace(/[✕✖⨯∗⋅]/g, '×')
    .replace(/[∕⁄]/g, '/')
    .replace(/[’ʼ]/g, "'")
    .replace(/〜/g, '~')
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/[^\S\t\n]+/g, plainSpace)
    .replace(/^ ?[•・]/gm, '');
}
