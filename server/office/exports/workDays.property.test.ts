import { HOUR, MINUTE, SECOND, toInstant, toMillis } from '@social-care-shift/core';
import fc from 'fast-check';
import { at, entry, signedVisit } from '../../testing';
import { rows, withAnna } from '../../testing/exports';

// The days around the autumn's change of the clocks.
const DAYS = ['2026-10-23', '2026-10-24', '2026-10-25', '2026-10-26', '2026-10-27'];

/** Periods one after the other, each of up to 20 hours and up to 20 hours after the last. */
const periods = fc
  .array(fc.tuple(...[0, 1].map(() => fc.noBias(fc.integer({ min: SECOND, max: 20 * HOUR })))), {
    minLength: 1,
    maxLength: 3,
  })
  .map((steps) => {
    let time = toMillis(at('00:00', DAYS[0]));
    return steps.map(([gap, length]) => ({
      start: toInstant((time += gap)),
      end: toInstant((time += length)),
    }));
  });

const shownMinutes = (all) =>
  sum(
    all.map(
      ({ start, end }) => Math.floor(toMillis(end) / MINUTE) - Math.floor(toMillis(start) / MINUTE),
    ),
  );
const sum = (numbers) => numbers.reduce((total, each) => total + Number(each), 0);
const column = (lines, index) => lines.map((line) => line.split(';')[index]);

test('however shifts and visits cross midnight, each minute is in exactly one day', async () => {
  const property = fc.asyncProperty(
    periods,
    periods,
    periods,
    async (shifts, travel, stretches) => {
      const { office, anna, record } = await withAnna();
      const timeEntries = stretches.map((each) => entry('assignment', each));
      const actual = { actualStart: stretches[0].start, actualEnd: stretches.at(-1).end };
      await anna.send('/outbox', signedVisit('a1', { timeEntries, ...actual }));
      await record(...travel.map((each) => entry('activity', { ...each, activityType: 'travel' })));
      await record(...shifts.map((each) => entry('shift', each)));

      const [times, days] = [await rows(office, 'times'), await rows(office, 'days')];
      expect(sum(column(times, 7))).toBe(shownMinutes([...shifts, ...travel, ...stretches]));
      expect([5, 9, 10].map((index) => sum(column(days, index)))).toEqual(
        [shifts, stretches, travel].map(shownMinutes),
      );
      const dayByDay = DAYS.map((day) => rows(office, 'times', `?from=${day}&to=${day}`));
      expect((await Promise.all(dayByDay)).flat()).toEqual(times);
    },
  );
  await fc.assert(property, { seed: 14, numRuns: 12 });
});
