import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';

import { openDiary } from '@/storage/generations';

import { generateDiary } from '../../dev/sampleData/generateDiary';
import {
  buildActionItem,
  buildMeeting,
  buildNote,
  buildPlanItem,
  buildSchedule,
  TODAY,
} from '../fixtures/records';
import { advanceTime, launchApp, services } from '../support/app';
import {
  getInput,
  listControlNames,
  openTab,
  pickValue,
  press,
  typeText,
} from '../support/interactions';

/** Returns the names and texts of the host elements that receive new props during `interact`. */
async function listRenderedElements(interact: () => Promise<void>) {
  const listHostElements = () => screen.root.findAll((element) => typeof element.type === 'string');
  const previousProps = new Set(listHostElements().map((element) => element.props));
  await interact();
  return listHostElements()
    .filter((element) => !previousProps.has(element.props))
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label'] ?? props.children)
    .filter((name) => typeof name === 'string');
}

async function recordQueries(interact: () => Promise<void>) {
  services.interceptSql.mockClear();
  await interact();
  return services.interceptSql.mock.calls.map(([call]) => call);
}

test.each([
  ['Day note', null],
  ['Plan item 1', null],
  ['Meeting notes', 'Roadmap review'],
  ['Participants', 'Roadmap review'],
  ['Note', 'Warehouse ideas'],
])(
  'a keystroke in %s re-renders only that field and the save indicator',
  async (label, recordName) => {
    await launchApp({
      planItems: [buildPlanItem(), buildPlanItem({ order: 1 })],
      meetings: [buildMeeting({ phase: 'inProgress' })],
      notes: [buildNote({ date: TODAY })],
    });
    if (recordName) await press(recordName);
    fireEvent(getInput(label), 'focus');

    // The checkbox of a row is named after its text, so typing the label keeps one name for the row.
    const renderedElements = await listRenderedElements(() => typeText(label, label));

    expect(new Set(renderedElements)).toEqual(new Set(['Saving…', label]));
  },
);

test('a change re-renders only the affected month of the Year calendar', async () => {
  await launchApp({ schedules: [buildSchedule({ date: '2027-06-01' })] });
  await openTab('Year');
  await openTab('Today');
  await press('Add schedule');
  await typeText('Title', 'Audit');
  await press('Save');

  const renderedElements = await listRenderedElements(() => openTab('Year'));

  const monthNames = renderedElements.flatMap((name) => /^\d+ (\w+) 2027/.exec(name)?.[1] ?? []);
  expect(renderedElements).toContain('31 March 2027');
  expect(new Set(monthNames)).toEqual(new Set(['March']));
});

describe.each([
  ['Day', 9, () => pickValue(/go to date$/, '2027-04-14')],
  ['Week', 3, () => press('Week', 'tab')],
  ['Month', 6, () => openTab('Month')],
  ['Year calendar', 1, () => openTab('Year')],
  ['Year calendar and plan', 4, () => openTab('Year').then(() => press('Plan', 'tab'))],
  ['Year calendar and index', 4, () => openTab('Year').then(() => press('Index', 'tab'))],
])('%s', (_name, expectedQueryCount, openPage) => {
  test(`loads a full year's diary with ${expectedQueryCount} queries`, async () => {
    await launchApp(generateDiary({ today: TODAY, yearCount: 1, seed: 1, photosPerYear: 0 }));

    expect(await recordQueries(openPage)).toHaveLength(expectedQueryCount);
  });

  test('reads every table through an index', async () => {
    await launchApp();
    const queries = await recordQueries(openPage);
    const { store } = await openDiary(services);

    const plans = await Promise.all(
      queries.map(({ sql, params }) =>
        store.readRows<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, params),
      ),
    );

    const tableSteps = plans
      .flat()
      .map((step) => step.detail)
      .filter((detail) => /^(SCAN|SEARCH) \w/.test(detail));
    expect(tableSteps).not.toEqual([]);
    expect(
      tableSteps.filter((detail) => !/^SEARCH \w+ USING (COVERING )?INDEX/.test(detail)),
    ).toEqual([]);
  });
});

describe.each([
  ['Notes', () => openTab('Notes')],
  ['Meetings', () => openTab('Meetings')],
  ['Open actions', () => openTab('Meetings').then(() => press(/^Open actions/, 'tab'))],
  ['Search', () => press('Search').then(() => typeText('Search everything', 'row'))],
])('the %s list', (_name, openList) => {
  beforeEach(async () => {
    const titles = Array.from({ length: 300 }, (_, index) => `Row ${index}`);
    await launchApp({
      notes: titles.map((title) => buildNote({ title })),
      meetings: titles.map((title) => buildMeeting({ id: title, title, date: '2027-06-01' })),
      actionItems: titles.map((text) => buildActionItem({ meetingId: text, text })),
    });
    await openList();
  });

  test('mounts about one screen of its 300 rows', () => {
    expect(listControlNames(/^Row \d/).length).toBeGreaterThan(5);
    expect(listControlNames(/^Row \d/).length).toBeLessThan(30);
  });

  test('loads 50 further distinct rows at its end', async () => {
    fireEvent(screen.UNSAFE_getAllByProps({ keyboardDismissMode: 'on-drag' }).at(-1), 'endReached');
    await advanceTime();

    const { data } = screen.UNSAFE_getByType(FlashList.type).props;
    expect(new Set(data.map((row) => row.id)).size).toBe(100);
  });
});
