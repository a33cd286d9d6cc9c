import { test } from 'node:test';

// West and east of UTC, the farthest of each, and one whose clocks change at midnight.
const ZONES = [
  'America/Chicago',
  'Europe/Amsterdam',
  'Pacific/Pago_Pago',
  'Pacific/Auckland',
  'America/Santiago',
];

/** Node reads TZ again whenever it is assigned, and each test file has a process of its own. */
export function testInZone(zone, name, check) {
  test(`${name} (${zone})`, () => {
    process.env.TZ = zone;
    check();
  });
}

export const testInEveryZone = (name, check) =>
  ZONES.forEach((zone) => testInZone(zone, name, check));
