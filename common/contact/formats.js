// The honest things that digits can be. Each pattern is tried where a group of digits starts, and
// gives its role to all the groups that it covers. Every repeat is bounded.
import {
  anyOf,
  COLOUR,
  CONNECTOR,
  CUE,
  CURRENCY,
  DETERMINER,
  LABEL,
  MAKE,
  MONTH,
  NUMBER_WORD,
  PREPOSITION,
  STREET,
  STREET_ENDING,
  UNIT,
} from './vocabulary.js';

const { raw } = String;

const HOUR = raw`(?:[01]?\d|2[0-4])`;
const MINUTE = raw`[0-5]\d`;
const DOT_TIME = raw`${HOUR}\.${MINUTE}`;
const ROUND_TIME = raw`(?:[01]\d|2[0-4])[0-5][05]`;
const DAY = raw`(?:0?[1-9]|[12]\d|3[01])`;
const MONTH_NUMBER = raw`(?:0?[1-9]|1[0-2])`;
const YEAR = raw`(?:19[5-9]\d|20[0-3]\d)`;
const AND = '(?:, | (?:and|et|en|or|ou|of) )';

const THOUSANDS = raw`[1-9]\d{0,2}[ .,']\d{3}`;
const ROUND_AMOUNT = raw`(?:[1-9]\d{0,2}[ .,']?\d[05]0|[1-9]\d{0,2})`;
const AMOUNT = raw`(?:${ROUND_AMOUNT} ?- ?${ROUND_AMOUNT}|(?:${THOUSANDS}|[1-9]\d{1,5})(?:[.,]\d\d?)?|\d(?:[.,]\d{1,3})?)`;
const LENGTH = raw`[1-9]\d{0,2}[05]`;
const TYRE_SIZE = raw`[1-3]\d5[ /-]{1,3}[2-8][05](?:[ /-]{0,3}z?r ?|[ /-]{1,3})(?:1[2-9]|2[0-4])`;
const LOAD_INDEX = raw`c? \d{2,3}(?:/\d{2,3})?[a-z]\b`;
const PEUGEOT = '(?:[1-6]0[4-9]|[1-5]00[78])';
const HOUSE = raw`(?:[1-9]\d{0,2}[-/]\d{1,3}|[1-9]\d{0,3})`;
const AFTER_LABEL = raw`(?<=\b${LABEL}(?:e?s)?(?: ${NUMBER_WORD})?(?: is| are| was| (?:c')?est)?[ :#.°=(-]{0,3}(?:[a-z]-?)?)`;
const AFTER_HINT = raw`(?<=\b(?:${PREPOSITION}|${NUMBER_WORD}[.°]?) |#|\bn°)`;

// In a message written in capitals, a short word is not part of a plate.
const SHORT_WORD = `${CONNECTOR}|${CUE}|on|at|au|op|x`.toUpperCase();
const PLATE_LETTERS = raw`(?!(?:${SHORT_WORD})\b)[A-Z]{1,3}`;
const IRISH_COUNTY = anyOf('c[en]? dl? g k[eky] l[dhkms]? m[hno] oy rn so t[ns]? w[dhwx]?');

/** Year and half-year, county, serial: the one listed format that can hold eight digits. */
export const IRISH_PLATE = raw`(?:[1-3]\d[12]|[0189]\d)[ -]?${IRISH_COUNTY}[ -]?[1-9]\d{0,5}`;

/** Matches only if no further digit hangs on to either end by one of `marks`. */
const apart = (marks, source) => raw`(?<!\d[${marks}])(?:${source})(?![${marks}]?\d)`;

const dateWith = (year) => (mark) =>
  apart(mark, `(?:${DAY}[${mark}]${MONTH_NUMBER}|${MONTH_NUMBER}[${mark}]${DAY})[${mark}]${year}`);

// How far a role is believed when more digits stand right beside it.
/** No phone number is written so. */
export const FIRM = 3;
/** Its own shape or unit speaks for it. */
const SHAPED = 2;
/** A word nearby names it. */
export const NAMED = 1;
/** Only its value or a word such as "at" speaks for it, as for many a group of a phone number. */
export const GUESSED = 0;

const role = (name, trust, sources, flags = 'iy') => ({
  name,
  trust,
  pattern: new RegExp(raw`(?:${sources.join('|')})(?!\d)`, flags),
});
const MINDING_CASE = 'y';

