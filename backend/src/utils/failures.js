import { Refusal } from '@driver-messaging/common/errors';

// SQLSTATE classes for a lost connection, exhausted resources and a shutdown; socket errors;
// and Prisma's codes for an unreachable database or a transaction that could not start.
const OUTAGE_CODE = /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT|ENOSPC|EDQUOT|P10|P2024|P2028)/;
const OUTAGE_MESSAGE =
  /Connection terminated|not queryable|timeout exceeded when trying to connect/;

const isOutage = (error) =>
  [error.code, error.meta?.code, error.cause?.code].some((code) => OUTAGE_CODE.test(code)) ||
  OUTAGE_MESSAGE.test(error.message);

/** What a caller is told about any error. Unexpected ones are logged and say nothing of themselves. */
export function toRefusal(error, log) {
  if (error instanceof Refusal) return error;
  log.error({ err: error }, 'request failed');
  return new Refusal(isOutage(error) ? 'unavailable' : 'internal');
}
