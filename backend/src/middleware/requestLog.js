/** The route's pattern: a real address can hold a plate or a token. */
export const describeRequest = (req) => ({ method: req.method, route: req.route?.path });

/** One line per request. A health check that passed is only worth one when debugging. */
export const requestLog = (log) => (req, res, next) => {
  if (log.isLevelEnabled('info')) {
    const start = performance.now();
    res.on('close', () => {
      const ms = Math.round(performance.now() - start);
      const status = res.writableFinished ? res.statusCode : null;
      const level = req.route?.path === '/health' && status === 200 ? 'debug' : 'info';
      log[level]({ ...describeRequest(req), status, ms }, 'request');
    });
  }
  next();
};
