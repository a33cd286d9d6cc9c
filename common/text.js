import { countGraphemes } from 'unicode-segmenter/grapheme';

// Cyrillic and Greek capitals that look like Latin ones, and Latin ones whose stroke is no accent.
const LOOK_ALIKES = 'АВЕКМНОРСТУХІЈЅΑΒΕΖΗΙΚΜΝΟΡΤΥΧØŁĐ';
const LATIN_SHAPES = 'ABEKMHOPCTYXIJSABEZHIKMNOPTYXOLD';
const LOOK_ALIKE = new RegExp(`[${LOOK_ALIKES}]`, 'g');
const PRINTABLE_ASCII = /^[ -~]*$/;

/** Counts as a person does: an emoji, or a letter with its accents, is one character. */
export const countCharacters = (text) =>
  PRINTABLE_ASCII.test(text) ? text.length : countGraphemes(text);

/** Control characters other than tabs and line ends, and halves of a surrogate pair. */
export const hasControlCharacter = (text) => /[^\P{Cc}\t\n\r]|\p{Cs}/u.test(text);

/** True when there is nothing to see, however many spaces and invisible characters there are. */
export const isBlank = (text) => !/[^\s\p{Default_Ignorable_Code_Point}\u2800]/u.test(text);

/** Upper case, without accents or full-width forms, and with look-alike letters made Latin. */
export const foldToLatinCapitals = (text) =>
  text
    // Accents go first as well, since normalising a long stack of them takes quadratic time.
    .replace(/\p{M}/gu, '')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toUpperCase()
    .replace(LOOK_ALIKE, (letter) => LATIN_SHAPES[LOOK_ALIKES.indexOf(letter)]);
