// Latin letters that have no Unicode decomposition.
const LETTER_REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
};
const PLAIN_NAME_PATTERN = /^[A-Za-z]+(?: [A-Za-z]+)*$/;

/** Lowercase words without accents or punctuation, joined by single spaces. */
export function normalizeName(name) {
  if (PLAIN_NAME_PATTERN.test(name)) return name.toLowerCase();
  return name
    .replace(/['’‘ʼʻ`´™]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\ufe0f/g, '')
    .replace(/[ßæœþøłđðħı]/g, letter => LETTER_REPLACEMENTS[letter])
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}
