/** One line per request. It names the route's pattern: a real address can hold a plate or a token. */
export const requestLog = (log) => (req, res, next) => {
  if (log.isLevelEnabled('info')) {
    const start = performance.now();
    res.on('close', () => {
      const ms = Math.round(performance.now() - start);
      log.info(
        { method: req.method, route: req.route?.path, status: res.statusCode, ms },
        'request',
      );
    });
  }
  next();
};
