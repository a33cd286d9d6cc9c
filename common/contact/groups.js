// Reads a text as groups of digits, each with the role that explains it. One with none is "loose".
import { FIRM, ROLES } from './formats.js';
import { lookAlikesToDigits } from './lookAlikes.js';
import { spelledToDigits } from './spelled.js';

const DIGITS = /\d+/g;
const PLUS = /(?<=(?<!\d ?)(?:\+|\bplus)[ (]{0,2})[1-9]/iy;
const LIST_GAP = /^(?:, ?| ?[&/] ?|,? (?:and|or|to|et|ou|a|en|of|tot|t\/m) )$/i;
const LIST = { name: 'list', trust: FIRM };
const NEIGHBOUR_STEP = 4;

export function matchesAt(pattern, text, index) {
  pattern.lastIndex = index;
  return pattern.test(text);
}

/** Takes folded text. `gap` is what stands between a group and the one before it. */
export function readGroups(folded) {
  const text = lookAlikesToDigits(spelledToDigits(folded));
  const groups = [];
  let end = 0;
  for (let match; (match = DIGITS.exec(text)); end = DIGITS.lastIndex) {
    const gap = text.slice(end, match.index);
    groups.push({ digits: match[0], start: match.index, gap, role: null, hasPlus: false });
  }
  return { text, groups };
}

export const areNeighbours = (first, second) =>
  first[0] !== '0' && first.length <= 4 && second - first > 0 && second - first <= NEIGHBOUR_STEP;

/** "bays 101, 145 and 203", or "12, 13, 14" with no label at all. */
function continuesList(previous, group) {
  const isLabelled = previous.role === LIST || previous.role?.trust < FIRM;
  if (!LIST_GAP.test(group.gap)) {
    return isLabelled && group.gap.length === 1 && areNeighbours(previous.digits, group.digits);
  }
  if (areNeighbours(previous.digits, group.digits)) return previous.digits.length > 1;
  const isAlike = group.digits.length <= 4 && group.digits.length - previous.digits.length <= 1;
  return isLabelled && isAlike && previous.digits[0] !== '0' && group.digits - previous.digits > 0;
}

export function assignRoles({ text, groups }) {
  let role = null;
  let coveredUntil = 0;
  groups.forEach((group, index) => {
    if (group.start >= coveredUntil) {
      group.hasPlus = matchesAt(PLUS, text, group.start);
      role = ROLES.find(({ pattern }) => matchesAt(pattern, text, group.start)) ?? null;
      coveredUntil = role ? role.pattern.lastIndex : 0;
      if (!role && index > 0 && continuesList(groups[index - 1], group)) role = LIST;
    }
    group.role = role;
  });
}

export const digitsOf = (groups) => groups.reduce((digits, group) => digits + group.digits, '');
export const isLoose = (group) => group.role === null;
export const isFirm = (group) => group.role?.trust === FIRM;
