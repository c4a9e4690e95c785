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

/** Lowercase words without accents or punctuation, joined by single spaces. */
export function normalizeName(name) {
  return name
    .replace(/['’‘ʼʻ`´™]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\ufe0f/g, '')
    .replace(/[ßæœþøłđðħı]/g, letter => LETTER_REPLACEMENTS[letter])
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}
