// What a string of digits must look like to be a phone number.

export const MIN_DIGITS = 8;
/** With a 0 or a + in front, or with words between the groups, eight digits are too few. */
export const MIN_DIGITS_SCATTERED = 9;
/** The shortest international numbers, and the local numbers of small countries. */
export const MIN_DIGITS_SHORT = 7;
export const MAX_DIGITS = 15;

/** The group starts with a trunk 0, an international 00 or a plus sign. */
export const hasPrefix = (group) => group.hasPlus || group.digits[0] === '0';

export const isRoundAmount = (digits) => /^(?!0)(?:\d{0,3}[05]|\d{3,4}[05]0)$/.test(digits);

export const isNational = (digits) => /^0[1-9]\d{8,9}$/.test(digits);

/** A mobile number where the app's languages are spoken, to the digit. */
export const isMobile = (digits) =>
  /^(?:0[467]\d{8}|07\d{9}|08[3-9]\d{7}|(?:00)?(?:3[123][467]\d{8}|447\d{9}))$/.test(digits);

/** Whether some stretch of `groups` from `start` on, short enough for a number, passes `test`. */
export function someStretch(groups, start, test) {
  let digits = '';
  for (let end = start; end < groups.length; end += 1) {
    digits += groups[end].digits;
    if (digits.length > MAX_DIGITS) return false;
    if (digits.length >= MIN_DIGITS && test(digits, groups.slice(start, end + 1))) return true;
  }
  return false;
}
