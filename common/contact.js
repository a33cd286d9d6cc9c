export const EARLIER_MESSAGE_COUNT = 5;

const PHONE = /\d(?:[ .()/-]{0,3}\d){7}/;
const DATE_OR_TIME = /\b\d\d?[./-]\d\d?[./-]20\d\d\b|\b\d\d?[:h]\d\d\b/g;
const EMAIL = /\w@[\w-]{1,63}\.[a-z]{2}/i;

const withoutDates = (text) => text.replace(DATE_OR_TIME, 'x');

/** False when no earlier text could change the verdict on this one. */
export const dependsOnEarlier = (text) => /^\d/.test(withoutDates(text));

/** The kind of contact that `text` holds or completes: 'phone', 'email' or null. */
export function findContact(text, earlierTexts = []) {
  if (EMAIL.test(text)) return 'email';
  if (PHONE.test(withoutDates(text))) return 'phone';
  if (!dependsOnEarlier(text)) return null;
  const earlier = withoutDates(earlierTexts.join(' '));
  return PHONE.test(`${earlier} ${withoutDates(text)}`) ? 'phone' : null;
}
