import fc from 'fast-check';

import { addDays, countDaysBetween, getWeekdayIndex } from '@/utils/dates';
import { getDefaultRepeatEnd, getRepeatError, listOccurrenceDates } from '@/utils/recurrence';

import { dateArbitrary, frequencyArbitrary } from '../support/arbitraries';

const GAP_RANGES = {
  daily: [1, 1],
  weekdays: [1, 3],
  weekly: [7, 7],
  biweekly: [14, 14],
  monthlyByDate: [28, 31],
  monthlyByWeekday: [28, 35],
  yearly: [365, 366],
};

const recurrenceArbitrary = fc
  .tuple(dateArbitrary, frequencyArbitrary)
  .map(([startDate, frequency]) => ({
    startDate,
    frequency,
    endDate: getDefaultRepeatEnd(frequency, startDate),
  }));

test.each([
  ['monthlyByDate', ['2025-01-31', '2025-02-28', '2025-03-31', '2025-04-30']],
  ['monthlyByWeekday', ['2027-03-09', '2027-04-13', '2027-05-11']],
  ['monthlyByWeekday', ['2027-03-30', '2027-04-27', '2027-05-25', '2027-06-29']],
  ['weekdays', ['2027-03-11', '2027-03-12', '2027-03-15']],
  ['yearly', ['2028-02-29', '2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
] as const)('%s gives %j', (frequency, expectedDates) => {
  expect(
    listOccurrenceDates({ frequency, startDate: expectedDates[0], endDate: expectedDates.at(-1) }),
  ).toEqual(expectedDates);
});

test('consecutive occurrences are one period apart', () => {
  fc.assert(
    fc.property(recurrenceArbitrary, (recurrence) => {
      const [minGap, maxGap] = GAP_RANGES[recurrence.frequency];

      const dates = listOccurrenceDates(recurrence);

      const gaps = dates.slice(1).map((date, index) => countDaysBetween(dates[index], date));
      expect(gaps.filter((gap) => gap < minGap || gap > maxGap)).toEqual([]);
    }),
  );
});

test('a series generated in two parts equals the whole', () => {
  fc.assert(
    fc.property(recurrenceArbitrary, fc.nat(300), (recurrence, dayCount) => {
      const splitDate = addDays(recurrence.startDate, dayCount);
      fc.pre(splitDate <= recurrence.endDate);

      const parts = [
        listOccurrenceDates({ ...recurrence, endDate: splitDate }),
        listOccurrenceDates(recurrence, addDays(splitDate, 1)),
      ];

      expect(parts.flat()).toEqual(listOccurrenceDates(recurrence));
    }),
  );
});

test('a monthly series by weekday stays on that weekday', () => {
  fc.assert(
    fc.property(dateArbitrary, (startDate) => {
      const dates = listOccurrenceDates({
        frequency: 'monthlyByWeekday',
        startDate,
        endDate: addDays(startDate, 400),
      });

      expect(new Set(dates.map(getWeekdayIndex)).size).toBe(1);
    }),
  );
});

test.each([
  [999, null],
  [1_000, 'Up to 1,000 can be added at a time. Choose an earlier end.'],
  [-1, "The repeat can't end before this date."],
])('a daily repeat that ends after %i days has the error %s', (dayCount, expectedError) => {
  expect(
    getRepeatError(
      '2027-03-10',
      { frequency: 'daily', endDate: addDays('2027-03-10', dayCount) },
      null,
    ),
  ).toBe(expectedError);
});
