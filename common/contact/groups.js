// Reads a text as groups of digits, each with the role that explains it. One with none is "loose".
import { FIRM, GUESSED, ROLES } from './formats.js';
import { lookAlikesToDigits } from './lookAlikes.js';
import { spelledToDigits } from './spelled.js';

const DIGITS = /\d+/g;
const PLUS = /(?<=(?<!\d)\+|(?<!\d ?)(?:\+|\bplus)[ (]{0,2})[1-9]/iy;
// "the last four are", "les 2 derniers": speaks of a number's digits and is none of them.
const COUNTS_DIGITS =
  /(?<=\b(?:first|next|last|final|eerste|laatste) )[2-6](?= (?:are|is|zijn)\b|:)|(?<=\bpart |\bpartie |\bdeel )[1-4](?=:)|[2-6] (?:digits|cijfers|chiffres|derniers|premiers)\b/iy;
const LIST_GAP = /^(?:, ?|  ?& ?|,? (?:and|or|to|et|ou|a|en|of|tot|t\/m) )$/i;
const LIST = { name: 'list', trust: GUESSED };
const NEIGHBOUR_STEP = 4;

export function matchesAt(pattern, text, index) {
  pattern.lastIndex = index;
  return pattern.test(text);
}

export const areNeighbours = (first, second) =>
  first[0] !== '0' && first.length <= 4 && second - first > 0 && second - first <= NEIGHBOUR_STEP;

/** "bays 101, 145 and 203", or "12, 13, 14" with no label at all. */
function continuesList(previous, group) {
  const isLabelled = previous.role === LIST || (!isDoubtful(previous) && !isFirm(previous));
  if (!LIST_GAP.test(group.gap)) {
    return isLabelled && group.gap.length === 1 && areNeighbours(previous.digits, group.digits);
  }
  if (areNeighbours(previous.digits, group.digits)) return previous.digits.length > 1;
  const isAlike = group.digits.length <= 4 && group.digits.length - previous.digits.length <= 1;
  return isLabelled && isAlike && previous.digits[0] !== '0' && group.digits - previous.digits > 0;
}

/**
 * Takes folded text. `gap` is what stands between a group and the one before it, and
 * `continuesRole` marks the later groups of one thing, such as the minutes of a time.
 */
export function readGroups(folded) {
  const text = lookAlikesToDigits(spelledToDigits(folded));
  const groups = [];
  let role = null;
  let roleEnd = 0;
  let end = 0;
  for (let match; (match = DIGITS.exec(text));) {
    const { 0: digits, index: start } = match;
    if (digits.length === 1 && matchesAt(COUNTS_DIGITS, text, start)) continue;
    const continuesRole = start < roleEnd;
    const hasPlus = !continuesRole && matchesAt(PLUS, text, start);
    const gap = text.slice(end, start);
    const group = { digits, start, gap, role, continuesRole, hasPlus, tie: null };
    if (!continuesRole) {
      role = ROLES.find(({ pattern }) => matchesAt(pattern, text, start)) ?? null;
      roleEnd = role ? role.pattern.lastIndex : 0;
      if (!role && groups.length > 0 && continuesList(groups.at(-1), group)) role = LIST;
      group.role = role;
    }
    groups.push(group);
    end = start + digits.length;
  }
  return { text, groups };
}

export const digitsOf = (groups) => groups.reduce((digits, group) => digits + group.digits, '');
export const countDigits = (groups) => digitsOf(groups).length;
export const is = (name) => (group) => group.role?.name === name;
export const isLoose = (group) => group.role === null;
export const isDoubtful = (group) => isLoose(group) || group.role.trust === GUESSED;
export const isMoment = (group) => group.role?.name === 'time' || group.role?.name === 'date';
export const isFirm = (group) => group.role?.trust === FIRM;
