// Finds a number whose groups are held apart by commas or words: "612, 345, 678",
// "20 then 12 then 34 then 56", "612 apple 345 pear 678".
import { chains, CONNECTED, divides, FILLED, hasMeaningfulWord } from './gaps.js';
import { countDigits, is, isDoubtful, isLoose } from './groups.js';
import { hasPrefix, isRoundAmount, MIN_DIGITS, MIN_DIGITS_SCATTERED } from './shapes.js';

const LAST_IN_LIST = / (?:and|et|en) $/i;
const WORDS_ONLY = /^[a-z ]{1,16}$/i;

const gapsIn = (chain) => chain.slice(1).map((group) => group.gap);

/** Round amounts or a list: "150, 300, 450", "214, 215, 216", "118, 204 and 316". */
function isEnumeration(chain) {
  if (chain.some(hasPrefix)) return false;
  if (chain.every((group) => isRoundAmount(group.digits))) return true;
  if (chain.slice(1).every(is('list'))) return true;
  const rises = chain.slice(1).every((group, index) => group.digits - chain[index].digits > 0);
  const isListed = chain[1]?.gap === ', ' && LAST_IN_LIST.test(chain.at(-1).gap);
  return isListed && (rises || !chain.every(isLoose));
}

/** The text starts and ends with the chain, so its words are there only to part the digits. */
const fillsText = (chain, text) =>
  !hasMeaningfulWord(text.slice(0, chain[0].start) + text.slice(chain.at(-1).start));

// Each way says which gaps tie two groups, and when a chain of enough digits is a number.
const WAYS = [
  {
    // Commas and words such as "then". A year and one more number often share a comma.
    ties: (group) => group.tie <= CONNECTED,
    isNumber: (chain) => chain.length > 2 || chain.every(isLoose) || chain[1].tie === CONNECTED,
  },
  {
    // One odd word in each gap.
    ties: (group) => group.tie <= FILLED,
    isNumber: (chain) =>
      chain.length > 2 && countDigits(chain.filter(isLoose)) >= MIN_DIGITS_SCATTERED,
  },
  {
    // A few words in each gap, either the same each time or with nothing else said.
    ties: ({ tie, gap }) => tie <= FILLED || (WORDS_ONLY.test(gap) && !divides(gap)),
    isNumber: (chain, { text, groups }) =>
      (chain.length > 2 && new Set(gapsIn(chain)).size === 1) ||
      (chain.length === groups.length && fillsText(chain, text)),
  },
];

export function isDictated(reading) {
  return WAYS.some(({ ties, isNumber }) =>
    chains(
      reading.groups,
      (group, previous) => isDoubtful(group) && isDoubtful(previous) && ties(group),
    ).some(
      (chain) =>
        countDigits(chain) >= MIN_DIGITS &&
        chain.some(isLoose) &&
        !isEnumeration(chain) &&
        isNumber(chain, reading),
    ),
  );
}
