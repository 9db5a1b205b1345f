import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildMeeting } from '../fixtures/records';
import { launchApp, services, setAppStatus } from '../support/app';
import { backgroundApp } from '../support/flows';
import { getControl, listControlNames, press, setSwitch } from '../support/interactions';

beforeEach(() => launchApp({ meetings: [buildMeeting()] }));

test('with an immediate lock, returning and cancelling keeps the content hidden', async () => {
  await press('Settings');
  await setSwitch('Lock with passcode', true);
  await press('Lock after');
  await press('Immediately', 'radio');
  await press('Back');
  services.authentication.authenticate.mockResolvedValue(false);

  await backgroundApp(0);

  expect(screen.getByText('Dayfolio is locked')).toBeOnTheScreen();
  expect(screen.queryByText('Roadmap review')).toBeNull();
  expect(listControlNames(/./)).toEqual(['Retry']);
});

test('the app switcher gets the cover in place of an open meeting', async () => {
  await press('Roadmap review');

  await setAppStatus(Platform.OS === 'ios' ? 'inactive' : 'background');

  expect(getControl('Dayfolio', 'img')).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('Roadmap review')).toBeNull();
});
