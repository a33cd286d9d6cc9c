// Finds a phone number within one text.
import { hasCue, isAnnounced, isInvited } from './cues.js';
import { isDressed } from './dressed.js';
import { NAMED } from './formats.js';
import { BARE, chains, CONNECTED, FILLED, measureGap } from './gaps.js';
import { assignRoles, digitsOf, is, isFirm, isLoose, isMoment } from './groups.js';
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
const LAST_IN_LIST = / (?:and|et|en) $/i;
const NORTH_AMERICAN_GROUPS = '3,3,4';

const count = (groups) => digitsOf(groups).length;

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
    const digits = count(run);
    if (digits < MIN_DIGITS_SHORT || isFirm(first)) return false;
    if (first.hasPlus) return true;
    if (isExplained(run)) return false;
    return digits >= MIN_DIGITS || (!hasPrefix(first) && isInvited(text, first));
  });
}

/** Round amounts, or a rising list: "150, 300, 450", "118, 204 and 316". */
function isEnumeration(chain) {
  if (chain.some(hasPrefix)) return false;
  const rises = chain.slice(1).every((group, index) => group.digits - chain[index].digits > 0);
  const isListed = chain[1]?.gap === ', ' && LAST_IN_LIST.test(chain.at(-1).gap);
  return (rises && isListed) || chain.every((group) => /[05]$/.test(group.digits));
}

const hasOneFiller = (chain) => chain.slice(2).every((group) => group.gap === chain[1].gap);

/** "612, 345, 678", "20 then 12 then 34 then 56", "612 apple 345 pear 678". */
function isDictated({ groups }) {
  const tiedBy = (limit) =>
    chains(
      groups,
      (group, previous) => group.tie <= limit && isLoose(group) && isLoose(previous),
    ).filter((chain) => !isEnumeration(chain));
  return (
    tiedBy(CONNECTED).some((chain) => isLoose(chain[0]) && count(chain) >= MIN_DIGITS) ||
    tiedBy(FILLED).some(
      (chain) =>
        chain.length > 2 &&
        count(chain) >= (hasOneFiller(chain) ? MIN_DIGITS : MIN_DIGITS_SCATTERED),
    )
  );
}

/** Loose groups however far apart, after a prefix or with talk of phoning. */
function isScattered({ text, groups }) {
  const loose = groups.filter(isLoose);
  if (count(loose) < MIN_DIGITS) return false;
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
  const digits = count(groups);
  if (digits < MIN_DIGITS_SHORT) return false;
  if (groups.some((group) => group.digits.length >= MIN_DIGITS)) return true;
  assignRoles(reading);
  for (const group of groups) group.tie = measureGap(group.gap);
  if (isWritten(reading)) return true;
  return (
    digits >= MIN_DIGITS && (isDictated(reading) || isScattered(reading) || isDressed(reading))
  );
}
