const FULL_WIDTH_OFFSET = 0xfee0;

/**
 * Rewrites the look-alike forms of digits, spaces and signs as plain ones. Unicode normalisation
 * of the whole text would go too far: it turns 2² into 22. A minus sign and a dash stay apart from the
 * hyphen, as the one is never in a date and the other often makes a range.
 */
export function tidy(text: string): string {
  return text
    .replace(/[\u00AD\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g, '')
    .replace(/[\uFF01-\uFF5E]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .replace(/[\u3380-\u33DF\uFE50-\uFE6B\uFFE0-\uFFE6]/g, (variant) => variant.normalize('NFKC'))
    .replace(/[\u2010-\u2012]/g, '-')
    .replace(/[\u2014\u2015]/g, '–')
    .replace(/[✕✖⨯∗⋅]\uFE0F?/g, '×')
    .replace(/[∕⁄]/g, '/')
    .replace(/[’ʼ]/g, "'")
    .replace(/\s+/g, (space) => (/[\t\n\r\u2028\u2029]/.test(space) ? '\n' : ' '))
    .replace(/\b([A-Z]{1,3}) \$/g, '$1$$')
    .replace(/^\s*=?\s*|\s*=?\s*$/g, '');
}
