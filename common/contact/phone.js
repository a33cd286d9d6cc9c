// Finds a phone number within one text.
import { hasCue, isAnnounced, isInvited } from './cues.js';
import { isDressed } from './dressed.js';
import { isDictated } from './dictated.js';
import { NAMED } from './formats.js';
import { BARE, chains, measureGap } from './gaps.js';
import { countDigits, is, isFirm, isLoose, isMoment } from './groups.js';
import {
  hasPrefix,
  isMobile,
  isNational,
  MIN_DIGITS,
  MIN_DIGITS_SCATTERED,
  MIN_DIGITS_SHORT,
  someStretch,
} from './shapes.js';

const FEW_GROUPS = 3;
const NORTH_AMERICAN_GROUPS = '3,3,4';

const isYear = is('year');
const hasDecimals = (groups) =>
  groups.length === 2 && /^[.,]$/.test(groups[1].gap) && groups[1].digits.length < 3;
const standsAlone = (item) =>
  (isMoment(item[0]) && item[0].role.trust > NAMED) || hasDecimals(item);

function areSideBySide(left, right) {
  const [before, after] = [left[0], right[0]];
  if (is('list')(after)) return true;
  if (!after.gap.includes(' ')) return standsAlone(left) && before.role === after.role;
  if (standsAlone(left) || standsAlone(right)) return true;
  return (is('model')(before) && isYear(after)) || (isYear(before) && is('measure')(after));
}

/** Numbers side by side that each have a meaning: "Peugeot 3008 2019", "bay 214 17.45". */
function isExplained(run) {
  if (run.some(isLoose)) return false;
  const items = chains(run, (group) => group.continuesRole);
  return items.slice(1).every((item, index) => areSideBySide(items[index], item));
}

/** "06 12 34 56 78", "+290 8999", "call 611 1234". */
function isWritten({ text, groups }) {
  const runs = chains(
    groups,
    (group, previous) => group.tie === BARE && !isFirm(group) && !isFirm(previous),
  );
  return runs.some((run) => {
    const [first] = run;
    const digits = countDigits(run);
    if (digits < MIN_DIGITS_SHORT || isFirm(first)) return false;
    if (first.hasPlus) return true;
    if (isExplained(run)) return false;
    return digits >= MIN_DIGITS || (!hasPrefix(first) && isInvited(text, first));
  });
}

/** Loose groups however far apart, after a prefix or with talk of phoning. */
function isScattered({ text, groups }) {
  const loose = groups.filter(isLoose);
  if (countDigits(loose) < MIN_DIGITS) return false;
  const isCued = hasCue(text);
  const isFewAndCued = isCued && loose.length <= FEW_GROUPS;
  return loose.some((first, start) => {
    const isIntroduced = isCued && (isInvited(text, first) || isAnnounced(text, first));
    return someStretch(loose, start, (digits, stretch) => {
      if (isIntroduced || isMobile(digits)) return true;
      if (digits.length < MIN_DIGITS_SCATTERED) return false;
      if (stretch.map((group) => group.digits.length).join() === NORTH_AMERICAN_GROUPS) return true;
      if (isFewAndCued || first.hasPlus || /^0\d\d/.test(first.digits)) return true;
      return /^0\d/.test(first.digits) && stretch.at(-1) === loose.at(-1) && isNational(digits);
    });
  });
}

/** Takes the result of `readGroups`. */
export function holdsPhone(reading) {
  const { groups } = reading;
  const digits = countDigits(groups);
  if (digits < MIN_DIGITS_SHORT) return false;
  if (groups.some((group) => group.digits.length >= MIN_DIGITS)) return true;
  for (const group of groups) group.tie = measureGap(group.gap);
  if (isWritten(reading)) return true;
  return (
    digits >= MIN_DIGITS && (isDictated(reading) || isScattered(reading) || isDressed(reading))
  );
}
