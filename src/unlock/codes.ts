/** Crockford's base 32, which leaves out the letters that look like digits. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** At five bits a character, 100 bits. */
export const PURCHASE_ID_LENGTH = 20;

/** With its dashes, short enough for the reference field of a bank transfer. */
export const REFERENCE_LENGTH = 12;

// Keyboards and mail programs swap hyphens for other dashes, and slip in zero-width spaces.
const withPlainSeparators = (text: string) =>
  text.replace(/[\u2010-\u2015\u2212]/g, '-').replaceAll('\u200b', '');

export const withDashes = (characters: string) => characters.replace(/.{4}(?=.)/g, '$&-');

/** The one spelling of a purchase id or payment reference, however it was typed: `7Q2M-K01D`. */
export function tidyCode(typed: string): string {
  const characters = withPlainSeparators(typed)
    .toUpperCase()
    .replace(/[\s-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return withDashes(characters);
}

const CODE_CHARACTERS = new RegExp(`^[${CODE_ALPHABET}-]+$`);

function isCode(text: string, length: number): boolean {
  return CODE_CHARACTERS.test(text) && text.replaceAll('-', '').length === length;
}

export const isPurchaseId = (text: string) => isCode(text, PURCHASE_ID_LENGTH);
export const isReference = (text: string) => isCode(text, REFERENCE_LENGTH);

/** A lookahead, so that matches can overlap: a word of four letters may stand beside the id. */
const FIVE_GROUPS = /\b(?=((?:\w{4}[\s-]*){4}\w{4})\b)/g;
const FIVE_DASHED_GROUPS = /\w{4}(-\w{4}){4}/g;
const THREE_DASHED_GROUPS = /(?<![\w-])\w{4}-\w{4}-\w{4}(?![\w-])/g;

/** Ordinary words can fall into groups of four too, but have few digits or capitals. */
const codeLikeness = (text: string) => text.replace(/[^\dA-Z]/g, '').length;

/** The purchase id in whatever was typed or pasted, such as a whole receipt. */
export function findPurchaseId(text: string): string | undefined {
  const plain = withPlainSeparators(text);
  const dashed = plain.match(FIVE_DASHED_GROUPS) ?? [];
  const loose = [...plain.matchAll(FIVE_GROUPS)]
    .map(([, found = '']) => found)
    .sort((a, b) => codeLikeness(b) - codeLikeness(a));
  return [text, ...dashed, ...loose].map(tidyCode).find(isPurchaseId);
}

/** The payment references that stand alone, or are spelled with their dashes. */
export function findReferences(text: string): string[] {
  const groups = withPlainSeparators(text).match(THREE_DASHED_GROUPS) ?? [];
  return [...new Set([text, ...groups].map(tidyCode).filter(isReference))];
}
