import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../contract/time';
import { allowedMinutes, timeLeft, withTimePassed } from '../../src/offline/paper';

const START = Date.UTC(2027, 2, 1, 18);
const paper = { allowedMs: HOUR, spentMs: 0, begunAt: START, touchedAt: START };

/** Each reading is the phone's date, counted from the start, and the ticks since the last one. */
const after = (...readings) =>
  readings.reduce((before, [date, ticked]) => withTimePassed(before, START + date, ticked), paper);
const minutesLeft = (...readings) => timeLeft(after(...readings)) / MINUTE;

test('Whatever the date does, time left never grows and every tick counts', () => {
  const reading = fc.tuple(fc.integer({ min: -2 * HOUR, max: HOUR }), fc.nat(5 * MINUTE));
  fc.assert(
    fc.property(fc.array(reading), reading, (earlier, last) => {
      const left = timeLeft(after(...earlier, last));
      expect(left).toBeLessThanOrEqual(Math.max(timeLeft(after(...earlier)) - last[1], 0));
      expect(left).toBeGreaterThanOrEqual(0);
    }),
  );
});

test('Time counts while the phone sleeps, also under a date that was turned back', () => {
  expect(minutesLeft([20 * MINUTE, 0])).toBe(40);
  expect(minutesLeft([-DAY, MINUTE], [-DAY + 20 * MINUTE, 0])).toBe(39);
});

test('A date that a flat battery reset, and the network put right, does not end the paper', () => {
  expect(minutesLeft([10 * MINUTE, 10 * MINUTE], [-START, 0], [15 * MINUTE, MINUTE])).toBe(45);
});

test('A paper found days later took its allowed time and no more', () => {
  expect(after([3 * DAY, 0]).spentMs).toBe(HOUR);
});

test.each([
  [60, false, 60],
  [60, true, 80],
  [50, true, 67],
])('%i minutes, with extra time %s, become %i', (minutes, extraTime, allowed) => {
  expect(allowedMinutes(minutes, { extraTime })).toBe(allowed);
});
