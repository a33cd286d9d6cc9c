import pino from 'pino';

// An error's message can quote a query's parameters or a mail's recipient, so it is left out.
function describeError(error) {
  const frames = String(error.stack).replace(error.message, '').split('\n');
  return {
    type: error.name,
    code: error.meta?.code ?? error.code ?? error.cause?.code,
    at: frames.filter((line) => /^ {4}at /.test(line)).map((line) => line.trim()),
  };
}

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
