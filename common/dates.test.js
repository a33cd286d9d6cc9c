import assert from 'node:assert/strict';
import { dateOf, daysBetween, momentOn, monthsBetween, plusDays, plusMonths } from './dates.js';
import { testInEveryZone, testInZone } from './test/zones.js';

testInZone('America/Chicago', 'at 21:30 on 31 August the date is still 31 August', () => {
  assert.equal(dateOf(new Date('2026-09-01T02:30:00Z')), '2026-08-31');
});

testInZone('Pacific/Auckland', 'at 00:30 on 1 September the date is already 1 September', () => {
  assert.equal(dateOf(new Date('2026-08-31T12:30:00Z')), '2026-09-01');
});

testInEveryZone('every day of a year, clock changes included, keeps its date and its 09:00', () => {
  for (let day = 0; day < 366; day++) {
    const expected = new Date(Date.UTC(2028, 0, 1 + day)).toISOString().slice(0, 10);
    assert.equal(plusDays('2028-01-01', day), expected);
    assert.equal(daysBetween('2028-01-01', expected), day);
    assert.equal(dateOf(momentOn(expected, 9)), expected);
    assert.equal(momentOn(expected, 9).getHours(), 9);
  }
});

testInEveryZone('a year after a leap day is the last day of February', () => {
  assert.equal(plusMonths('2028-02-29', 12), '2029-02-28');
});

testInEveryZone('months are calendar months, with a fraction for the days left over', () => {
  assert.equal(monthsBetween('2026-01-01', '2026-07-01'), 6);
  assert.equal(monthsBetween('2026-01-15', '2026-02-15'), 1);
  assert.equal(monthsBetween('2026-01-31', '2026-02-28'), 1);
  assert.equal(monthsBetween('2026-04-20', '2026-05-05'), 0.5);
  assert.equal(monthsBetween('2025-12-01', '2026-02-15'), 2.5);
});
