// Finds an email address in folded text. Each pattern starts at the "at", and is bounded.
import { anyOf } from './vocabulary.js';

const { raw } = String;

/** Hosts that mean mail even with no ending. */
const PROVIDER = anyOf(`
  g_?mail googlemail hot_?mail yahoo ymail icloud proton_?mail aol gmx btinternet
  wanadoo xs4all kpnmail fastmail tutanota gee_mail (?:outlook|proton)(?!_[a-z0-9])
`);
const CLEAR_ENDING = anyOf(
  'com net org edu gov info biz io xyz eu uk co nl fr ch lu ie pl pt dk fi cz gr hr nz ua',
);
/** Endings that are words too: "at the charging point, be quick". */
const WORD_ENDING = anyOf('be de it at no me es se us ca email mail dev app');
const ENDING = raw`(?:${CLEAR_ENDING}|${WORD_ENDING})\b`;

const bracketed = (word) => raw` ?[([{<*_-] ?${word} ?[)\]}>*_-] ?`;
const AT_NAME = anyOf('arr?obase? arroba apen?staart(?:je)? at_(?:sign|symbol)');
const DOT_NAME = anyOf('dot point punt period full_stop stip');

const CLEAR_AT = raw`(?:${bracketed(`(?:at|a|@|chez|${AT_NAME})`)}| ?(?:@|%40) ?| ${AT_NAME} )`;
const WORD_AT = ' (?:at|chez|op|bij) ';
const SPELLED_DOT = raw`(?:${bracketed(raw`(?:${DOT_NAME}|\.)`)}| ${DOT_NAME} | dot| \. ?)`;
const DOT = raw`(?:${SPELLED_DOT}|\.)`;
const NAME = raw`(?!www\b)[a-z\d][a-z\d-]{0,62}`;
const HOST = raw`${NAME}(?:${DOT}${NAME}){0,2}`;
const LOCAL_END = raw`(?<=[\w.+-])`;

const pattern = (...sources) => new RegExp(sources.join('|'), 'i');

const WORTH_READING = pattern(
  raw`@|%40|\.[a-z]{2}| \.|[[({]\.|(?:\b|_)(?:${DOT_NAME}|${AT_NAME})|${PROVIDER}`,
);

const ADDRESS = pattern(
  raw`${LOCAL_END}@(?=[\d-]{0,20}[a-z])[a-z\d-]{1,63}\.[a-z]{2}`,
  raw`${LOCAL_END}${CLEAR_AT}${HOST}(?:${DOT}${ENDING}|(?:[.,] ?| )(?:com|nl|fr|co\.uk)\b)`,
  raw`${LOCAL_END}(?:${CLEAR_AT}|${WORD_AT})${PROVIDER}\b`,
  raw`${LOCAL_END}(?: ?at ?|[^\w/.]{1,3})${PROVIDER}(?:${DOT}|dot| )${ENDING}`,
  // "sam82 on gmail", "my gmail is sam.jones".
  raw`(?<=[a-z]\d{1,4}|[a-z][._][a-z]{2,20}) (?:on |sur |via )?${PROVIDER}\b`,
  raw`\b${PROVIDER}(?: address| adres)?(?: is| est| c'est|:) [a-z]{1,30}(?:[._][a-z]|\d)`,
);

// With a plain "at", a site reads like an address: "pay at cityparking.com".
const AT_DOMAIN = new RegExp(
  raw`${WORD_AT}(?:${NAME} ${NAME} dot com\b|${HOST}(?:${DOT}${CLEAR_ENDING}\b|(?:\.| dot )${WORD_ENDING}\b|${SPELLED_DOT}${WORD_ENDING}(?! ?[a-z])))(?!/)`,
  'gi',
);
const LEADS_TO_SITE = pattern(
  raw`\b${anyOf(`
    pay paid parked work look online book booked appeal register check report it this that them one info details
    fine ticket parking app site website form rules up available me us payer payez paye betalen
    betaal betaald kijk kijken staat kan dat het je melden vinden
  `)}$`,
);
const SPEAKS_OF_MAIL =
  /\b(?:e-?mail|mail|courriel|mailen|mailadres|write|ecri[st]|ecrivez|schrijf)\b/i;
const LOOKS_LIKE_ACCOUNT =
  /(?:[a-z][._][a-z]{1,20}|[a-z]\d{1,4}|(?:^|: ?| (?:is|est|me|to|at|on|naar|a) )[a-z]{1,20})$/i;
const SPELLS_DOT = pattern(SPELLED_DOT);
const CONTEXT_LENGTH = 40;
const MAX_PARTS = 4;

const FRAGMENT = pattern(
  raw`^(?:(?:and|then|et|puis|en|dan) ){0,2}(?:[\w.+-]{0,40}(?:${CLEAR_AT}|${WORD_AT})|(?:at|chez|${AT_NAME}) )?(?:${PROVIDER}|(?:${HOST})?(?:${DOT}|^${DOT_NAME} |^)${ENDING}(?:${DOT}uk)?)[ .!]{0,3}$`,
);

function hasAddressWithPlainAt(text) {
  const speaksOfMail = SPEAKS_OF_MAIL.test(text);
  return [...text.matchAll(AT_DOMAIN)].some(({ 0: domain, index }) => {
    const before = text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
    if (speaksOfMail) return true;
    return (
      !LEADS_TO_SITE.test(before) && (SPELLS_DOT.test(domain) || LOOKS_LIKE_ACCOUNT.test(before))
    );
  });
}

export const holdsEmail = (text) =>
  WORTH_READING.test(text) && (ADDRESS.test(text) || hasAddressWithPlainAt(text));

/** The text is nothing but the end of an address: "@example.org", "gmail", "dot com". */
export const isEmailFragment = (text) => FRAGMENT.test(text);

export function completesEmail(fragment, earlierTexts) {
  const earlier = earlierTexts.slice(-MAX_PARTS).join(' ');
  return !holdsEmail(earlier) && holdsEmail(`${earlier} ${fragment}`);
}
