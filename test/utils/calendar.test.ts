/** @jest-environment ./test/support/timeZoneEnvironment.js */
import fc from 'fast-check';

import { listDates } from '@/utils/dates';
import { getMonthKey, listMonthWeeks } from '@/utils/months';
import { getAdjacentDate } from '@/utils/periods';
import { layoutMonthCell, layoutSpanBars } from '@/utils/weekLayout';
import { convertWeekKey, getWeekKey, getWeekNumber, getWeekRange } from '@/utils/weeks';

import { buildSchedule } from '../fixtures/records';
import { dateArbitrary, weekStartArbitrary } from '../support/arbitraries';

describe.each(['America/Los_Angeles', 'Asia/Seoul'])('in %s', (timeZone) => {
  beforeAll(() => setTimeZone(timeZone));

  test.each([
    ['2024-12-30', '2025-W01'],
    ['2027-01-01', '2026-W53'],
    ['2027-01-04', '2027-W01'],
  ])('the Monday week of %s is %s', (date, expectedKey) => {
    expect(getWeekKey(date, 'mon')).toBe(expectedKey);
  });

  test('an ISO week converts to the Sunday before its Monday', () => {
    expect(convertWeekKey('2025-W11', 'sun')).toBe('2025-03-09');
  });

  test('a Sunday week has the number of the ISO week that follows its Sunday', () => {
    expect(getWeekNumber('2025-03-09', 'sun')).toBe(11);
  });

  test('converting a week key there and back is the identity', () => {
    fc.assert(
      fc.property(dateArbitrary, weekStartArbitrary, (date, weekStart) => {
        const weekKey = getWeekKey(date, weekStart);
        const otherKey = convertWeekKey(weekKey, weekStart === 'mon' ? 'sun' : 'mon');

        expect(convertWeekKey(otherKey, weekStart)).toBe(weekKey);
      }),
    );
  });

  test('exactly the seven dates of a week share its key', () => {
    fc.assert(
      fc.property(dateArbitrary, weekStartArbitrary, (date, weekStart) => {
        const gridDates = listMonthWeeks(getMonthKey(date), weekStart).flatMap(listDates);

        const datesWithKey = gridDates.filter(
          (other) => getWeekKey(other, weekStart) === getWeekKey(date, weekStart),
        );

        expect(datesWithKey).toEqual(listDates(getWeekRange(date, weekStart)));
      }),
    );
  });

  test('every date is in exactly one cell of its month', () => {
    fc.assert(
      fc.property(dateArbitrary, weekStartArbitrary, (date, weekStart) => {
        const gridDates = listMonthWeeks(getMonthKey(date), weekStart).flatMap(listDates);

        expect(gridDates.filter((other) => other === date)).toHaveLength(1);
      }),
    );
  });

  test.each([
    ['month', '2027-01-31', 1, '2027-02-28'],
    ['year', '1900-06-01', -1, null],
    ['month', '2199-12-05', 1, null],
  ] as const)(
    'the %s adjacent to %s in direction %i has the date %s',
    (scope, date, direction, expectedDate) => {
      expect(getAdjacentDate(scope, date, direction, 'mon')).toBe(expectedDate);
    },
  );
});

describe('multi-day bars', () => {
  const weekDates = listDates(getWeekRange('2027-03-10', 'mon'));

  function buildTrip(date: string, endDate: string) {
    return {
      ...buildSchedule({ date, endDate }),
      kind: 'schedule' as const,
      memoPreview: '',
      frequency: null,
    };
  }

  test('share a lane only when they do not overlap', () => {
    const trips = [
      buildTrip('2027-03-01', '2027-03-09'),
      buildTrip('2027-03-09', '2027-03-11'),
      buildTrip('2027-03-10', '2027-03-30'),
    ];

    expect(layoutSpanBars(trips, weekDates)).toMatchObject([
      { lane: 0, firstIndex: 0, lastIndex: 1 },
      { lane: 1, firstIndex: 1, lastIndex: 3 },
      { lane: 0, firstIndex: 2, lastIndex: 6 },
    ]);
  });

  test('count as hidden entries of a Month cell when their lane is not shown', () => {
    const trips = [0, 1, 2].map(() => buildTrip('2027-03-09', '2027-03-11'));

    expect(layoutMonthCell(trips, layoutSpanBars(trips, weekDates).slice(0, 2)).hiddenCount).toBe(
      1,
    );
  });
});
