import { refresh } from '../cache';

function replaceItem(list, id, item) {
  if (!item) return list.filter((other) => other.id !== id);
  return list.some((other) => other.id === id)
    ? list.map((other) => (other.id === id ? item : other))
    : [item, ...list];
}

/** Shows a saved `item` in a cached list at once, or without one drops `id`, and then refetches. */
export async function changeList(queryClient, queryKey, id, item) {
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (list = []) => replaceItem(list, id, item));
  refresh(queryClient, queryKey);
}
