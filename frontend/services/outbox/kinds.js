import { garageKinds } from '../garage/kinds';

/** Every kind of write that the outbox carries. The names are stored on phones, so they stay. */
export const kinds = { ...garageKinds };
