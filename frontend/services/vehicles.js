import { api, getAll } from './api';

export const VEHICLES = ['vehicles'];

export const listVehicles = () => getAll('/vehicles');
export const createVehicle = (vehicle) => api.post('/vehicles', vehicle);
export const updateVehicle = (id, details) => api.patch(`/vehicles/${id}`, details);
export const deleteVehicle = (id) => api.delete(`/vehicles/${id}`);
export const claimVehicle = (vehicleId) => api.post('/claims', { vehicleId });
