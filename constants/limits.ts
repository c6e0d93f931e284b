/** Significant digits of decimal arithmetic, and the most digits in one typed number. */
export const PRECISION = 34;
/** Significant digits on the display. */
export const SHOWN_DIGITS = 16;
/** A result's decimal exponent lies within plus or minus this. */
export const MAX_EXPONENT = 999;
export const MAX_LENGTH = 1000;
export const MAX_BASE_LENGTH = 4096;
export const HISTORY_SIZE = 8;
export const RECENT_CURRENCIES = 5;
