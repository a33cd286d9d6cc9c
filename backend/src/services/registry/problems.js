import { OperatorError } from '../../utils/OperatorError.js';

const LONGEST_QUOTE = 40;

/** Why one row is skipped. The rest of its file is still imported. */
export class RowProblem extends Error {}

/** Why a whole file is refused. The message goes on from the file's name. */
export class FileProblem extends OperatorError {}

export const quoted = (cell) =>
  JSON.stringify(cell.length > LONGEST_QUOTE ? `${cell.slice(0, LONGEST_QUOTE)}…` : cell);
