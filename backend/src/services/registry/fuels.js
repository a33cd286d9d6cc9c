// The Dutch fuel table has one row for each fuel of a car, in any order. A set of fuels is kept as
// bits, so that the database can gather a plate's rows wherever in the files they stand.
import { FUELS } from '@driver-messaging/common/schemas/vehicles';
import { keyOf } from './cells.js';
import { quoted, RowProblem } from './problems.js';

const OTHER_NAMES = {
  petrol: ['benzine', 'essence', 'gasoline', 'unleaded'],
  diesel: ['gazole', 'heavy oil'],
  electric: ['elektriciteit', 'elektrisch', 'electricity', 'electrique', 'ev'],
  hybrid: ['hybride', 'hybrid electric', 'plug-in hybrid'],
  lpg: ['gpl', 'autogas'],
  cng: ['gnv', 'natural gas'],
  hydrogen: ['waterstof', 'hydrogene'],
  other: ['alcohol', 'ethanol', 'lng'],
};

const bitOf = (fuel) => 1 << FUELS.indexOf(fuel);

const BITS_BY_NAME = new Map(
  FUELS.flatMap((fuel) => [fuel, ...OTHER_NAMES[fuel]].map((name) => [keyOf(name), bitOf(fuel)])),
);

export function readFuelBit(cell) {
  const bit = BITS_BY_NAME.get(keyOf(cell));
  if (!bit) throw new RowProblem(`${quoted(cell)} is not one of ${FUELS.join(', ')}`);
  return bit;
}

function fuelOf(bits) {
  const has = (fuel) => (bits & bitOf(fuel)) !== 0;
  // A fuel cell's car is listed with electricity too, and burns nothing.
  if (has('hydrogen')) return 'hydrogen';
  if (has('electric')) return bits === bitOf('electric') ? 'electric' : 'hybrid';
  return ['hybrid', 'lpg', 'cng', 'diesel', 'petrol', 'other'].find(has) ?? null;
}

/** The one fuel that stands for each set, indexed by the set's bits. */
export const FUEL_OF_BITS = Array.from({ length: 2 ** FUELS.length }, (_, bits) => fuelOf(bits));
