// Picks out of one text the digits that could be part of a number sent over several.
import { hasCue, isInvited } from './cues.js';
import { chains, hasMeaningfulWord, meaningfulWords } from './gaps.js';
import { countDigits, is, isDoubtful, isFirm, isLoose } from './groups.js';
import { hasPrefix } from './shapes.js';
import { SEQUENCE_WORD } from './vocabulary.js';

// How much a text is about its digits.
/** They are a detail in a sentence, as most counts are. */
export const FAINT = 0;
/** They are long, start as phone numbers do, or are most of the text. */
export const CLEAR = 1;
/** The text speaks of phoning, or of what comes next. */
export const DELIBERATE = 2;
/** The text says nothing else, and then a "34.56" or a "2019" counts too. */
export const ALONE = 3;

const SEQUENCE = new RegExp(`\\b${SEQUENCE_WORD}\\b`, 'i');
const SEQUENCE_BEFORE = new RegExp(`\\b${SEQUENCE_WORD}\\b[^.!?]{0,20}$`, 'i');
const MONEY_OR_SHARE = /[€£$%]/;
const LONG_GROUP = 5;
const SHORT_GROUP = 2;
const FEW_WORDS = 4;

export const isLong = (group) => group.digits.length >= LONG_GROUP;
const isRoundTime = (groups) => groups.every(is('time')) && /[05]$/.test(groups.at(-1).digits);
const speaksOfNumber = (text) => hasCue(text) || SEQUENCE.test(text);

/** "in 10" is a wait and "bay 214" a bay, but "at 900" or "bay 900123" could be anything. */
const isUnexplained = (group) =>
  isLoose(group) || (is('label')(group) && (isDoubtful(group) || isLong(group)));

/** Nothing more is said once the group has begun. */
export const endsText = (text, group) => !hasMeaningfulWord(text.slice(group.start));

function weigh(text, groups) {
  const [first] = groups;
  const isShort = countDigits(groups) <= SHORT_GROUP && !hasPrefix(first);
  if (isShort || !groups.some(isLoose)) {
    const isIntroduced = isInvited(text, first) || SEQUENCE_BEFORE.test(first.gap);
    return isIntroduced && isDoubtful(first) && endsText(text, first) ? DELIBERATE : FAINT;
  }
  if (speaksOfNumber(text)) return DELIBERATE;
  const standsOut = hasPrefix(first) || groups.some(isLong);
  return standsOut || meaningfulWords(text).length <= FEW_WORDS ? CLEAR : FAINT;
}

/** Takes the result of `readGroups`. Returns `{ text, groups, weight }`, or null for no piece. */
export function readPiece({ text, groups: all }) {
  const open = all.filter((group) => !isFirm(group));
  if (open.length === 0 || isRoundTime(open)) return null;
  const saysMore =
    hasMeaningfulWord(text) ||
    MONEY_OR_SHARE.test(text) ||
    (open.some(is('label')) && !speaksOfNumber(text));
  if (!saysMore) return { text, groups: open, weight: ALONE };
  // The word before "56 78" does not explain half of it.
  const runs = chains(open, (group) => group.gap.length === 1).filter((run) =>
    run.some(isUnexplained),
  );
  if (runs.length === 0) return null;
  const groups = runs.flat();
  const weight = weigh(text, groups);
  const isSmallTalk = weight === FAINT && (runs.length > 1 || countDigits(groups) === 1);
  return isSmallTalk ? null : { text, groups, weight };
}
