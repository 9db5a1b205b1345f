import { screen } from '@testing-library/react-native';

import { buildMondaySeries } from '../fixtures/series';
import { launchApp, readStoredColumn, readStoredRows } from '../support/app';
import { getControl, openTab, pickValue, press, typeText } from '../support/interactions';

async function openOccurrence(date: string) {
  await pickValue(/go to date$/, date);
  await press('Team sync');
}

async function chooseRepeat(label: string) {
  await press('Repeat');
  await press(label, 'radio');
}

describe('a repeating schedule', () => {
  test.each([
    ['Every week', 53, '2028-03-08'],
    ['Every year', 11, '2037-03-10'],
  ])(
    'set to %s has %i occurrences by default, until %s',
    async (label, expectedCount, expectedLastDate) => {
      await launchApp();
      await press('Add schedule');
      await typeText('Title', 'Team sync');
      await chooseRepeat(label);

      await press('Save');

      const dates = await readStoredColumn('schedules', 'date');
      expect([dates.length, dates.at(-1)]).toEqual([expectedCount, expectedLastDate]);
    },
  );

  test('moves one occurrence with Only this one, and the index still counts 4', async () => {
    await launchApp(buildMondaySeries('schedules'));
    await openOccurrence('2027-03-15');
    await pickValue('Start date', '2027-03-16');

    await press('Save');
    await press('Only this one');

    expect(await readStoredColumn('schedules', 'date')).toEqual([
      '2027-03-08',
      '2027-03-16',
      '2027-03-22',
      '2027-03-29',
    ]);
    await openTab('Year');
    await press('Index', 'tab');
    expect(getControl('March, 4 schedules')).toBeOnTheScreen();
  });

  test('renames later occurrences with This and following', async () => {
    await launchApp(buildMondaySeries('schedules'));
    await openOccurrence('2027-03-22');
    await typeText('Title', 'Renamed');

    await press('Save');
    await press('This and following');

    expect(await readStoredColumn('schedules', 'title')).toEqual([
      'Team sync',
      'Team sync',
      'Renamed',
      'Renamed',
    ]);
  });

  test.each([
    ['Only this one', ['march-08', 'march-22', 'march-29']],
    ['This and following', ['march-08']],
  ])('deleted with %s leaves %j', async (scope, expectedIds) => {
    await launchApp(buildMondaySeries('schedules'));
    await openOccurrence('2027-03-15');

    await press('Delete schedule');
    await press(scope);

    expect(await readStoredColumn('schedules', 'id')).toEqual(expectedIds);
  });

  test('is extended by a year from its last occurrence', async () => {
    await launchApp(buildMondaySeries('schedules'));
    await openOccurrence('2027-03-29');

    await press('Extend');
    await press('Save');

    expect((await readStoredColumn('schedules', 'date')).at(-1)).toBe('2028-04-03');
  });
});

describe('a repeating meeting', () => {
  test('gets the header that is typed after its repeat was chosen', async () => {
    await launchApp();
    await press('Add meeting');
    await press('Date and time');
    await chooseRepeat('Every week');

    await typeText('Title', 'Team sync');
    await pickValue('Date', '2027-03-11');
    await press('Back');

    expect((await readStoredRows('meetings')).slice(0, 2)).toMatchObject([
      { title: 'Team sync', date: '2027-03-11' },
      { title: 'Team sync', date: '2027-03-18' },
    ]);
  });

  test('that is left empty is discarded with its series', async () => {
    await launchApp();
    await press('Add meeting');
    await press('Date and time');
    await chooseRepeat('Every week');

    await press('Back');

    expect(await readStoredRows('meetings')).toEqual([]);
  });

  test('changes only this occurrence when it is edited', async () => {
    await launchApp(buildMondaySeries('meetings'));
    await openOccurrence('2027-03-15');

    await typeText('Location', 'Room 2');
    await press('Back');

    expect(await readStoredColumn('meetings', 'location')).toEqual(['', 'Room 2', '', '']);
  });

  test('applies its header to the following meetings from the menu', async () => {
    await launchApp(buildMondaySeries('meetings'));
    await openOccurrence('2027-03-15');
    await typeText('Location', 'Room 2');

    await press('More');
    await press('Apply to following meetings');

    expect(await readStoredColumn('meetings', 'location')).toEqual([
      '',
      'Room 2',
      'Room 2',
      'Room 2',
    ]);
  });

  test.each([
    ['Keep their dates', '2027-03-29'],
    ['Move them too', '2027-03-30'],
  ])('that was moved and applied with %s is followed on %s', async (choice, expectedDate) => {
    await launchApp(buildMondaySeries('meetings', { 'march-22': { date: '2027-03-23' } }));
    await openOccurrence('2027-03-23');

    await press('More');
    await press('Apply to following meetings');
    await press(choice);

    expect((await readStoredColumn('meetings', 'date')).at(-1)).toBe(expectedDate);
  });

  test('deleted with the following ones keeps and reports one that has content', async () => {
    await launchApp(buildMondaySeries('meetings', { 'march-22': { agenda: ['Topic'] } }));
    await openOccurrence('2027-03-15');

    await press('More');
    await press('Delete meeting');
    await press('This and following');

    expect(await readStoredColumn('meetings', 'id')).toEqual(['march-08', 'march-22']);
    expect(
      screen.getByText('1 later meeting with its own content stayed in place.'),
    ).toBeOnTheScreen();
  });

  test('is no longer the last after Extend', async () => {
    await launchApp(buildMondaySeries('meetings'));
    await openOccurrence('2027-03-29');
    expect(screen.getByText('Last in this series')).toBeOnTheScreen();

    await press('Extend');

    expect(screen.queryByText('Last in this series')).toBeNull();
  });
});
