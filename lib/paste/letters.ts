/** A letter of a script that puts spaces between its words. The gaps are currency signs, and Thai. */
export const LETTER =
  /[A-Za-zÀ-ÖØ-öø-\u058E\u0590-\u060A\u060C-\u09F1\u09F4-\u0DFF\u0E80-\u17DA\u17DC-\u1FFF]/;

/** A character of Thai, Japanese, Chinese or Korean, where a name may start in the middle of a run. */
export const UNSPACED_LETTER = /[\u0E01-\u0E3A\u0E40-\u0E4E\u3005\u3041-\u30FF\u3400-\u9FFF\uAC00-\uD7A3]/;
