/**
 * Rough rules from letters to the mouth model's phones. Each is a pattern and its phones, and at
 * each place in a word the first that matches is used. Patterns have no capturing groups.
 */
type Rules = Record<string, string>;

/** What the Latin letters say in most languages. */
// prettier-ignore
const LATIN: Rules = {
  'ch|[čć]': 'ch', 'sh|[šşśșžż]': 'sh', ph: 'f', th: 't', 'ck|[ckq]': 'k', x: 'k s', ñ: 'n y',
  '[çßs]': 's', '[aàáâãăą]': 'a', '[eèéêëäæęě]': 'e', 'j|y(?=[aeiou])': 'y', '[iyìíîïıý]': 'i',
  '[oòóôõöøåő]': 'o', '[uùúûüůű]': 'u', h: 'hh', '[wł]': 'w', b: 'b', d: 'd', f: 'f', g: 'g',
  l: 'l', m: 'm', n: 'n', p: 'p', r: 'r', t: 't', v: 'v', z: 'z',
};

/** For names and made-up words, which the dictionary lacks. */
// prettier-ignore
const ENGLISH: Rules = {
  '(?<=[aeiouy].*[^aeiou])e(?=[sd]?$)|(?<=[aeiou])g?h(?![aeiou])|^k(?=n)|^w(?=r)': '',
  '[ts]ion': 'sh ah n', tch: 'ch', th: 'th', wh: 'w', qu: 'k w', ng: 'ng', 'c(?=[eiy])': 's',
  'j|d?g(?=e)': 'jh', 'oo|ew|ue': 'uw', 'ee|ea|ie|e?y$|i$': 'iy', 'igh|i(?=[^aeiou]e[sd]?$)': 'ay',
  'a[iy]|ei|a(?=[^aeiou]e[sd]?$)': 'ey', 'oa|ow|o(?=h?$|[^aeiou]e[sd]?$)': 'ow', 'o[iy]': 'oy',
  ou: 'aw', 'a[uw]|o(?=r)': 'ao', '[eiu]r(?![aeiou])': 'er', 'a(?=[hr]|$)|o': 'aa', a: 'ae',
  e: 'eh', i: 'ih', u: 'ah',
};

// prettier-ignore
const FRENCH: Rules = {
  '(?<=^[cdlmst])es$|^es?t$|(?<=...)e[rz]$': 'e', '(?<=[aeiouyéèê].*)es?$|(?<=.)[dpt]?[dstxz]$|h': '',
  ch: 'sh', gn: 'n y', qu: 'k', 'gu(?=[eéèi])': 'g', 'j|g(?=[eéèêiy])': 'sh',
  'c(?=[eéèêiy])|t(?=ion)': 's', '(?<=[aeiouéè])s(?=[aeiouéè])': 'z', 'e?au': 'o', oin: 'w ae',
  'o[iî]': 'w a', 'o[uùû]': 'u', '[ae][nm](?![aeiouéèênm])': 'aa', 'o[nm](?![aeiouéèênm])': 'o',
  '(?:[ae]?i|u)[nm](?![aeiouéèênm])': 'ae', '(?<=[aeu])ill?': 'y', ill: 'i y',
  '[ae][iî](?!l)|[èê]|e(?=[^aeiouéè]{2})': 'eh', '[eœ]u|e': 'uh', '[uû]': 'uw',
};

// prettier-ignore
const GERMAN: Rules = {
  tsch: 'ch', 'sch|^s(?=[pt])': 'sh', '(?<=[aou])ch': 'hh', 'ch|(?<=i)g$': 'sh', 't?z': 't s',
  qu: 'k v', ng: 'ng', v: 'f', w: 'v', '^s(?=[aeiouäöü])': 'z', d$: 't', g$: 'k', b$: 'p',
  '(?<=[aeiouäöü])h': '', '[ae]i': 'ay', '[eä]u': 'oy', au: 'aw', ie: 'i',
  'er$|(?<=[aeiouäöüh])r(?![aeiouäöür])': 'ah', i: 'ih', ä: 'eh', ö: 'er', ü: 'uw',
};

// prettier-ignore
const SPANISH: Rules = {
  ch: 'ch', h: '', ll: 'y', qu: 'k', 'gu(?=[eéií])': 'g', 'j|g(?=[eéií])': 'hh',
  'z|c(?=[eéií])': 's', v: 'b',
};

function readerOf(ownRules: Rules): (word: string) => string {
  const rules = [...Object.entries(ownRules), ...Object.entries(LATIN)];
  const anyRule = new RegExp(rules.map(([pattern]) => `(${pattern})`).join('|'), 'g');
  return (word) =>
    [...word.matchAll(anyRule)]
      .map(([letters, ...groups]) => rules[groups.indexOf(letters)]?.[1])
      // A doubled letter is one sound.
      .filter((phones, index, all) => phones && phones !== all[index - 1])
      .join(' ');
}

/** Pronounces a lowercase word from its letters alone. */
export const SOUND_OUT = {
  english: readerOf(ENGLISH),
  french: readerOf(FRENCH),
  german: readerOf(GERMAN),
  spanish: readerOf(SPANISH),
  other: readerOf({}),
};

export type Language = keyof typeof SOUND_OUT;
