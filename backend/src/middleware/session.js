import { authenticate } from '../services/sessions.js';

export const requireSession = (ctx) => async (req, _res, next) => {
  req.caller = await authenticate(ctx, req.get('authorization')?.match(/^Bearer (.+)$/i)?.[1]);
  next();
};
