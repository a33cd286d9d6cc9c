import { useQuery, useQueryClient } from '@tanstack/react-query';
import { askPermission, readPermission } from '../services/notificationPermission';

const queryKey = ['notificationPermission'];

/** Like every query it is read again on a return to the app, such as from the system's settings. */
export function useNotificationPermission() {
  const queryClient = useQueryClient();
  const { data } = useQuery({ queryKey, queryFn: readPermission, meta: { persist: false } });

  async function ask() {
    if (data === 'undetermined') queryClient.setQueryData(queryKey, await askPermission());
  }

  return { permission: data, ask };
}
