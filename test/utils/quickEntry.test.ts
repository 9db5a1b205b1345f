/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { parseQuickEntry } from '@/utils/quickEntry';

import { TODAY } from '../fixtures/records';

const CURRENT_DATE = '2027-03-24';

describe.each(['America/Los_Angeles', 'Asia/Seoul'])('in %s', (timeZone) => {
  beforeAll(() => setTimeZone(timeZone));

  test.each([
    [
      'Budget review Thu 2-3pm',
      { title: 'Budget review', date: '2027-03-11', start: '14:00', end: '15:00' },
    ],
    ['Call Omar at 3', { title: 'Call Omar', date: CURRENT_DATE, start: '15:00' }],
    ['Drinks Thu 5:30-7:00', { endDate: null, start: '17:30', end: '19:00' }],
    ['Workshop Thu 11:00-1:00', { endDate: null, start: '11:00', end: '13:00' }],
    ['Flight 05:40', { title: 'Flight', start: '05:40' }],
    [
      'Tomorrow lunch with Mina 12:30',
      { title: 'lunch with Mina', date: '2027-03-11', start: '12:30' },
    ],
    ['Audit on 5 April', { title: 'Audit', date: '2027-04-05', start: null }],
    ['Trade fair 19-21 April', { title: 'Trade fair', date: '2027-04-19', endDate: '2027-04-21' }],
    [
      'Offsite 19 April 9am - 21 April 5pm',
      { date: '2027-04-19', endDate: '2027-04-21', start: '09:00', end: '17:00' },
    ],
    [
      'Release Friday 10pm-2am',
      { date: '2027-03-12', endDate: '2027-03-13', start: '22:00', end: '02:00' },
    ],
  ])('"%s" gives %j', (text, expectedEntry) => {
    expect(parseQuickEntry(text, TODAY, CURRENT_DATE)).toMatchObject(expectedEntry);
  });
});

test.each([
  'Q2 roadmap review',
  '1:1 with Mina',
  'March report',
  'Workshop for 2 hours',
  'Friday',
  'Plan 2028',
])('"%s" gives no suggestion', (text) => {
  expect(parseQuickEntry(text, TODAY, CURRENT_DATE)).toBeNull();
});
