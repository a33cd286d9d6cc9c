// Turns letters that stand in for digits (O for 0, l for 1) into those digits.
import { IRISH_PLATE } from './formats.js';

const DIGITS = { o: 0, i: 1, l: 1, '|': 1, '!': 1, z: 2, e: 3, s: 5, g: 6, b: 8 };

const WORTH_READING = /\d[oilzesgb|!]|[oilzesgb|]\d|\d\W[oil]{1,4}\b|\b[oil]{1,4}\W\d/i;

const STAND_INS = new RegExp(
  [
    // Inside a number: "077OO9".
    /(?<=\d)(?:[oil]{1,6}|[|!](?=\d\d))(?=[\d])/,
    // At its edge: "O6", "9OO", but not the engine of a "320i".
    /\b[oil]{1,6}(?=\d)/,
    /(?<=\d)(?!(?<=\b\d{3})i\b)[oil]{1,6}\b/,
    // As a group of their own beside one: "O 6", "77 OO", "6 l 2".
    /\b(?:o{1,4}|l[ol]|ol)(?=[ .-]\d)(?<!'ll)/,
    /(?<=\d[ .-])(?:o{1,4}|l[ol]|ol)\b(?!'| clock)/,
    /(?<=\b[\dol][ .-])[il](?=[ .-][\dol]\b)/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'gi',
);

// Plates are full of S, B and Z, so these count only in a long run that starts as phones do.
const LOOSE_RUN = /\b0[\dzesgb]{1,12}(?:[ .-](?=[zesgb]{0,3}\d)[\dzesgb]{1,8}){0,5}\b/gi;
const LOOSE_RUN_MIN_LENGTH = 10;
const PLATE = new RegExp(String.raw`(?<!\w|\d[ .-])(${IRISH_PLATE})(?!\w|[ .-][\dol]{2})`, 'i');

const toDigits = (letters) =>
  letters.replace(/[a-z|!]/gi, (letter) => DIGITS[letter.toLowerCase()]);

const convert = (text) =>
  text
    .replace(STAND_INS, toDigits)
    .replace(LOOSE_RUN, (run) => (run.length < LOOSE_RUN_MIN_LENGTH ? run : toDigits(run)));

export function lookAlikesToDigits(text) {
  if (!WORTH_READING.test(text)) return text;
  // The L of a Limerick plate, 191L12345, is a real letter. Plates land at the odd places.
  return text
    .split(PLATE)
    .map((piece, index) => (index % 2 ? piece : convert(piece)))
    .join('');
}
