import { garageKinds } from '../garage/kinds';

import { messagingKinds } from './messagingKinds';

/** Every kind of write that the outbox carries. The names are stored on phones, so they stay. */
export const kinds = { ...messagingKinds, ...garageKinds };
