// Turns numbers spelled out in English, French or Dutch into digits.

const FROM_ZERO = [
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
  'zero un deux trois quatre cinq six sept huit neuf dix onze douze treize quatorze quinze seize',
  'nul een twee drie vier vijf zes zeven acht negen tien elf twaalf dertien veertien vijftien zestien zeventien achttien negentien',
];
const FROM_TWENTY = [
  'twenty thirty forty fifty sixty seventy eighty ninety hundred',
  'vingt trente quarante cinquante soixante septante huitante nonante cent',
  'twintig dertig veertig vijftig zestig zeventig tachtig negentig honderd',
];
const valuesOf = (rows, valueAt) =>
  rows.flatMap((row) => row.split(' ').map((word, index) => [word, valueAt(index)]));

const VALUES = new Map([
  ...valuesOf(FROM_ZERO, (index) => index),
  ...valuesOf(FROM_TWENTY, (index) => 20 + index * 10),
  ...valuesOf(['oh', 'nought', 'naught', 'nil', 'null'], () => 0),
  ...valuesOf(['thousand', 'mille', 'duizend'], () => 1000),
  ...Object.entries({ niner: 9, vingts: 20, fourty: 40, octante: 80, cents: 100 }),
]);
const REPEATS = new Map(Object.entries({ double: 2, dubbel: 2, dubbele: 2, triple: 3, treble: 3 }));
const TIMES = ['times', 'fois', 'keer', 'maal'];
const JOINERS = ['and', 'et', 'en'];

/** Everyday words too, so they count only beside another number or among many. */
const AMBIGUOUS = new Set([
  'oh',
  'one',
  'un',
  'een',
  'neuf',
  'sept',
  'cent',
  'cents',
  'nil',
  'nul',
]);
const MANY = 4;
const SHORTEST_COMPOUND = 5;

/** Count only between two spelled digits. */
const HOMOPHONES = new Map(
  Object.entries({ o: 0, won: 1, une: 1, to: 2, too: 2, tree: 3, for: 4, fore: 4, ate: 8 }),
);
const LEET = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', 5: 's', 7: 't' };

// Plurals are left out, or "vingtsix" would be read as "vingts" and "ix".
const STEM = [...VALUES.keys(), ...REPEATS.keys()]
  .filter((word) => word !== 'vingts' && word !== 'cents')
  .sort((a, b) => b.length - a.length)
  .join('|');
const WORTH_READING = new RegExp(
  `(?<![a-z])(?:${STEM})(?:s?(?![a-z])|(?:e[nt])?(?:${STEM}))|[a-z][013457][a-z]|[a-z]{22}`,
  'i',
);
const LEET_WORD = /\b(?=[a-z]{0,7}\d)[a-z013457]{3,8}\b/gi;
const STARTS_AS_NUMBER = new RegExp(`^(?:${STEM})|^.{22}`);
const PART = new RegExp(`${STEM}|${JOINERS.join('|')}`, 'g');

/** The number words that "nulzes" or "vierendertig" is made of, or else the word itself. */
function partsOf(word) {
  if (word.length < SHORTEST_COMPOUND || VALUES.has(word) || !STARTS_AS_NUMBER.test(word))
    return [word];
  const parts = word.match(PART) ?? [];
  const isWhole = parts.join('').length === word.length && !JOINERS.includes(parts.at(-1));
  return isWhole || parts.filter((part) => VALUES.has(part)).length >= MANY ? parts : [word];
}

function withoutLeet(chunk) {
  const word = chunk.toLowerCase().replace(/[013457]/g, (digit) => LEET[digit]);
  return VALUES.has(word) && /[a-z].?[a-z]/i.test(chunk) ? word : chunk;
}

function tokenise(text) {
  const plain = text.replace(LEET_WORD, withoutLeet);
  // Gaps sit at the even places and words or numerals at the odd ones.
  const pieces = plain.split(/([a-z]+|\d+)/i);
  const tokens = [];
  for (let index = 1; index < pieces.length; index += 2) {
    const parts = partsOf(pieces[index].toLowerCase());
    parts.forEach((word, place) => {
      const typed = parts.length === 1 ? pieces[index] : word;
      const gap = place === 0 ? pieces[index - 1] : ' ';
      tokens.push({ gap, typed, word, value: VALUES.get(word), isNumeral: word[0] <= '9' });
    });
  }
  return { tokens, tail: pieces.at(-1) };
}

