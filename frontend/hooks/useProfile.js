import { useQuery } from '@tanstack/react-query';
import { getProfile, PROFILE } from '../services/account';

export const useProfile = () => useQuery({ queryKey: PROFILE, queryFn: getProfile });
