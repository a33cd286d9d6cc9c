import { z } from 'zod';
import { DETAIL_MAX_CHARACTERS } from '../limits.js';
import { plateIsPhoneNumber } from '../plates.js';
import { clientId, country, id, optionalText, plate } from './base.js';

export const FUELS = ['petrol', 'diesel', 'electric', 'hybrid', 'lpg', 'cng', 'hydrogen', 'other'];

const FIRST_CAR_YEAR = 1885;

const year = z
  .int('year_invalid')
  .min(FIRST_CAR_YEAR, 'year_invalid')
  .refine((value) => value <= new Date().getFullYear() + 1, 'year_invalid');

export const vehicleDetails = z.object({
  make: optionalText(DETAIL_MAX_CHARACTERS),
  model: optionalText(DETAIL_MAX_CHARACTERS),
  year: year.nullish(),
  colour: optionalText(DETAIL_MAX_CHARACTERS),
  fuel: z
    .string()
    .trim()
    .toLowerCase()
    .transform((value) => value || null)
    .pipe(z.enum(FUELS).nullable())
    .nullish()
    .meta({ description: FUELS.join(', ') }),
});

const claimablePlate = plate.refine((value) => !plateIsPhoneNumber(value ?? ''), 'plate_is_phone');

export const newVehicle = vehicleDetails.extend({
  clientId,
  plate: claimablePlate,
  country,
  source: z.enum(['registry', 'manual']).default('manual'),
});

export const newClaim = z.object({ vehicleId: id });
export const registryQuery = z.object({ plate, country });
