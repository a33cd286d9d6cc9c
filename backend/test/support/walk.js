// A valid call of every route and live event, made from a furnished account's own records. The
// leak, ownership and bad-input tests all walk these tables, and fail on a route that is missing.
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { ROUTES } from '../../src/routes/index.js';
import { CLIENT_EVENTS } from '../../src/socket/events.js';
import { fileOf } from './documents.js';
import { randomPlate } from './drivers.js';

const nothing = () => ({});
const at = (record, body) => (own) => ({ id: own[record].id, body });
const said = () => ({ clientId: randomUUID(), body: 'Said to the other driver' });
const upTo = '2999-01-01T00:00:00.000Z';
const date = '2002-03-04';

const reminder = (own) => ({
  ...{ vehicleId: own.car.id, type: 'custom', title: own.marker, dueDate: date, leadDays: 0 },
});
const reading = () => ({ date, odometerKm: 60_000 });
const expense = (own) => ({
  ...{ date, category: 'tax', amountMinor: 100, currency: 'EUR', note: own.marker },
});
const unsubscribing = (own) => ({ query: { token: own.unsubscribeToken } });
const withSession = (own) => ({ body: { refreshToken: own.driver.refreshToken } });

/** In an order in which every call succeeds. Each gives `{ id, token, query, body, form }`. */
const ROUTE_SAMPLES = {
  'GET /health': nothing,
  'POST /auth/code': (own) => ({ body: { email: own.driver.email } }),
  'POST /auth/verify': (own) => ({ body: { email: own.driver.email, code: '123456' } }),
  'POST /auth/refresh': withSession,
  'GET /account': nothing,
  'PATCH /account': ({ nickname, country }) => ({ body: { nickname, country } }),
  'POST /devices': (own) => ({ body: { pushToken: own.marker, platform: 'android' } }),
  'GET /registry': (own) => ({ query: { plate: own.other.car.plate, country: 'FR' } }),

  'GET /vehicles': nothing,
  'POST /vehicles': (own) => ({ body: { plate: randomPlate(), country: 'FR', ...own.details } }),
  'GET /vehicles/:id': at('car'),
  'PATCH /vehicles/:id': (own) => ({ id: own.car.id, body: own.details }),
  'POST /claims': (own) => ({ body: { vehicleId: own.car.id } }),

  'POST /conversations': (own) => ({
    body: { plate: own.other.car.plate, country: 'FR', vehicleId: own.car.id, message: said() },
  }),
  'GET /conversations': nothing,
  'GET /conversations/:id': at('received'),
  'POST /conversations/:id/messages': (own) => ({ id: own.received.id, body: said() }),
  'GET /conversations/:id/messages': at('started'),
  'POST /conversations/:id/read': at('received', { upTo }),

  'GET /reminders': (own) => ({ query: { vehicleId: own.car.id } }),
  'POST /reminders': (own) => ({ body: reminder(own) }),
  'PATCH /reminders/:id': (own) => ({ id: own.reminder.id, body: reminder(own) }),
  'POST /reminders/:id/renew': (own) => ({ id: own.reminder.id, body: reminder(own) }),
  'DELETE /reminders/:id/renew': at('reminder'),
  'GET /vehicles/:id/mileage': at('car'),
  'POST /vehicles/:id/mileage': at('car', reading()),
  'PATCH /mileage/:id': at('reading', reading()),
  'GET /vehicles/:id/expenses': at('car'),
  'POST /vehicles/:id/expenses': (own) => ({ id: own.car.id, body: expense(own) }),
  'PATCH /expenses/:id': (own) => ({ id: own.expense.id, body: expense(own) }),
  'GET /vehicles/:id/documents': at('car'),
  'POST /vehicles/:id/documents': (own) => ({
    id: own.car.id,
    form: { title: own.marker, type: 'other', file: new Blob([fileOf('png')]) },
  }),
  'GET /documents/:id': at('document'),
  'GET /documents/:id/link': at('document'),
  'GET /files/:token': (own) => ({ token: own.fileToken }),

  'POST /reports': (own) => ({
    body: { reason: 'other', note: own.marker, conversationId: own.received.id },
  }),
  'POST /blocks': (own) => ({ body: { conversationId: own.received.id } }),
  'GET /blocks': nothing,
  'GET /export': nothing,
  'GET /unsubscribe': unsubscribing,
  'POST /unsubscribe': unsubscribing,

  'DELETE /blocks/:id': at('block'),
  'DELETE /reminders/:id': at('reminder'),
  'DELETE /mileage/:id': at('reading'),
  'DELETE /expenses/:id': at('expense'),
  'DELETE /documents/:id': at('document'),
  'DELETE /conversations/:id': at('received'),
  'DELETE /vehicles/:id': at('fromCar'),
  'DELETE /account': nothing,
  'POST /auth/sign-out': withSession,
};

const EVENT_SAMPLES = {
  send: (own) => ({ conversationId: own.received.id, ...said() }),
  delivered: (own) => ({ conversationId: own.started.id, upTo }),
};

/** The entries of ROUTES in walking order, each with its `sample(own)`. */
export const WALK = Object.entries(ROUTE_SAMPLES).map(([name, sample]) => ({
  ...ROUTES.find(({ route }) => route === name),
  sample,
}));

export const LIVE_WALK = Object.entries(EVENT_SAMPLES).map(([name, sample]) => ({
  ...CLIENT_EVENTS.get(name),
  name,
  sample,
}));

/** The arguments of `driver.call` for a route and an input such as its sample. */
export function callFor({ method, path }, { query, body, form, ...params }) {
  const search = query ? `?${new URLSearchParams(query)}` : '';
  const data = form && new FormData();
  for (const [field, value] of Object.entries(form ?? {})) data.append(field, value);
  const address = path.replace(/:(\w+)/, (_, name) => params[name]) + search;
  return [method.toUpperCase(), address, data ?? body];
}

function fieldsOf({ properties }, path) {
  return Object.entries(properties ?? {}).flatMap(([name, field]) => [
    { path: [...path, name], isId: [field, ...(field.anyOf ?? [])].some(isUuid) },
    ...fieldsOf(field, [...path, name]),
  ]);
}

const isUuid = ({ format }) => format === 'uuid';

/** Every field that a schema takes, as `{ path, isId }`. */
export const schemaFields = (schema, path = []) =>
  fieldsOf(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), path);

/** Every input of a route, read from its path and schemas so that a new one is not overlooked. */
export const routeFields = (route) => [
  ...[...route.path.matchAll(/:(\w+)/g)].map(([, name]) => ({ path: [name], isId: name === 'id' })),
  ...['query', 'body', 'form'].flatMap((part) =>
    route[part] ? schemaFields(route[part], [part]) : [],
  ),
];

export const valueAt = (input, path) => path.reduce((value, key) => value?.[key], input);

export const withValue = (input, [key, ...path], value) => ({
  ...input,
  [key]: path.length > 0 ? withValue(input?.[key], path, value) : value,
});
