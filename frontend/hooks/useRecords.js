import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { adjustTotals, cachedRecords, recordsQuery } from '../services/garage/records';
import { isGarageWrite, isRefused, withWaitingWrites, writesTo } from '../services/garage/waiting';
import { createWriter } from '../services/garage/writer';
import { useOutbox, useOutboxEntries } from './useOutbox';

/**
 * A car's mileage or expenses, or the account's reminders, with the waiting writes applied.
 * `rows` are what a list shows. `records` and `totals` leave out what the server has refused.
 */
export function useRecords(resource, vehicleId) {
  const query = useInfiniteQuery(recordsQuery(resource, vehicleId));
  const entries = useOutboxEntries(isGarageWrite);
  const { data } = query;

  const lists = useMemo(() => {
    const cached = cachedRecords(data);
    const writes = writesTo(resource, vehicleId, entries);
    const records = withWaitingWrites(
      cached,
      writes.filter((entry) => !isRefused(entry)),
    );
    const totals = data?.pages[0].totals;
    return {
      rows: withWaitingWrites(cached, writes),
      records,
      totals: totals && adjustTotals(totals, cached, records),
    };
  }, [data, entries, resource, vehicleId]);

  return { query, ...lists };
}

export const useWriter = (resource) => createWriter(useOutbox(), resource);
