// How closely the text between two groups of digits ties them together.
import { CONNECTOR, CUE, DIVIDER, NUMBER_WORD } from './vocabulary.js';

/** Only a separator, as inside a written number. */
export const BARE = 0;
/** Punctuation that also ends a phrase. */
export const PUNCTUATED = 1;
/** Only words such as "then" and "dash". */
export const CONNECTED = 2;
/** One other word, which belongs to neither number. */
export const FILLED = 3;
const APART = 4;

const ENDS_PHRASE = /[,;.!?:] |[€£$%]| \+ /;
const ENDS_IN = '(?<=(?:ends|ending|eindigt) )(?:in|on|op)';
const MEANINGFUL = `(?<![a-z])(?!(?:${CONNECTOR}|${CUE}|${NUMBER_WORD}|${ENDS_IN})(?![a-z]))[a-z]+`;
const MEANINGFUL_WORDS = new RegExp(MEANINGFUL, 'gi');
const DIVIDING_WORD = new RegExp(`\\b${DIVIDER}\\b`, 'i');
// "385, paint 224" or "450 places, 312": the comma hands the word to one of the numbers.
const ONE_COMMA = /^[^,;]*[,;] [^,;]*$/;

/** The words that say something besides joining or announcing digits. */
export const meaningfulWords = (text) => text.match(MEANINGFUL_WORDS) ?? [];
export const hasMeaningfulWord = (text) => text.search(MEANINGFUL_WORDS) >= 0;

/** The gap holds a word such as "or", which sets two numbers apart. A lone "a" is only a letter. */
export const divides = (gap) =>
  gap.length > 1 && meaningfulWords(gap).some((word) => DIVIDING_WORD.test(word));

export function measureGap(gap) {
  if (gap.includes(' = ')) return APART;
  if (!/[a-z]/i.test(gap)) return ENDS_PHRASE.test(gap) ? PUNCTUATED : BARE;
  const words = meaningfulWords(gap);
  if (words.length === 0) return CONNECTED;
  return words.length === 1 && !ONE_COMMA.test(gap) && !divides(gap) ? FILLED : APART;
}

/** Cuts `groups` wherever `isTied(group, previous)` is false. */
export function chains(groups, isTied) {
  const result = [];
  groups.forEach((group, index) => {
    if (index > 0 && isTied(group, groups[index - 1])) result.at(-1).push(group);
    else result.push([group]);
  });
  return result;
}
