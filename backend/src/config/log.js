import pino from 'pino';
import { describeError } from '../utils/failures.js';

/** JSON lines. Outside production only problems are logged, so that sign-in codes stay in view. */
export const createLog = (settings, destination) =>
  pino(
    {
      level: settings.LOG_LEVEL ?? (settings.production ? 'info' : 'warn'),
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: describeError },
    },
    destination,
  );
