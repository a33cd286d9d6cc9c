// Reminders, mileage and expenses: the garage's records that can be written offline.
import { asTotal } from '@driver-messaging/common/expenses';
import { api, getAll } from '../api';
import { refresh } from '../cache';

export const RESOURCES = ['reminders', 'mileage', 'expenses'];

/** All of an account's reminders are one list, because notifications are planned over them all. */
export const listPath = (resource, vehicleId) =>
  resource === 'reminders' ? '/reminders' : `/vehicles/${vehicleId}/${resource}`;

const keyOf = (resource, vehicleId) => ['records', listPath(resource, vehicleId)];

export const REMINDERS = keyOf('reminders');

/** Expenses come a page at a time, with totals. The rules for the other two need every row. */
export function recordsQuery(resource, vehicleId) {
  const path = listPath(resource, vehicleId);
  return {
    queryKey: keyOf(resource, vehicleId),
    queryFn: async ({ pageParam: cursor }) =>
      resource === 'expenses'
        ? api.get(path, { params: { cursor } })
        : { items: await getAll(path) },
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
  };
}

export const cachedRecords = (data) => data?.pages.flatMap((page) => page.items) ?? [];

/** The server's monthly totals, as they would be with the rows `before` replaced by `after`. */
export const adjustTotals = (totals, before, after) => [
  ...totals,
  ...before.map((expense) => asTotal(expense, -1)),
  ...after.map((expense) => asTotal(expense)),
];

function replaceRecord(data, clientId, after) {
  const isIt = (record) => record.clientId === clientId;
  const before = cachedRecords(data).filter(isIt);
  const [first, ...rest] = data.pages.map((page) => ({
    ...page,
    items: page.items.filter((record) => !isIt(record)),
  }));
  const totals = first.totals && adjustTotals(first.totals, before, after);
  return { ...data, pages: [{ ...first, totals, items: [...after, ...first.items] }, ...rest] };
}

async function changeCache(queryClient, resource, { vehicleId, clientId }, after) {
  const queryKey = keyOf(resource, vehicleId);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (data) => data && replaceRecord(data, clientId, after));
  refresh(queryClient, queryKey);
}

export const cacheRecord = (queryClient, resource, record) =>
  changeCache(queryClient, resource, record, [record]);

export const uncacheRecord = (queryClient, resource, record) =>
  changeCache(queryClient, resource, record, []);
