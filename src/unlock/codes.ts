/** Crockford's base 32, which leaves out the letters that look like digits. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** At five bits a character, 100 bits. */
export const PURCHASE_ID_LENGTH = 20;

/** With its dashes, short enough for the reference field of a bank transfer. */
export const REFERENCE_LENGTH = 12;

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

function isCode(text: string, length: number): boolean {
  return new RegExp(`^[${CODE_ALPHABET}]{${length}}$`).test(text.replaceAll('-', ''));
}

export const isPurchaseId = (text: string) => isCode(text, PURCHASE_ID_LENGTH);
export const isReference = (text: string) => isCode(text, REFERENCE_LENGTH);
