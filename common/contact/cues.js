import { matchesAt } from './groups.js';
import { CONNECTOR, CUE, LABEL, STRONG_CUE } from './vocabulary.js';

const { raw } = String;

const PHONE_EMOJI = '[☎✆]|📞|📱|📲';
const ANY_CUE = new RegExp(raw`\b${CUE}\b|${PHONE_EMOJI}`, 'i');
const LINKS = raw`(?:[^a-z\d.!?]{1,3}(?:${CONNECTOR}|on|at|us|au|op)){0,4}`;
const INVITATION = new RegExp(raw`(?<=(?:\b${CUE}|${PHONE_EMOJI})${LINKS}[^a-z\d]{0,4})`, 'iy');
const ANNOUNCEMENT = new RegExp(
  raw`(?<=\b${STRONG_CUE}${LINKS}(?: ${LABEL}| like a \w{1,8})?[^a-z\d!?,]{0,4})`,
  'iy',
);

/** The text speaks of phoning, anywhere. */
export const hasCue = (text) => ANY_CUE.test(text);

/** The group comes straight after words such as "call me on". */
export const isInvited = (text, group) => matchesAt(INVITATION, text, group.start);

/** The group comes soon after words such as "my number is". */
export const isAnnounced = (text, group) => matchesAt(ANNOUNCEMENT, text, group.start);
