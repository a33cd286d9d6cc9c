import { api, getAll } from './api';
import { remove } from './garage/remove';

export const VEHICLES = ['vehicles'];

export const listVehicles = () => getAll('/vehicles');
export const createVehicle = (vehicle) => api.post('/vehicles', vehicle);
export const updateVehicle = (id, details) => api.patch(`/vehicles/${id}`, details);
export const deleteVehicle = (id) => remove(`/vehicles/${id}`);
export const claimVehicle = (vehicleId) => api.post('/claims', { vehicleId });
