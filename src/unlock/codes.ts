/** Crockford's base 32, which leaves out the letters that look like digits. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

// Keyboards and mail programs swap hyphens for other dashes, and slip in zero-width spaces.
const SEPARATORS = /[\s\u200b\u2010-\u2015\u2212-]/g;

/** The one spelling of a purchase id or payment reference, however it was typed: `7Q2M-K01D`. */
export function tidyCode(typed: string): string {
  return typed
    .toUpperCase()
    .replace(SEPARATORS, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/.{4}(?=.)/g, '$&-');
}
