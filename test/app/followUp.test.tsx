import { screen } from '@testing-library/react-native';

import { buildActionItem, buildMeeting } from '../fixtures/records';
import { buildMondaySeries } from '../fixtures/series';
import { launchApp, readStoredRows } from '../support/app';
import { getControl, listControlNames, pickValue, press } from '../support/interactions';

describe('the third meeting of a series', () => {
  beforeEach(async () => {
    await launchApp({
      ...buildMondaySeries('meetings', {
        'march-08': { decisions: ['Older decision'] },
        'march-15': { decisions: ['Last decision'] },
      }),
      actionItems: [
        buildActionItem({ meetingId: 'march-08', text: 'Open from the first' }),
        buildActionItem({ meetingId: 'march-15', text: 'Open from the second' }),
        buildActionItem({ meetingId: 'march-15', text: 'Done', done: true }),
        buildActionItem({ meetingId: 'march-29', text: 'Later' }),
      ],
    });
    await pickValue(/go to date$/, '2027-03-22');
    await press('Team sync');
  });

  test('shows the decisions of the previous meeting only', () => {
    expect(screen.getByText(/(Last|Older) decision/)).toHaveTextContent('Last decision');
  });

  test('shows the open actions of all earlier meetings', () => {
    expect(listControlNames(/./, 'checkbox')).toEqual([
      'Open from the second',
      'Open from the first',
    ]);
  });

  test('ticks an earlier action in its own meeting', async () => {
    await press('Open from the first', 'checkbox');

    expect((await readStoredRows('actionItems'))[0]).toMatchObject({
      meetingId: 'march-08',
      done: true,
    });
  });

  test('opens the next occurrence as its follow-up', async () => {
    await press('More');
    await press('Follow-up meeting');

    expect(getControl('Date and time')).toHaveAccessibleName(/Mon 29 March/);
  });
});

describe('Follow-up meeting on a single meeting', () => {
  const header = {
    title: 'Kick-off',
    participants: 'Mina',
    location: 'Room 4B',
    start: '10:00',
    end: '11:00',
  };

  beforeEach(async () => {
    await launchApp({
      meetings: [buildMeeting({ ...header, id: 'meeting-1', phase: 'done', notes: 'Minutes' })],
      actionItems: [buildActionItem()],
    });
    await press('Kick-off');
    await press('Follow-up meeting');
  });

  test('creates a linked meeting a week later with the same header', async () => {
    expect((await readStoredRows('meetings'))[1]).toMatchObject({
      ...header,
      date: '2027-03-17',
      notes: '',
      phase: 'preparing',
      previousMeetingId: 'meeting-1',
    });
  });

  test('shows the open action without copying it', async () => {
    expect(getControl('Book the legal review', 'checkbox')).toBeOnTheScreen();
    expect(await readStoredRows('actionItems')).toHaveLength(1);
  });

  test('opens the same follow-up the second time', async () => {
    await press('Back');

    await press('Follow-up meeting');

    expect(await readStoredRows('meetings')).toHaveLength(2);
  });
});

test('the editor of a new meeting that was deleted from a later screen says so', async () => {
  await launchApp();
  await press('Add meeting');
  await press('Done', 'tab');
  await press('Follow-up meeting');
  await press(/^Open the meeting of/);

  for (const buttonName of ['More', 'Delete meeting', 'Delete meeting', 'Back'])
    await press(buttonName);

  expect(screen.getByText('This meeting was deleted')).toBeOnTheScreen();
});
