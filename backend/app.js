import { JSON_MAX_BYTES } from '@driver-messaging/common/limits';
import express from 'express';
import { browserApp } from './src/controllers/browserApp.js';
import { routeController } from './src/controllers/route.js';
import { answerError, unknownRoute } from './src/middleware/errors.js';
import { requestLog } from './src/middleware/requestLog.js';
import { securityHeaders } from './src/middleware/securityHeaders.js';
import { requireSession } from './src/middleware/session.js';
import { ROUTES } from './src/routes/index.js';

function noStore(_req, res, next) {
  res.set('Cache-Control', 'no-store');
  next();
}

export function createApp(ctx) {
  const app = express();
  app.set('trust proxy', ctx.settings.TRUSTED_PROXIES);
  app.set('etag', false);
  app.use(requestLog(ctx.log), securityHeaders);

  app.get('/', (_req, res) => res.redirect('/app/'));
  app.use('/app', browserApp(ctx.settings));

  const session = requireSession(ctx);
  const json = express.json({ limit: JSON_MAX_BYTES, type: () => true });
  app.use(noStore);
  for (const route of ROUTES) {
    const steps = [!route.open && session, route.body && json].filter(Boolean);
    app[route.method](route.path, ...steps, routeController(ctx, route));
  }

  app.use(unknownRoute, answerError(ctx.log));
  return app;
}
