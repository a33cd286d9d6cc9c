// Keeps phone numbers and email addresses out of free text. Digits are first read as a person would
// read them, then each group is given the role that explains it (a time, a bay, a plate), and what
// is left is tested for being a phone number. Time is linear in the length of the text.
import { completesEmail, holdsEmail, isEmailFragment } from './contact/email.js';
import { fold } from './contact/fold.js';
import { readGroups } from './contact/groups.js';
import { holdsPhone } from './contact/phone.js';
import { readPiece } from './contact/pieces.js';
import { completesPhone } from './contact/split.js';

/** Enough for a number that is sent one digit at a time. */
export const EARLIER_MESSAGE_COUNT = 10;

// The server asks both questions below of each text in turn, so the last reading is kept.
let latest = null;

function read(text) {
  if (latest?.text !== text) {
    const folded = fold(text);
    latest = { text, folded, reading: readGroups(folded) };
  }
  return latest;
}

/** False when no earlier text could change the verdict on this one, so none need be fetched. */
export function dependsOnEarlier(text) {
  const { folded, reading } = read(text);
  return isEmailFragment(folded) || readPiece(reading) !== null;
}

/**
 * The kind of contact that `text` holds or completes: 'phone', 'email' or null.
 * `earlierTexts` are the same sender's previous texts in the conversation, oldest first.
 */
export function findContact(text, earlierTexts = []) {
  const { folded, reading } = read(text);
  if (holdsEmail(folded)) return 'email';
  if (holdsPhone(reading)) return 'phone';
  if (earlierTexts.length === 0) return null;

  const earlier = earlierTexts.slice(-EARLIER_MESSAGE_COUNT).map(fold);
  if (isEmailFragment(folded) && completesEmail(folded, earlier)) return 'email';
  const piece = readPiece(reading);
  return piece && completesPhone(piece, earlier.map(readGroups)) ? 'phone' : null;
}
