import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { KeyboardInsetView } from '@/components/layout/KeyboardInsetView';

import { buildSampleDiary } from '../../dev/sampleData/sampleDiary';
import { TODAY } from '../fixtures/records';
import { launchApp } from '../support/app';
import { getAccessibleName, getInput, openTab, press } from '../support/interactions';

const SCREENS = {
  Day: async () => {},
  Week: () => press('Week', 'tab'),
  Month: () => openTab('Month'),
  Year: () => openTab('Year'),
  'Year plan': () => openTab('Year').then(() => press('Plan', 'tab')),
  Meetings: () => openTab('Meetings'),
  Meeting: () => press('Q2 roadmap review').then(() => press('Action items')),
  Note: () => openTab('Notes').then(() => press('Warehouse layout ideas')),
  Schedule: () => press('Budget review'),
  Search: () => press('Search').then(() => press('Decisions', 'radio')),
  Settings: () => press('Settings'),
};

function listAncestors(element) {
  return element.parent ? [element.parent, ...listAncestors(element.parent)] : [];
}

beforeEach(() => launchApp(buildSampleDiary(TODAY)));

test.each(Object.entries(SCREENS))(
  'every control on %s has a role and a name',
  async (_name, openScreen) => {
    await openScreen();

    const controls = screen.root
      .findAll(
        ({ type, props }) =>
          typeof type === 'string' && props.accessible && props.onStartShouldSetResponder,
      )
      .filter((element) => !isHiddenFromAccessibility(element));

    const descriptions = controls.map((element) => ({
      role: element.props.role ?? element.props.accessibilityRole,
      name: getAccessibleName(element),
    }));
    expect(descriptions).not.toEqual([]);
    expect(descriptions.filter(({ role, name }) => !role || !name)).toEqual([]);
  },
);

test.each([
  ['Note', 'Note'],
  ['Action 2', 'Meeting'],
  ['Goals for December', 'Year plan'],
])('the input "%s" on %s is inside a view that avoids the keyboard', async (label, screenName) => {
  await SCREENS[screenName]();

  const containers = listAncestors(getInput(label)).filter(
    ({ type, props }) => type === KeyboardInsetView || props.bottomOffset > 0,
  );

  expect(containers.length).toBeGreaterThan(0);
});
