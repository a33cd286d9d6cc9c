// The Dutch records are all in capitals. These turn them into what people write.
import { foldToLatinCapitals } from '@driver-messaging/common/text';

const SPELLINGS = new Map(
  `BMW BYD BSA DAF DFSK DKW DS GMC KTM LDV LMC MAN MG NIO NSU SYM TVR VDL Citroën McLaren SsangYong
   Ace Fox Ion Ka Max Mii One Pro Rio Roc Up Van Zoe EcoSport ProCeed xDrive`
    .split(/\s+/)
    .map((word) => [foldToLatinCapitals(word), word]),
);

/** Words get one capital. Codes keep theirs: anything with a digit, or up to `codeLength` letters. */
const inWords = (text, codeLength) =>
  text.replace(/[\p{L}\p{N}]+/gu, (word) => {
    if (SPELLINGS.has(word)) return SPELLINGS.get(word);
    const isCode = word.length <= codeLength || /\d/.test(word) || !/[AEIOUY]/.test(word);
    return isCode ? word : word[0] + word.slice(1).toLowerCase();
  });

export const makeName = (make) => inWords(make.toUpperCase(), 2);
export const modelName = (model) => inWords(model.toUpperCase(), 3);

/** The model often repeats the make: TOYOTA PRIUS. */
export const withoutMake = ({ make, model }) =>
  make && model?.toUpperCase().startsWith(`${make.toUpperCase()} `)
    ? model.slice(make.length + 1)
    : model;

const COLOURS = new Map(
  Object.entries({
    beige: 'Beige',
    blauw: 'Blue',
    bruin: 'Brown',
    creme: 'Cream',
    diversen: 'Multicoloured',
    geel: 'Yellow',
    grijs: 'Grey',
    groen: 'Green',
    oranje: 'Orange',
    paars: 'Purple',
    rood: 'Red',
    rose: 'Pink',
    roze: 'Pink',
    wit: 'White',
    zwart: 'Black',
  }),
);

export const colourName = (dutch) => COLOURS.get(dutch.toLowerCase()) ?? makeName(dutch);
