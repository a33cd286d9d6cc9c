import { PLATE_MAX_LENGTH, PLATE_MIN_LENGTH } from './limits.js';
import { foldToLatinCapitals } from './text.js';

/** What stands in `other.plate` when there is no plate to show. */
export const UNREGISTERED_DRIVER = 'Unregistered driver';
export const DELETED_DRIVER = 'Deleted driver';

/**
 * Returns `{ plate }`, or `{ error }` with an error code. Separators go, but a letter or digit
 * that has no Latin shape is refused: dropping it would name another car.
 */
export function normalisePlate(typed) {
  const plate = foldToLatinCapitals(typed).replace(/[^\p{L}\p{N}]/gu, '');
  if (/[^A-Z0-9]/.test(plate)) return { error: 'plate_letter' };
  if (plate.length < PLATE_MIN_LENGTH || plate.length > PLATE_MAX_LENGTH) {
    return { error: 'plate_length' };
  }
  return { plate };
}

/**
 * Recipients see the sender's plate, so claiming such a "plate" would pass on a phone number.
 * I counts as 1 only in a run of nine, since II1234IO is a Ukrainian plate. L never does, since
 * 191L12345 is an Irish one.
 */
export const plateIsPhoneNumber = (plate) => /[0-9O]{8}|[0-9OI]{9}/.test(plate);
