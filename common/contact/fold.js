import { foldToLatinCapitals } from '../text.js';

const NEEDS_FOLDING = /[^ -~]| {2}/;
const NOT_ASCII = /[^\0-~]+/g;
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Cf}]/gu;
const DECIMAL_DIGIT = /\p{Nd}/u;
const LETTER = /\p{L}/u;
const DASH = /[\p{Pd}\u2212]/u;
const SPACED_LETTERS = /\b[a-z](?:[ .-][a-z]\b){2,60}/gi;

/** Digits that Unicode neither decomposes nor files as decimal, each row from 0 up. */
const DIGIT_ROWS = [
  '⓿❶❷❸❹❺❻❼❽❾❿',
  '🄋➀➁➂➃➄➅➆➇➈➉',
  '🄌➊➋➌➍➎➏➐➑➒➓',
  '⭕⓵⓶⓷⓸⓹⓺⓻⓼⓽🔟',
  '〇一二三四五六七八九',
  '零',
];
const SYMBOLS = new Map([
  ...DIGIT_ROWS.flatMap((row) => [...row].map((digit, value) => [digit, String(value)])),
  ...Object.entries({ '’': "'", '➕': '+', '。': '.', '🅾': 'O' }),
]);

/** Every script keeps its decimal digits in rows of ten that start at zero. */
function decimalValue(digit) {
  const codePoint = digit.codePointAt(0);
  let first = codePoint;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(first - 1))) first -= 1;
  return (codePoint - first) % 10;
}

function toAscii(character) {
  if (SYMBOLS.has(character)) return SYMBOLS.get(character);
  if (LETTER.test(character)) return 'Q';
  if (DECIMAL_DIGIT.test(character)) return decimalValue(character);
  return DASH.test(character) ? '-' : character;
}

function foldRun(run) {
  const folded = foldToLatinCapitals(run)
    .replace(INVISIBLE, '')
    .replace(/[^\0-~]/gu, toAscii);
  return run === run.toUpperCase() ? folded : folded.toLowerCase();
}

// Accented letters and a phone keyboard's apostrophe are in most French messages.
const COMMON_RUNS = new Map([...'àâçéèêëîïôöùûüÀÇÉ’€£°'].map((run) => [run, foldRun(run)]));

/**
 * The text as the eye reads it: every digit and letter is ASCII (a letter with no Latin shape
 * becomes Q), nothing is invisible, spaces are single and "z e r o" is one word. Case is kept,
 * since it tells a plate from a word.
 */
export function fold(text) {
  const ascii = NEEDS_FOLDING.test(text)
    ? text
        .replace(NOT_ASCII, (run) => COMMON_RUNS.get(run) ?? foldRun(run))
        .replace(/\s{2,}|[^\S ]/g, ' ')
    : text;
  return ascii.replace(SPACED_LETTERS, (letters) => letters.replaceAll(letters[1], ''));
}
