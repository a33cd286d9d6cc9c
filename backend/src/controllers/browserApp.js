import { existsSync } from 'node:fs';
import path from 'node:path';
import compression from 'compression';
import express from 'express';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves the browser build. Any address without a file ending is one of the app's own screens. */
export function browserApp({ APP_DIR }) {
  const setHeaders = (res, file) =>
    res.set('Cache-Control', HASHED_NAME.test(file) ? 'max-age=31536000, immutable' : 'no-cache');

  return express
    .Router()
    .use(compression(), express.static(APP_DIR, { setHeaders }))
    .get('/{*screen}', (req, res, next) => {
      if (path.extname(req.path)) return next();
      if (existsSync(path.join(APP_DIR, 'index.html'))) {
        return res.sendFile('index.html', { root: APP_DIR });
      }
      res.status(404).type('text').send('The app is not built yet. Run `npm start`.');
    });
}
