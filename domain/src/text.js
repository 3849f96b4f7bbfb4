/** Length as people count it here: Unicode code points, so an emoji is one. */
export const textLength = (text) => [...text.trim()].length;

// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ß: 'ss',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};
const UNSPLIT_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Marks in other
// scripts (Devanagari vowels, Japanese voicing) make a different word, so they stay.
const ACCENT = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]/g;

/** The form in which names are compared: no case, no accents, single spaces. */
export const foldText = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT, '')
    .replace(UNSPLIT_LETTER, (letter) => PLAIN_LETTERS[letter])
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
