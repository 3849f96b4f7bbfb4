// Shorter words are one edit away from too many places.
const MIN_LENGTH = 4;
const MAX_LENGTH = 30;

const ALPHABETS = [
  [/\p{Script=Cyrillic}/u, 'абвгдежзиклмнопрстуфхцчшщъыьэюяієґјљњћђџ'],
  [/\p{Script=Greek}/u, 'αβγδεζηθικλμνξοπρστυφχψω'],
  [/\p{Script=Latin}/u, 'abcdefghijklmnopqrstuvwxyz'],
];

/** Every spelling one dropped, added, wrong or swapped letter away from a search key. */
export function oneEditAway(key) {
  if (key.length < MIN_LENGTH || key.length > MAX_LENGTH) return [];
  const alphabet = ALPHABETS.find(([script]) => script.test(key))?.[1] ?? '';
  const letters = [...key];
  const spellings = new Set();
  for (let at = 0; at <= letters.length; at++) {
    const head = letters.slice(0, at).join('');
    const [first = '', second = '', ...others] = letters.slice(at);
    const tail = others.join('');
    spellings.add(head + second + tail).add(head + second + first + tail);
    for (const letter of `${alphabet} `) {
      spellings.add(head + letter + second + tail).add(head + letter + first + second + tail);
    }
  }
  spellings.delete(key);
  return [...spellings];
}
