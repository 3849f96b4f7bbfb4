import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { foldText, textLength } from './text.js';

test('length counts code points after trimming', () => {
  assert.equal(textLength('  🙂🙂🙂 \n'), 3);
  assert.equal(textLength('   '), 0);
});

for (const [written, typed] of [
  ['São Paulo', 'sao paulo'],
  ['Łódź', 'lodz'],
  ['İstanbul', 'istanbul'],
  ['Straße', 'STRASSE'],
  ['Tromsø', 'tromso'],
  ['Đà  Nẵng ', 'da nang'],
  ['ΟΔΥΣΣΕΑΣ', 'Οδυσσέας'],
  ['St John’s', "st john's"],
  ['Ｔｏｋｙｏ', 'tokyo'],
]) {
  test(`"${typed}" compares equal to "${written}"`, () => {
    assert.equal(foldText(written), foldText(typed));
  });
}

test('marks that make a different word are kept', () => {
  assert.notEqual(foldText('ガス'), foldText('カス'));
  assert.notEqual(foldText('दिल'), foldText('दल'));
});

test('composed and decomposed text fold alike, and folding twice changes nothing', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      assert.equal(foldText(text.normalize('NFD')), foldText(text.normalize('NFC')));
      assert.equal(foldText(foldText(text)), foldText(text));
    }),
    { seed: 64, numRuns: 2000 },
  );
});
