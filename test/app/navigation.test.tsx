import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { failWrites } from '../fakes/interceptedSqlEngine';
import { launchApp, services } from '../support/app';
import {
  getControl,
  openTab,
  pickValue,
  press,
  pressAndroidBack,
  swipePage,
  typeText,
} from '../support/interactions';

beforeEach(() => launchApp());

test('Day, Week, Month and Year share the selected date', async () => {
  await pickValue(/go to date$/, '2029-07-18');

  await press('Week', 'tab');
  expect(screen.getByText('16 – 22 July 2029')).toBeOnTheScreen();
  await openTab('Year');
  await press('July');
  await press('Week 29');
  await press('Day', 'tab');

  expect(screen.getByText('18 July 2029')).toBeOnTheScreen();
});

test.each(['Year', 'Month'])('a day on %s opens that day', async (tab) => {
  await openTab(tab);

  await press('24 March 2027');

  expect(screen.getByText('24 March 2027')).toBeOnTheScreen();
});

test("the Today tab always opens today's Day page", async () => {
  await press('Week', 'tab');
  await press('Next week');

  await openTab('Today');

  expect(screen.getByText('10 March 2027 · Today')).toBeOnTheScreen();
});

test('a swipe changes the week', async () => {
  await press('Week', 'tab');

  await swipePage('week', 'next');

  expect(screen.getByText('15 – 21 March 2027')).toBeOnTheScreen();
});

test('a swipe changes the month', async () => {
  await openTab('Month');

  await swipePage('month', 'previous');

  expect(getControl('February', 'heading')).toBeOnTheScreen();
});

test('the year after a leap day opens in February', async () => {
  await pickValue(/go to date$/, '2028-02-28');
  await press('Next day');
  expect(screen.getByText('29 February 2028')).toBeOnTheScreen();

  await openTab('Year');
  await press('Next year');
  await openTab('Month');

  expect(getControl('February', 'heading')).toBeOnTheScreen();
  expect(screen.getByText('2029')).toBeOnTheScreen();
});

test.each(['Year', 'Month', 'Today', 'Meetings', 'Notes'])(
  'the gear on %s opens Settings',
  async (tab) => {
    await openTab(tab);

    await press('Settings');

    expect(getControl('Settings', 'heading')).toBeOnTheScreen();
  },
);

if (Platform.OS === 'android') {
  describe('the Back button', () => {
    test('returns through the previous pages', async () => {
      await openTab('Month');
      await press('Week 12');
      await press('24 March 2027');

      await pressAndroidBack();
      expect(getControl('Week 12', 'heading')).toBeOnTheScreen();
      await pressAndroidBack();

      expect(getControl('March', 'heading')).toBeOnTheScreen();
    });

    test('closes a sheet before its screen', async () => {
      await press('Settings');
      await press('Week starts on');

      await pressAndroidBack();

      expect(getControl('Settings', 'heading')).toBeOnTheScreen();
    });

    test('asks before leaving the app with unsaved text', async () => {
      services.interceptSql.mockImplementation(failWrites);
      await typeText('Day note', 'Typed');

      await pressAndroidBack();

      expect(screen.getByText("Some changes aren't saved")).toBeOnTheScreen();
    });
  });
}
