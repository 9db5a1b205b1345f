import { screen } from '@testing-library/react-native';

import { buildActionItem, buildMeeting, TODAY } from '../fixtures/records';
import { launchApp, readStoredRows } from '../support/app';
import { getControl, listControlNames, openTab, press, typeText } from '../support/interactions';

function listMeetingTitles() {
  return listControlNames(/, meeting,/).map((name) => name.split(',')[0]);
}

async function openActionList(actionItems = [buildActionItem()]) {
  await launchApp({ meetings: [buildMeeting({ id: 'meeting-1' })], actionItems });
  await openTab('Meetings');
  await press(/^Open actions/, 'tab');
}

test.each([
  ['Upcoming', [TODAY, '2027-03-11']],
  ['Past', ['2027-03-09', '2027-03-01']],
  ['All', ['2027-03-11', TODAY, '2027-03-09', '2027-03-01']],
])('%s lists %j', async (filter, expectedTitles) => {
  await launchApp({
    meetings: ['2027-03-09', '2027-03-11', '2027-03-01', TODAY].map((date) =>
      buildMeeting({ date, title: date }),
    ),
  });
  await openTab('Meetings');

  await press(filter, 'radio');

  expect(listMeetingTitles()).toEqual(expectedTitles);
});

test.each(['übergabe', 'ubergabe', 'CAFE'])(
  '"%s" finds a meeting by its title only',
  async (query) => {
    await launchApp({
      meetings: [
        buildMeeting({ title: 'Übergabe Café' }),
        buildMeeting({ notes: 'Übergabe Café' }),
      ],
    });
    await openTab('Meetings');

    await typeText('Search by title', query);

    expect(listMeetingTitles()).toEqual(['Übergabe Café']);
  },
);

test('a search without matches has its own state', async () => {
  await launchApp({ meetings: [buildMeeting()] });
  await openTab('Meetings');

  await typeText('Search by title', 'zebra');

  expect(screen.getByText('No meetings found')).toBeOnTheScreen();
});

test('open actions are grouped by due date, with undated ones last', async () => {
  await openActionList(
    [null, '2027-04-01', '2027-03-16', '2027-03-12', TODAY, '2027-03-01'].map((due) =>
      buildActionItem({ due }),
    ),
  );

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'Meetings',
    'Overdue',
    'Today',
    'This week',
    'Next week',
    'Later',
    'No due date',
  ]);
});

test('Undo reopens a ticked action', async () => {
  await openActionList();
  await press('Book the legal review', 'checkbox');

  await press('Undo');

  expect(await readStoredRows('actionItems')).toMatchObject([{ done: false, doneAt: null }]);
});

test('pressing an action opens its meeting with Action items expanded', async () => {
  await openActionList();

  await press('Book the legal review');

  expect(getControl('Action items')).toBeExpanded();
});

test('the owner filter ignores case and surrounding spaces', async () => {
  await openActionList(
    ['Mina', 'mina ', 'Omar'].map((owner, index) =>
      buildActionItem({ owner, text: `Action ${index}` }),
    ),
  );

  await press('Mina', 'radio');

  expect(listControlNames(/./, 'checkbox')).toEqual(['Action 0', 'Action 1']);
});

test('a completed action can be reviewed and unticked', async () => {
  await openActionList([buildActionItem({ done: true, doneAt: '2027-03-05T12:00:00.000Z' })]);
  await press('Show completed');

  await press('Book the legal review', 'checkbox');
  await press('Show open');

  expect(getControl('Book the legal review', 'checkbox')).not.toBeChecked();
});
