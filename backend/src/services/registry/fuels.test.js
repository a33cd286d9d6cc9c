import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FUEL_OF_BITS, readFuelBit } from './fuels.js';

test("a car's fuels come down to one", () => {
  const fuelOf = (...names) => FUEL_OF_BITS[names.reduce((bits, n) => bits | readFuelBit(n), 0)];
  assert.equal(fuelOf('Benzine'), 'petrol');
  assert.equal(fuelOf('Électrique.'), 'electric');
  assert.equal(fuelOf('Elektriciteit', 'Diesel'), 'hybrid');
  assert.equal(fuelOf('Benzine', 'LPG'), 'lpg');
  assert.equal(fuelOf('CNG', 'Benzine'), 'cng');
  assert.equal(fuelOf('Benzine', 'Alcohol'), 'petrol');
  assert.equal(fuelOf('Elektriciteit', 'Waterstof'), 'hydrogen');
  assert.equal(fuelOf('plug in hybrid'), 'hybrid');
});
