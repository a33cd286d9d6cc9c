import { useEffect, useState } from 'react';

/**
 * Gives a list's `onEndReached`. A list reports its end only once, and a catch-up drops the fetch
 * that is under way, so the wish for another page is kept until that page has come.
 */
export function useNextPage({
  data,
  dataUpdatedAt,
  hasNextPage,
  isFetching,
  isError,
  fetchNextPage,
}) {
  const pages = data?.pages.length ?? 0;
  const [wanted, setWanted] = useState(0);
  const due = hasNextPage && pages < wanted && !isFetching && !isError;
  // A catch-up can be over before the next render, and then only `dataUpdatedAt` tells of it.
  useEffect(() => {
    if (due) fetchNextPage({ cancelRefetch: false });
  }, [due, dataUpdatedAt, fetchNextPage]);
  return () => setWanted(pages + 1);
}
