import { releasePlate } from '../../src/services/support/claims.js';

/** Takes a car's plate from its holder, as support does to settle a dispute. */
export const releaseBySupport = (ctx, car) => releasePlate(ctx, { operator: 'support' }, car);
