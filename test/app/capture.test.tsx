import { fireEvent } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { buildMeeting } from '../fixtures/records';
import { advanceTime, launchApp, readStoredRows } from '../support/app';
import { getInput, press, typeText } from '../support/interactions';

async function openMeetingInProgress() {
  await launchApp({
    meetings: [buildMeeting({ phase: 'inProgress', participants: 'Mina, Omar' })],
  });
  await press('Roadmap review');
}

test.each(['Decision', 'Action'])(
  'Return in a captured %s goes back to the caret in the notes',
  async (rowName) => {
    const selection = { start: 6, end: 6 };
    await openMeetingInProgress();
    await typeText('Meeting notes', 'Portal is late');
    fireEvent(getInput('Meeting notes'), 'selectionChange', { nativeEvent: { selection } });
    await press(`Add ${rowName.toLowerCase()}`);
    await typeText(`${rowName} 1`, 'Move the launch');

    fireEvent(getInput(`${rowName} 1`), 'submitEditing');

    expect(getInput('Meeting notes')).toHaveProp('selection', selection);
    expect(jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1).props['aria-label']).toBe(
      'Meeting notes',
    );
    await advanceTime();
  },
);

test('the owner and the due date of an action take one tap each', async () => {
  await openMeetingInProgress();
  await press('Add action');
  await typeText('Action 1', 'Send the deck');

  await press('Owner Omar', 'radio');
  await press('Due Friday', 'radio');

  expect(await readStoredRows('actionItems')).toMatchObject([
    { text: 'Send the deck', owner: 'Omar', due: '2027-03-12' },
  ]);
});

test('quick entry sets the date and times of a new meeting and trims its title', async () => {
  await launchApp();
  await press('Add meeting');
  await typeText('Title', 'Budget review Thu 2-3pm');

  await press(/^Set to Thu 11 Mar/);

  expect(await readStoredRows('meetings')).toMatchObject([
    { title: 'Budget review', date: '2027-03-11', start: '14:00', end: '15:00' },
  ]);
});
