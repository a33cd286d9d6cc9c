import { useQuery } from '@tanstack/react-query';
import { listVehicles, VEHICLES } from '../services/vehicles';

export const useVehicles = () => useQuery({ queryKey: VEHICLES, queryFn: listVehicles });
