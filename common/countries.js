/**
 * Countries where a normalised plate names one car. Germany, the US, Canada and Australia are
 * absent because the same letters and digits there can belong to several cars.
 */
// prettier-ignore
export const COUNTRIES = [
  'AT', 'BE', 'CH', 'CZ', 'DK', 'ES', 'FI', 'FR', 'GB', 'GR', 'HR',
  'IE', 'IT', 'LU', 'NL', 'NO', 'NZ', 'PL', 'PT', 'SE', 'UA',
];
