import { parseInput } from '../schemas/base.js';

/** How `schema` refuses `input`, as "code" or "field: code", or null if it does not. */
export function refusalOf(schema, input) {
  try {
    parseInput(schema, input);
    return null;
  } catch (error) {
    if (error.name !== 'Refusal') throw error;
    return error.field ? `${error.field}: ${error.code}` : error.code;
  }
}
