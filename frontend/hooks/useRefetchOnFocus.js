import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** A tab stays mounted, so without this it would never show what another phone has changed. */
export function useRefetchOnFocus(queryKey) {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(
      () => void queryClient.refetchQueries({ queryKey }, { cancelRefetch: false }),
      [queryClient, queryKey],
    ),
  );
}
