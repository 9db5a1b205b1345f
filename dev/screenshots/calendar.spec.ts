import { getControl, getInput, press, selectTab } from '../../test/e2e/preview';
import { captureScene } from './captureScene';

for (const diaryName of ['sample', 'empty', 'large']) {
  const suffix = diaryName === 'sample' ? '' : `-${diaryName}`;

  captureScene(
    `tabs of the ${diaryName} diary`,
    `diary=${diaryName}&years=1`,
    async (page, capture) => {
      await capture(`day${suffix}`);
      await selectTab(page, 'Week');
      await capture(`week${suffix}`);
      await selectTab(page, 'Month');
      await capture(`month${suffix}`);
      await selectTab(page, 'Year');
      await capture(`year${suffix}`);
      await selectTab(page, 'Plan');
      await capture(`year-plan${suffix}`);
      await selectTab(page, 'Index');
      await capture(`year-index${suffix}`);
      await selectTab(page, 'Meetings');
      await capture(`meetings${suffix}`);
      await selectTab(page, /^Open actions/);
      await capture(`actions${suffix}`);
      await selectTab(page, 'Notes');
      await capture(`notes${suffix}`);
    },
  );
}

captureScene('month with six rows', '', async (page, capture) => {
  await selectTab(page, 'Year');
  await press(page, 'May');
  await getControl(page, 'Week 22').waitFor();
  await capture('month-six-rows');
  await getInput(page, 'Monthly memo').fill('Two public holidays');
  await capture('month-memo');
});
