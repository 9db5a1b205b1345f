import { screen } from '@testing-library/react-native';

import { SAVE_FAILED_MESSAGE } from '@/lib/messages';

import { failWrites } from '../fakes/interceptedSqlEngine';
import { buildActionItem, buildAttachment, buildMeeting } from '../fixtures/records';
import { advanceTime, launchApp, readStoredColumn, readStoredRows, services } from '../support/app';
import { AUTOSAVE_DELAY_MS, getControl, pickValue, press, typeText } from '../support/interactions';

async function openMeeting(fields = {}, otherRecords = {}) {
  await launchApp({ meetings: [buildMeeting({ id: 'meeting-1', ...fields })], ...otherRecords });
  await press('Roadmap review');
}

async function openNewMeeting() {
  await launchApp();
  await press('Add meeting');
}

async function deleteOpenMeeting() {
  await press('More');
  await press('Delete meeting');
  await press('Delete meeting');
}

test('every header field is autosaved', async () => {
  await openNewMeeting();

  await typeText('Title', 'Kick-off');
  await typeText('Participants', 'Mina, Omar');
  await typeText('Location', 'Room 4B');
  await press('Important', 'switch');
  await press('Date and time');
  await pickValue('Date', '2027-03-12');
  await pickValue('Start time', '09:00');
  await pickValue('End time', '09:45');
  await advanceTime(AUTOSAVE_DELAY_MS);

  expect(await readStoredRows('meetings')).toMatchObject([
    {
      title: 'Kick-off',
      participants: 'Mina, Omar',
      location: 'Room 4B',
      important: true,
      date: '2027-03-12',
      start: '09:00',
      end: '09:45',
    },
  ]);
});

test('a start after the end shows the error and keeps the stored times', async () => {
  await openMeeting({ start: '10:00', end: '11:00' });
  await press('Date and time');

  await pickValue('Start time', '14:00');

  expect(screen.getByText('End time must be later than start time.')).toBeOnTheScreen();
  expect(await readStoredRows('meetings')).toMatchObject([{ start: '10:00', end: '11:00' }]);
});

test('correcting the end saves it together with the start', async () => {
  await openMeeting({ start: '10:00', end: '11:00' });
  await press('Date and time');
  await pickValue('Start time', '14:00');

  await pickValue('End time', '15:00');

  expect(await readStoredRows('meetings')).toMatchObject([{ start: '14:00', end: '15:00' }]);
});

test.each([
  ['Preparing', ['Agenda']],
  ['In progress', ['Notes']],
  ['Done', ['Decisions', 'Action items']],
])('the phase %s expands %j', async (phase, expectedSections) => {
  await openMeeting();

  await press(phase, 'tab');

  expect(
    screen
      .getAllByRole('button', { expanded: true })
      .map((button) => button.props.accessibilityLabel),
  ).toEqual(expectedSections);
});

test('an action is saved with a typed owner and a picked due date', async () => {
  await openMeeting({ phase: 'done' });

  await press('Add an action');
  await typeText('Action 1', 'Send the deck');
  await typeText('Owner', 'Omar');
  await pickValue('Pick due date', '2027-04-01', 'radio');

  expect(await readStoredRows('actionItems')).toMatchObject([
    { text: 'Send the deck', owner: 'Omar', due: '2027-04-01', done: false },
  ]);
});

test('clearing the title shows the error and keeps the stored title', async () => {
  await openMeeting();

  await typeText('Title', '');
  await advanceTime(AUTOSAVE_DELAY_MS);

  expect(screen.getByText('Title is required')).toBeOnTheScreen();
  expect(await readStoredColumn('meetings', 'title')).toEqual(['Roadmap review']);
});

describe('leaving a new meeting', () => {
  test('discards it when it has no text or rows', async () => {
    await openNewMeeting();
    await press('In progress', 'tab');

    await press('Back');

    expect(await readStoredRows('meetings')).toEqual([]);
  });

  test('stores it as untitled when it has only an action', async () => {
    await openNewMeeting();
    await press('Add action');
    await typeText('Action 1', 'Send the deck');

    await press('Back');

    expect(getControl('Untitled meeting')).toHaveAccessibleName(/1 open action/);
  });
});

describe('deleting a meeting', () => {
  const content = {
    actionItems: [buildActionItem(), buildActionItem()],
    attachments: [buildAttachment({ ownerType: 'meeting', ownerId: 'meeting-1' })],
  };

  test('states how many action items and images go with it', async () => {
    await openMeeting({}, content);

    await press('More');
    await press('Delete meeting');

    expect(screen.getByText(/Its 2 action items and 1 image will be deleted/)).toBeOnTheScreen();
  });

  test('is not reversed by a pending save', async () => {
    await openNewMeeting();
    await typeText('Title', 'Kick-off');

    await deleteOpenMeeting();
    await advanceTime(3_000);

    expect(await readStoredRows('meetings')).toEqual([]);
  });

  test('shows the message and keeps the rows when it fails', async () => {
    await openMeeting({}, content);
    services.interceptSql.mockImplementation((call) => call.sql === 'COMMIT' && failWrites(call));

    await deleteOpenMeeting();

    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(await readStoredRows('actionItems')).toHaveLength(2);
  });
});
