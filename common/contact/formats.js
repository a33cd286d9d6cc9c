// The honest things that digits can be. Each pattern is tried where a group of digits starts, and
// gives its role to all the groups that it covers. Every repeat is bounded.
import {
  anyOf,
  CONNECTOR,
  CUE,
  CURRENCY,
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
const DAY = raw`(?:0?[1-9]|[12]\d|3[01])`;
const MONTH_NUMBER = raw`(?:0?[1-9]|1[0-2])`;
const YEAR = raw`(?:19[5-9]\d|20[0-3]\d)`;
const ROUND_TIME = raw`(?:[01]\d|2[0-4])[0-5][05]`;
const DOT_TIME = raw`${HOUR}(?:\.${MINUTE})`;
const AMOUNT = raw`(?:[1-9]\d{0,2}[ .,']\d{3}|[1-9]\d{0,5}|0)(?:[.,]\d{1,3})?`;
const TYRE_SIZE = raw`[1-3]\d5[ /-]{1,3}[2-8][05][ /-]{0,3}(?:z?r ?)?(?:1[2-9]|2[0-4])`;

const IRISH_COUNTY = anyOf('c[en]? dl? g k[eky] l[dhkms]? m[hno] oy rn so t[ns]? w[dhwx]?');
/** Year and half-year, county, serial: the one listed format that can hold eight digits. */
export const IRISH_PLATE = raw`(?:[1-3]\d[12]|[0189]\d)[ -]?${IRISH_COUNTY}[ -]?[1-9]\d{0,4}`;

/** Matches only if no further digit hangs on to either end by one of `marks`. */
const apart = (marks, source) => raw`(?<!\d[${marks}])(?:${source})(?![${marks}]?\d)`;

const dateWith = (mark, year) =>
  apart(mark, `(?:${DAY}[${mark}]${MONTH_NUMBER}|${MONTH_NUMBER}[${mark}]${DAY})[${mark}]${year}`);
const dates = (year, marks) => marks.map((mark) => dateWith(mark, year)).join('|');

/**
 * How far a role is believed when more digits stand right beside it.
 * FIRM: no phone number is written so. SHAPED: its own shape or unit speaks for it.
 * NAMED: only a word nearby does, as it might for the first group of a phone number.
 */
export const FIRM = 3;
export const SHAPED = 2;
export const NAMED = 1;

const role = (name, trust, source, flags = 'i') => ({
  name,
  trust,
  pattern: new RegExp(raw`(?:${source})(?!\d)`, `${flags}y`),
});

// In a message written in capitals, a short word is not part of a plate.
const SHORT_WORD = `${CONNECTOR}|${CUE}|on|at|au|op|x`.toUpperCase();
const PLATE_LETTERS = raw`(?!(?:${SHORT_WORD})\b)[A-Z]{1,3}`;

export const ROLES = [
  role('time', FIRM, apart(':', `${HOUR}:${MINUTE}(?::${MINUTE})?`)),
  role('time', FIRM, raw`(?<!\d[hu])${HOUR}(?:[hu]| [hu] | heures? | uur )${MINUTE}(?![hu]\d)`),
  role(
    'label',
    NAMED,
    raw`(?=\d)(?<=\b${LABEL}(?: ${NUMBER_WORD})?(?: is| est| was)?[ :#.°=(-]{0,3}(?:[a-z]-?)?)(?:[1-9]\d{0,5}|0\d{0,3})(?![.,/:]\d|-${YEAR})`,
  ),
  role('date', FIRM, dates(YEAR, ['/', '.', '-', ' '])),
  role('date', FIRM, apart('/.-', `${YEAR}[/.-]${MONTH_NUMBER}[/.-]${DAY}`)),
  role('time', FIRM, apart('.', `${DOT_TIME} ?- ?${DOT_TIME}`)),
  role(
    'tyre',
    FIRM,
    raw`(?<!\d[ ./-])${TYRE_SIZE}(?:c? \d{2,3}(?:/\d{2,3})?[a-z]\b|(?![ ./-]\d{2}))`,
  ),
  role(
    'position',
    FIRM,
    apart('.', raw`[1-8]\d\.\d{3,7}°? ?[ns]?(?:, ?| )-?(?:1\d\d|[1-9]?\d)\.\d{3,7}`),
  ),
  role('plate', FIRM, raw`(?<![a-z]|\d-)${IRISH_PLATE}\b(?!-\d)`),
  role(
    'measure',
    SHAPED,
    raw`(?<!\d[.,])(?:[1-9]\d{0,4} ?[-x] ?){0,2}${AMOUNT}(?= ?(?:[€£$%°]|(?:${UNIT}|st|nd|rd|th|e|er|eme|de|ste)\b))`,
  ),
  role('measure', SHAPED, raw`(?<=[€£$] ?|\b${CURRENCY} ?)${AMOUNT}(?![.,]\d)`),
  role('time', SHAPED, apart('.', raw`${DOT_TIME}|(?:1[0-2]|[1-9])(?:[0-5]\d)?(?= ?[ap]m\b)`)),
  role('date', SHAPED, dates(raw`\d\d`, ['/', '.', '-'])),
  role(
    'date',
    SHAPED,
    apart('/', `${DAY}/${MONTH_NUMBER}|${MONTH_NUMBER}/(?:${YEAR}|[23]\\d)|24/7`),
  ),
  role(
    'date',
    SHAPED,
    raw`${DAY}(?= ?${MONTH}\b)|(?<=\b${MONTH}\.? )(?:${DAY}(?:, ${YEAR})?|${YEAR})`,
  ),
  role(
    'range',
    SHAPED,
    apart('-', `${ROUND_TIME} ?- ?${ROUND_TIME}|${YEAR} ?[-/] ?${YEAR}|${HOUR}-${HOUR}`),
  ),
  role(
    'measure',
    SHAPED,
    apart('.,', raw`[1-9]\d{0,2}(?:[.,']\d{3})?[.,]\d{1,2}|[1-9]\d{0,2}[.,']\d{3}`),
  ),
  role('model', NAMED, raw`(?<=\b${MAKE} (?:[a-z]{1,3} ?)?)[1-9]\d{0,3}`),
  role(
    'time',
    NAMED,
    raw`(?<=\b${PREPOSITION} |\b\d{4} (?:and|et|en|or|ou|of) )${HOUR}${MINUTE}|${ROUND_TIME}(?= ?(?:h|hrs|hours|u|uur)\b| (?:to|until|till|a|tot) )`,
  ),
  role('year', NAMED, YEAR),
  role(
    'label',
    NAMED,
    raw`(?<=\b(?:${PREPOSITION}|${NUMBER_WORD}[.°]?|last|first|laatste|eerste) |#|\bn°)[1-9]\d{0,2}`,
  ),
  role(
    'address',
    NAMED,
    raw`[1-9]\d{0,3}(?:[-/]\d{1,4})?(?=[a-z]?,? (?:[a-z']{1,15} ){0,2}${STREET}\b)|(?<=${STREET_ENDING} )[1-9]\d{0,3}(?:[-/]\d{1,4})?`,
  ),
  role(
    'address',
    NAMED,
    raw`(?=\d{4})(?<=(?:\b${STREET}\b[^\d]{1,40}|${STREET_ENDING} [\da-z/-]{1,7},? ))\d{4,5}(?=,? [a-z])`,
  ),
  role(
    'address',
    NAMED,
    raw`(?<!\d[ .-])(?:[1-9]\d{3,4}(?:-\d{3})?|\d\d-\d{3})(?= [A-Z][a-z]{2})`,
    '',
  ),
  role('emergency', NAMED, '112|999|911|101|111|116 ?(?:000|111|117|123)'),
  role(
    'plate',
    NAMED,
    raw`(?<=\b${PLATE_LETTERS}[ -]?)(?:\d\d \d{3}|[1-9]\d{0,2} \d{3}|[1-9]\d{0,5}|0\d{0,3})|\d{1,4}(?=[ -]?${PLATE_LETTERS}\d{0,4}\b)|(?<=\b\d[A-Z][A-Z\d] ?)\d{4}`,
    '',
  ),
  role('plate', NAMED, raw`(?<=\b[a-z]{1,3}-?)\d{1,4}(?=-?[a-z]{1,3}\b)`),
];
