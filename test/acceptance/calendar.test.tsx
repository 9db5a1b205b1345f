import { within } from '@testing-library/react-native';

import { launchApp } from '../support/app';
import {
  getControl,
  openTab,
  pickValue,
  press,
  setSwitch,
  typeText,
} from '../support/interactions';

describe('an important schedule added on 14 March', () => {
  beforeEach(async () => {
    await launchApp();
    await press('Add schedule');
    await typeText('Title', 'Budget review');
    await setSwitch('Important', true);
    await pickValue('Start date', '2027-03-14');
    await press('Save');
    await openTab('Year');
  });

  test('has a star on the Year calendar', () => {
    const day = getControl('14 March 2027, 1 schedule, important');

    expect(within(day).UNSAFE_queryAllByProps({ name: 'star' })).not.toHaveLength(0);
  });

  test('is listed under March in the Monthly index', async () => {
    await press('Index', 'tab');

    expect(within(getControl('March')).getByText('Budget review')).toBeOnTheScreen();
  });
});
