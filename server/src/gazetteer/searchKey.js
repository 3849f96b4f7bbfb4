import { foldText } from '@local-chess/domain';

const SHORT_FORMS = new Map([
  ['saint', 'st'],
  ['sankt', 'st'],
  ['sainte', 'ste'],
  ['fort', 'ft'],
  ['mount', 'mt'],
]);

/** The form in which place names are indexed and typed text is looked up. */
export const searchKey = (text) =>
  foldText(text)
    .replace(/[.'`ʻʼʾʿ]/g, '')
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter(Boolean)
    .map((word) => SHORT_FORMS.get(word) ?? word)
    .join(' ');
