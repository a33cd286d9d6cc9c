// Finds a phone number that the latest text completes.
import { hasCue } from './cues.js';
import { meaningfulWords } from './gaps.js';
import { areNeighbours, assignRoles, digitsOf, isFirm, isLoose } from './groups.js';
import { hasPrefix, isMobile, MAX_DIGITS, MIN_DIGITS, MIN_DIGITS_SCATTERED } from './shapes.js';

const ENDING =
  /\b(?:then|ends?|ending|last|rest|puis|ensuite|fin|finit|termine|derniers?|reste|dan|daarna|eindigt|laatste)\b/i;
const SPEAKS_OF_CODE = /code\b|\bpin\b/i;
const TIME_OR_YEAR = /^(?:(?:[01]\d|2[0-3])[0-5][05]|20[0-3]\d)$/;
const SHORT_PIECE = 2;
const FULL_NATIONAL = 10;

/**
 * The groups that could be part of a number. A text with nothing else to say is `bare`, and then
 * a "34.56" or a "2019" counts too. In a sentence, a lone "2" is a count and not a piece.
 */
export function readPiece(reading) {
  const { text, groups } = reading;
  if (groups.length === 0) return { text, groups, bare: false };
  assignRoles(reading);
  if (groups.every(isFirm)) return { text, groups: [], bare: false };
  const isWordy = (group) =>
    group.role && /[a-z] ?$/i.test(group.gap) && group.role.name === 'label';
  if (!groups.some(isWordy) && !/[€£$%]/.test(text) && meaningfulWords(text).length === 0) {
    return {
      text,
      groups: groups.filter((group) => !isFirm(group) || group.role.name === 'list'),
      bare: true,
    };
  }
  const loose = groups.filter(isLoose);
  const isCount =
    loose.length === 1 &&
    loose[0].digits.length <= SHORT_PIECE &&
    !hasPrefix(loose[0]) &&
    !ENDING.test(loose[0].gap);
  return { text, groups: isCount ? [] : loose, bare: false };
}

/** A correction or a choice: "214", "215", "216", or "1730", "1745". */
function areAlternatives(pieces) {
  const values = pieces.map((piece) => digitsOf(piece.groups));
  return (
    values.every((value) => TIME_OR_YEAR.test(value)) ||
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
    return digits.length >= (pieces.at(-1).bare ? MIN_DIGITS_SCATTERED : FULL_NATIONAL);
  }
  if (talk.phone)
    return pieces.every((piece) => piece.bare || hasCue(piece.text) || ENDING.test(piece.text));
  return !talk.code && pieces.every((piece) => piece.bare);
}

/** A start dressed as something else ("bay 0612") counts if the whole is a mobile number. */
function completesDressedStart(piece, earlierReadings) {
  const groups = earlierReadings.flatMap((reading) => reading.groups);
  let digits = digitsOf(piece.groups);
  for (let index = groups.length - 1; index >= 0 && digits.length < MAX_DIGITS; index -= 1) {
    if (isFirm(groups[index])) return false;
    digits = groups[index].digits + digits;
    if (isMobile(digits)) return true;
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
