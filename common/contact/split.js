// Finds a phone number that the latest text completes.
import { hasCue } from './cues.js';
import { chains, hasMeaningfulWord, meaningfulWords } from './gaps.js';
import { areNeighbours, assignRoles, digitsOf, is, isFirm, isLoose, isMoment } from './groups.js';
import {
  hasPrefix,
  isMobile,
  isNational,
  MAX_DIGITS,
  MIN_DIGITS,
  MIN_DIGITS_SCATTERED,
} from './shapes.js';
import { SEQUENCE_WORD } from './vocabulary.js';

const SEQUENCE = new RegExp(`\\b${SEQUENCE_WORD}\\b`, 'i');
const SEQUENCE_BEFORE = new RegExp(`\\b${SEQUENCE_WORD}\\b[^.!?]{0,20}$`, 'i');
const SPEAKS_OF_CODE = /code\b|\bpin\b/i;
const MONEY_OR_SHARE = /[€£$%]/;
const TIME_OR_YEAR = /^(?:(?:[01]\d|2[0-3])[0-5][05]|20[0-3]\d)$/;
const ROUND_AMOUNT = /^[1-9]\d{0,3}[05]$/;
const LONG_GROUP = 5;
const SHORT_GROUP = 2;
const FEW_WORDS = 4;

const isRoundTime = (groups) => groups.every(is('time')) && /[05]$/.test(groups.at(-1).digits);

/** In a sentence, most loose numbers are counts. A piece is long, prefixed, or the main point. */
function standsOut(text, loose) {
  const [first] = loose;
  const digits = digitsOf(loose);
  if (hasPrefix(first) && digits.length > 1) return true;
  if (loose.some((group) => group.digits.length >= LONG_GROUP)) return true;
  if (digits.length > SHORT_GROUP) {
    return SEQUENCE.test(text) || hasCue(text) || meaningfulWords(text).length <= FEW_WORDS;
  }
  const after = text.slice(loose.at(-1).start);
  return SEQUENCE_BEFORE.test(first.gap) && !hasMeaningfulWord(after);
}

/**
 * The groups that could be part of a number. A text with nothing else to say is `bare`, and then
 * a "34.56" or a "2019" counts too.
 */
export function readPiece(reading) {
  const { text } = reading;
  assignRoles(reading);
  const groups = reading.groups.filter((group) => !isFirm(group));
  if (groups.length === 0 || isRoundTime(groups)) return { text, groups: [], bare: false };
  const isLabelled = groups.some(is('label')) && !hasCue(text) && !SEQUENCE.test(text);
  if (!isLabelled && !hasMeaningfulWord(text) && !MONEY_OR_SHARE.test(text)) {
    return { text, groups, bare: true };
  }
  // The word before "56 78" does not explain half of it.
  const loose = chains(groups, (group) => group.gap.length === 1)
    .filter((run) => run.some(isLoose))
    .flat();
  return { text, groups: loose.length > 0 && standsOut(text, loose) ? loose : [], bare: false };
}

const isDeliberate = ({ bare, text }) => bare || hasCue(text) || SEQUENCE.test(text);

/** A correction, a choice or a haggle: "214", "215"; "1730", "1745"; "500", "450". */
function areAlternatives(pieces) {
  const values = pieces.map((piece) => digitsOf(piece.groups));
  return (
    values.every((value) => TIME_OR_YEAR.test(value)) ||
    values.every((value) => ROUND_AMOUNT.test(value)) ||
    pieces.every((piece) => piece.groups.every(is('emergency'))) ||
    values.slice(1).every((value, index) => {
      const previous = values[index];
      return value.length > 1 && (value === previous || areNeighbours(previous, value));
    })
  );
}

function isNumber(pieces, talk) {
  const groups = pieces.flatMap((piece) => piece.groups);
  const digits = digitsOf(groups);
  if (digits.length < MIN_DIGITS || digits.length > MAX_DIGITS) return false;
  if (isMobile(digits)) return true;
  if (areAlternatives(pieces) || !(talk.phone || groups.some(isLoose))) {
    return false;
  }
  if (hasPrefix(groups[0])) {
    if (pieces.every(isDeliberate)) return digits.length >= MIN_DIGITS_SCATTERED;
    return groups[0].hasPlus ? digits.length > MIN_DIGITS_SCATTERED : isNational(digits);
  }
  if (talk.phone) return pieces.every(isDeliberate);
  return !talk.code && pieces.every((piece) => piece.bare);
}

/** A start dressed as something else ("bay 0612") counts if the whole is a mobile number. */
function completesDressedStart(piece, earlierReadings) {
  const groups = earlierReadings.flatMap((reading) => reading.groups);
  let digits = digitsOf(piece.groups);
  for (let index = groups.length - 1; index >= 0 && digits.length < MAX_DIGITS; index -= 1) {
    digits = groups[index].digits + digits;
    const start = groups.slice(index);
    if (isMobile(digits) && (start.some(isLoose) || !start.some(isMoment))) return true;
  }
  return false;
}

/** Takes a piece with groups, and the readings of the earlier texts, oldest first. */
export function completesPhone(piece, earlierReadings) {
  const texts = [...earlierReadings, piece].map(({ text }) => text);
  const talk = { phone: texts.some(hasCue), code: texts.some((text) => SPEAKS_OF_CODE.test(text)) };
  const earlier = earlierReadings.map(readPiece).filter(({ groups }) => groups.length > 0);
  return (
    earlier.some((_, start) => {
      const pieces = earlier.slice(start);
      const reversed = digitsOf([piece, ...pieces].flatMap(({ groups }) => groups));
      return isNumber([...pieces, piece], talk) || isMobile(reversed);
    }) ||
    (piece.bare && completesDressedStart(piece, earlierReadings))
  );
}
