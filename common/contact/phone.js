// Finds a phone number within one text.
import { hasCue, isAnnounced, isInvited } from './cues.js';
import { NAMED } from './formats.js';
import { BARE, chains, CONNECTED, FILLED, measureGap, PUNCTUATED } from './gaps.js';
import { assignRoles, digitsOf, isFirm, isLoose } from './groups.js';
import {
  hasPrefix,
  isMobile,
  MIN_DIGITS,
  MIN_DIGITS_SCATTERED,
  MIN_DIGITS_SHORT,
  someStretch,
} from './shapes.js';

const count = (groups) => digitsOf(groups).length;
const is = (name) => (group) => group.role?.name === name;
const isMoment = (group) => is('time')(group) || is('date')(group);

/** Numbers side by side that each have a meaning: "Peugeot 3008 2019", "bay 214 17.45". */
function isExplained(run) {
  if (run.some(isLoose)) return false;
  const allowsYear = run.some(is('model')) || run.some(is('measure'));
  const named = run.filter(
    (group) => group.role.trust === NAMED && !(allowsYear && is('year')(group)),
  );
  return named.length <= 1;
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
    if (first.hasPlus) return !run.every(is('measure')) || digits > MIN_DIGITS;
    if (isExplained(run)) return false;
    return digits >= MIN_DIGITS || (!hasPrefix(first) && isInvited(text, first));
  });
}

/** "612, 345, 678", "20 then 12 then 34 then 56", "612 apple 345 pear 678". */
function isDictated({ groups }) {
  const tiedBy = (limit) =>
    chains(groups, (group, previous) => group.tie <= limit && isLoose(group) && isLoose(previous));
  return (
    tiedBy(CONNECTED).some((chain) => isLoose(chain[0]) && count(chain) >= MIN_DIGITS) ||
    tiedBy(FILLED).some((chain) => chain.length > 2 && count(chain) >= MIN_DIGITS_SCATTERED)
  );
}

/** Loose groups anywhere in the text, after a prefix or with talk of phoning. */
function isScattered({ text, groups }) {
  const loose = groups.filter(isLoose);
  if (count(loose) < MIN_DIGITS) return false;
  const start = loose.findIndex(hasPrefix);
  return (start >= 0 && count(loose.slice(start)) >= MIN_DIGITS_SCATTERED) || hasCue(text);
}

/** Dates, and times on a five-minute mark, are what people really arrange. */
const isArrangement = (stretch) =>
  stretch.every(
    (group) =>
      (group.role && !is('time')(group) && !is('measure')(group)) ||
      (is('time')(group) && (!/^[:.hu]$/i.test(group.gap) || /[05]$/.test(group.digits))),
  );

/** A number dressed as times, prices or bays: "call 06:12 34:56 78", "bay 06, row 12, gate …". */
function isDressed({ text, groups }) {
  const speaksOfPhoning = hasCue(text);
  return groups.some((first, start) => {
    const startsNumber = start === 0 || first.tie > BARE;
    if (!startsNumber) return false;
    const prefixed = hasPrefix(first);
    const announced = speaksOfPhoning && isAnnounced(text, first);
    const invited = speaksOfPhoning && isInvited(text, first);
    if (!prefixed && !announced && !invited) return false;

    return someStretch(groups, start, (digits, stretch) => {
      const next = groups[start + stretch.length];
      if (next?.tie === BARE && next.role === stretch.at(-1).role) return false;
      const widestGap = Math.max(...stretch.slice(1).map((group) => group.tie));
      const isLongEnough = digits.length >= MIN_DIGITS_SCATTERED;
      if (announced && widestGap <= FILLED && !stretch.some(is('plate'))) {
        if (isMobile(digits) || !stretch.every(isMoment) || !isArrangement(stretch)) return true;
      }
      if (invited && isLongEnough && widestGap <= CONNECTED && !isArrangement(stretch)) return true;
      if (!prefixed || !isLongEnough) return false;
      if (widestGap === BARE && (isLoose(first) || first.hasPlus)) return true;
      if (!isMobile(digits)) return false;
      if (widestGap <= PUNCTUATED && !stretch.every(isMoment)) return true;
      if (speaksOfPhoning && widestGap <= FILLED && stretch.some(isLoose)) return true;
      const isLast = !next || isFirm(next);
      const startsPlate = is('plate')(first) && !stretch.every(is('plate'));
      return isLoose(first)
        ? !stretch.some(isFirm)
        : isLast && !startsPlate && !stretch.some(isMoment);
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