/** The first that matches wins. */
export const ROLES = [
  role('time', FIRM, [
    apart(':', `${HOUR}:${MINUTE}(?::${MINUTE})?`),
    raw`(?<!\d[hu])${HOUR}(?:[hu]| [hu] | heures? | uur )${MINUTE}(?![hu]\d)`,
    apart('.', `${DOT_TIME} ?- ?${DOT_TIME}`),
  ]),
  role('date', FIRM, [
    ...['/', '.', '-', ' '].map(dateWith(YEAR)),
    apart('/.-', `${YEAR}[/.-]${MONTH_NUMBER}[/.-]${DAY}`),
  ]),
  role('tyre', FIRM, [
    raw`(?<!\d[./-])(?:(?<!\d )|(?=\d{3}/))${TYRE_SIZE}(?:${LOAD_INDEX}|(?![ ./-]\d{2}))`,
  ]),
  role('position', FIRM, [
    apart('.', raw`[1-8]\d\.\d{3,7}°? ?[ns]?(?:, ?| )-?(?:1\d\d|[1-9]?\d)\.\d{3,7}`),
  ]),
  role('plate', FIRM, [raw`(?<![a-z]|\d[.-])${IRISH_PLATE}\b(?!-\d)`]),
  role('range', SHAPED, [
    apart('-', `${ROUND_TIME} ?- ?${ROUND_TIME}|${YEAR} ?[-/] ?${YEAR}|0-(?:60|100)`),
    `${ROUND_TIME}(?:${AND}${ROUND_TIME}){1,6}`,
    `(?:${ROUND_TIME}|${YEAR})(?:(?: |${AND})(?:${ROUND_TIME}|${YEAR})){2,6}`,
  ]),
  role('label', NAMED, [
    raw`${AFTER_LABEL}(?:${YEAR}[/-]\d{1,4}|[1-9]\d{0,5}|0\d{0,3})(?![.,:]\d|/\d\d?\b)`,
  ]),
  role('measure', SHAPED, [
    raw`(?<!\d[.,])${AMOUNT}(?= ?(?:[€£$%°]|${UNIT}\b))`,
    raw`(?<=[€£$] ?|(?<!\d )\b${CURRENCY} ?)${AMOUNT}(?![.,]\d)`,
    raw`[1-9]\d?(?=(?:st|nd|rd|th|e|er|eme|de|ste)\b)`,
    apart('x', `${LENGTH}(?: ?x ?${LENGTH}){1,2}`),
    raw`(?<!\+ ?)${AMOUNT}(?: ?\+ ?${AMOUNT}){1,4}(?= ?= ?\d)`,
  ]),
  role('time', SHAPED, [apart('.', raw`${DOT_TIME}|(?:1[0-2]|[1-9])(?= ?[ap]m\b)`)]),
  role('date', SHAPED, [
    ...['/', '.', '-'].map(dateWith(raw`\d\d`)),
    apart('/', raw`${DAY}/${MONTH_NUMBER}|${MONTH_NUMBER}/(?:${YEAR}|[23]\d)`),
    raw`${DAY}(?:${AND}${DAY}){0,6}(?= ?(?:${MONTH}|du mois|of the month|van de maand)\b)`,
    raw`(?<=\bles )${DAY}(?:, ${DAY}){1,5} et ${DAY}`,
    raw`(?<=\b${MONTH}\.? )(?:${DAY}(?:, ${YEAR})?|${YEAR})`,
  ]),
  role('range', SHAPED, [apart('-', `${HOUR}-${HOUR}`)]),
  role('measure', SHAPED, [
    apart('.,', raw`(?:0|[1-9]\d{0,2}(?:[.,']\d{3})?)[.,]\d\d?|(?:0|[1-9]\d{0,2})[.,']\d{3}`),
    apart('-', raw`[1-9]\d{1,3}00 ?- ?[1-9]\d{1,3}00|[1-9]\d\d?000`),
  ]),
  role('model', NAMED, [raw`(?<=\b${MAKE} (?:[a-z]{1,3} ?)?)[1-9]\d{0,3}`]),
  role('time', NAMED, [
    raw`(?<=\b${PREPOSITION} |\b\d{4}${AND})(?=\d{4})${HOUR}${MINUTE}`,
    raw`${HOUR}[0-5][05](?= ?(?:h|hrs|hours|u|uur|[ap]m)\b| (?:to|until|till|a|tot) )`,
  ]),
  role('year', GUESSED, [YEAR]),
  role('model', NAMED, [
    raw`(?<=\b(?:${DETERMINER}|${COLOUR}) )[1-9]\d{1,3}`,
    raw`[1-9]\d{2,3}(?= ${COLOUR}\b)`,
    `${PEUGEOT}(?:${AND}${PEUGEOT}){1,6}`,
  ]),
  role('label', NAMED, [raw`${AFTER_HINT}[1-9]\d?`]),
  role('label', GUESSED, [raw`${AFTER_HINT}[1-9]\d\d`]),
  role('address', NAMED, [
    raw`${HOUSE}(?=[a-z]?,? (?:[a-z']{1,15} ){0,2}${STREET}\b)`,
    raw`(?<=${STREET_ENDING} )${HOUSE}`,
    raw`(?=\d{4,5},? [a-z])(?<=\b${STREET}\b\D{1,40}|${STREET_ENDING} [\da-z/-]{1,7},? )\d{4,5}`,
  ]),
  // A postcode before its town.
  role(
    'address',
    NAMED,
    [
      raw`(?<!\d[ .-])(?:[1-9]\d{3,4}(?:-\d{3})?|\d\d-\d{3})(?= [A-Z][a-z]{2})`,
      raw`(?<=[a-z] ${HOUSE}, )\d{3} ?\d\d(?= [A-Z][a-z]{2})`,
    ],
    MINDING_CASE,
  ),
  role('emergency', GUESSED, ['112|999|911|101|111|116 ?(?:000|111|117|123)']),
  role(
    'plate',
    NAMED,
    [
      raw`(?<=\b${PLATE_LETTERS}[ -]?)(?:\d\d \d{3}|[1-9]\d{0,2} \d{3}|[1-9]\d{0,5}|0\d{0,3})`,
      raw`\d{1,4}(?=[ -]?${PLATE_LETTERS}\d{0,4}\b)`,
      raw`(?<=\b\d[A-Z][A-Z\d] ?)\d{4}`,
    ],
    MINDING_CASE,
  ),
  role('plate', NAMED, [
    raw`(?<=\b[a-z]{1,3}-?)\d{1,4}(?=-?[a-z]{1,3}\b)`,
    raw`(?<![\w-])\d\d?-[a-z]{2,3}-\d{1,3}(?![\w-])`,
  ]),
];
