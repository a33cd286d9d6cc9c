import { DELETED_DRIVER, UNREGISTERED_DRIVER } from './plates.js';
import { foldToLatinCapitals } from './text.js';

// An emoji's own joiners and variation selector are part of what is seen, so they stay.
const INVISIBLE =
  /(\p{Extended_Pictographic}\p{Emoji_Modifier}?\uFE0F?(?:\u200D\p{Extended_Pictographic}\p{Emoji_Modifier}?\uFE0F?)*)|[\p{Default_Ignorable_Code_Point}\p{Cf}\u2800]/gu;

const DIGIT_SHAPES = { 0: 'O', 1: 'I', 3: 'E', 5: 'S', L: 'I' };

const skeleton = (name) =>
  foldToLatinCapitals(name)
    .replace(/[0135L]/g, (character) => DIGIT_SHAPES[character])
    .replace(/[^A-Z]/g, '');

/** The labels that the app itself shows, in each of its languages. */
const RESERVED = [
  UNREGISTERED_DRIVER,
  DELETED_DRIVER,
  'Conducteur non inscrit',
  'Conducteur supprimé',
  'Bestuurder zonder auto',
  'Verwijderde bestuurder',
].map(skeleton);

// "Ajax supporter" poses as nobody.
const SUPPORT = /SUPPORT(?!ER|RICE|IVE)/;

export const tidyNickname = (typed) =>
  typed.replace(INVISIBLE, '$1').replace(/\s+/g, ' ').trim().normalize('NFC');

export function isReservedNickname(nickname) {
  const shape = skeleton(nickname);
  return SUPPORT.test(shape) || RESERVED.some((label) => shape.includes(label));
}
