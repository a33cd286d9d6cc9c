import assert from 'node:assert/strict';
import { test } from 'node:test';
import { averageKmPerMonth, higherEarlierReading, parseOdometer } from './mileage.js';
import { testInEveryZone } from './test/zones.js';

let entered = 0;
const reading = (date, odometerKm) => ({
  date,
  odometerKm,
  createdAt: new Date(++entered).toISOString(),
});

const july = reading('2026-07-01', 50000);
const january = reading('2026-01-01', 40000);

testInEveryZone('a lower reading on an earlier date is no warning, and gives the average', () => {
  assert.equal(higherEarlierReading(january, [july]), null);
  assert.equal(averageKmPerMonth([july, january]), 1667);
});

test('a reading below the one before it by date names that one', () => {
  assert.equal(higherEarlierReading(reading('2026-04-01', 39000), [july, january]), january);
  assert.equal(higherEarlierReading(reading('2026-08-01', 49000), [january, july]), july);
  assert.equal(higherEarlierReading(reading('2026-08-01', 50000), [january, july]), null);
});

test('on one day, the reading entered first is the earlier one', () => {
  const evening = reading('2026-07-01', 50200);
  assert.equal(higherEarlierReading({ date: '2026-07-01', odometerKm: 49000 }, [july]), july);
  assert.equal(higherEarlierReading(july, [july, evening]), null);
});

test('there is no average without two dates, or when the odometer runs backwards', () => {
  assert.equal(averageKmPerMonth([]), null);
  assert.equal(averageKmPerMonth([july]), null);
  assert.equal(averageKmPerMonth([july, reading('2026-07-01', 50200)]), null);
  assert.equal(averageKmPerMonth([july, reading('2026-08-01', 49000)]), null);
});

test('an odometer is read as people write it, and only in whole kilometres', () => {
  for (const typed of ['50000', '50,000', '50.000', '50 000', ' 50000 KM ', '050000']) {
    assert.equal(parseOdometer(typed), 50000, typed);
  }
  for (const typed of ['', 'km', '50000.5', '-1', '50,00,0', '50000 mi']) {
    assert.equal(parseOdometer(typed), undefined, typed);
  }
});