const isSpelled = (token) => token?.value !== undefined;
const isNumber = (token) =>
  isSpelled(token) || (token?.isNumeral && token.word.length < 3) || REPEATS.has(token?.word);

const soundsLikeDigit = (token) => token?.value < 10 || HOMOPHONES.has(token?.word);

function settleDoubtfulWords(tokens) {
  const hasMany = tokens.filter(isSpelled).length >= MANY;
  tokens.forEach((token, index) => {
    const [before, after] = [tokens[index - 1], tokens[index + 1]];
    if (AMBIGUOUS.has(token.word)) {
      const counts = hasMany || isNumber(before) || isNumber(after) || tokens.length === 1;
      const isMoney = token.value === 100 && before?.isNumeral;
      const endsTens = JOINERS.includes(before?.word) && isSpelled(tokens[index - 2]);
      const startsTens = after?.word === 'en' && isSpelled(tokens[index + 2]);
      if (isMoney || !(counts || endsTens || startsTens)) token.value = undefined;
    } else if (HOMOPHONES.has(token.word)) {
      const isBetween = hasMany && soundsLikeDigit(before) && soundsLikeDigit(after);
      if (isBetween || (token.word === 'o' && REPEATS.has(before?.word))) {
        token.value = HOMOPHONES.get(token.word);
      }
    }
  });
}

/** The number that `value` makes of the `total` spoken before it, or null if it starts another. */
function extend(total, value, joiner) {
  const [lastTwo, lastThree] = [total % 100, total % 1000];
  if (total === 0 || value === 0) return null;
  if (value === 1000) return total < 1000 ? total * 1000 : null;
  if (value === 100) return lastThree < 20 ? total - lastThree + (lastThree || 1) * 100 : null;
  if (lastTwo === 0) return total + value;
  if (joiner === 'en') return lastTwo < 10 && value >= 20 ? total + value : null;
  if (joiner === 'and') return null;
  if (value < 10) return lastTwo % 10 === 0 && (lastTwo > 10 || value > 6) ? total + value : null;
  return (lastTwo === 60 || lastTwo === 80) && value < 20 ? total + value : null;
}

/** Reads the spelled number that starts at `start`: its value and the index after it. */
function readNumber(tokens, start) {
  let total = tokens[start].value;
  let end = start + 1;
  for (;;) {
    const joiner = JOINERS.includes(tokens[end]?.word) ? tokens[end].word : null;
    const index = joiner ? end + 1 : end;
    const next = tokens[index];
    if (!isSpelled(next) || !/^[ -]$/.test(next.gap)) break;
    const isFourScore = tokens[index - 1].word === 'quatre' && next.word.startsWith('vingt');
    const extended = isFourScore ? total + 76 : extend(total, next.value, joiner);
    if (extended === null) break;
    total = extended;
    end = index + 1;
  }
  return { total, end };
}

const digitOf = (token) =>
  token?.value < 10 ? String(token.value) : /^\d$/.exec(token?.word)?.[0];

/** Reads "double seven", "trois fois sept" or "drie keer zeven", if one starts at `start`. */
function readRepeat(tokens, start) {
  const isCounted = TIMES.includes(tokens[start + 1]?.word);
  const times = isCounted ? tokens[start].value : REPEATS.get(tokens[start].word);
  if (!(times > 1 && times <= MANY)) return null;
  const end = start + (isCounted ? 3 : 2);
  const digit = digitOf(tokens[end - 1]);
  return digit ? { digits: digit.repeat(times), end } : null;
}

export function spelledToDigits(text) {
  if (!WORTH_READING.test(text)) return text;
  const { tokens, tail } = tokenise(text);
  settleDoubtfulWords(tokens);
  let result = '';
  for (let index = 0; index < tokens.length;) {
    const token = tokens[index];
    const repeat = readRepeat(tokens, index);
    if (repeat) {
      result += token.gap + repeat.digits;
      index = repeat.end;
    } else if (isSpelled(token)) {
      const { total, end } = readNumber(tokens, index);
      result += token.gap + total;
      index = end;
    } else {
      result += token.gap + token.typed;
      index += 1;
    }
  }
  return result + tail;
}
