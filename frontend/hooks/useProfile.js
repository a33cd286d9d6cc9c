import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getProfile, PROFILE, updateProfile } from '../services/account';

export const useProfile = () => useQuery({ queryKey: PROFILE, queryFn: getProfile });

export function useSaveProfile() {
  const queryClient = useQueryClient();
  return async (change) => {
    const profile = await updateProfile(change);
    await queryClient.cancelQueries({ queryKey: PROFILE });
    queryClient.setQueryData(PROFILE, profile);
  };
}
