import { attachImage } from '@/attachments/attachImage';
import { deleteAttachmentFiles } from '@/attachments/attachmentFiles';
import { deleteUnusedFiles } from '@/attachments/launchCleanup';
import { createBackup } from '@/backup/createBackup';
import { deleteAllData, discardStagingDiary } from '@/backup/replaceDiary';
import { type Change, commitChange } from '@/storage/changes';
import { type Diary, getDiaryRootUri, openDiary } from '@/storage/generations';
import { deleteMeeting } from '@/storage/meetings';
import { deleteNote } from '@/storage/notes';
import { applyHeaderToFollowing, setMeetingRepeat } from '@/storage/series/meetingSeries';
import { insertSchedule, updateScheduleAndFollowing } from '@/storage/series/scheduleSeries';
import { moveUnfinishedPlanItems } from '@/storage/unfinishedPlans';
import { changeWeekStart } from '@/storage/weekStart';

import { createFailingServices } from '../fakes/failingServices';
import { writeModuleCopy } from '../fakes/nodeFileSystem';
import { FULL_DIARY, insertFullDiary } from '../fixtures/fullDiary';
import { buildSchedule, TODAY } from '../fixtures/records';
import { FIXTURE_BACKUP, PASSWORD, restoreBackup } from '../support/backups';
import { expectConsistentStore, readDiaryState } from '../support/diaryState';
import { listAttachmentFiles, SMALL_IMAGE } from '../support/images';
import { createStorageServices } from '../support/storage';

type TestServices = ReturnType<typeof createStorageServices>;
type Operation = (services: TestServices, diary: Diary) => Promise<unknown>;

const REPEAT = { frequency: 'weekly', endDate: '2027-04-01' } as const;
const [FIRST_SCHEDULE] = FULL_DIARY.schedules;

function createCommit(change: Change<unknown>): Operation {
  return (_services, diary) => commitChange(diary.store, change);
}

function createDeletion(change: Change<string[]>): Operation {
  return async ({ fileSystem }, diary) =>
    deleteAttachmentFiles(fileSystem, diary, await commitChange(diary.store, change));
}

async function launchDiary(services: TestServices) {
  const diary = await openDiary(services);
  await discardStagingDiary(services);
  await deleteUnusedFiles(services, diary);
  return diary;
}

const OPERATIONS: Record<string, Operation> = {
  attach: async (services, diary) =>
    attachImage(
      services,
      diary,
      { ownerType: 'note', ownerId: 'note-1' },
      await writeModuleCopy(services.fileSystem, 'ImagePicker', SMALL_IMAGE),
    ),
  'delete meeting': createDeletion((executor) => deleteMeeting(executor, 'meeting-1')),
  'delete note': createDeletion((executor) => deleteNote(executor, 'note-1')),
  'change week start': createCommit((executor) => changeWeekStart(executor, 'sun')),
  'create series': createCommit((executor) =>
    insertSchedule(executor, buildSchedule({ title: 'Stand-up' }), REPEAT),
  ),
  'move series': createCommit((executor) =>
    updateScheduleAndFollowing(
      executor,
      {
        original: FIRST_SCHEDULE,
        edited: { ...FIRST_SCHEDULE, date: '2027-03-09', title: 'Moved' },
      },
      REPEAT,
    ),
  ),
  'apply header to series': createCommit((executor) =>
    applyHeaderToFollowing(executor, 'meeting-1', null),
  ),
  'extend series': createCommit((executor) => setMeetingRepeat(executor, 'meeting-1', REPEAT)),
  'end series': createCommit((executor) => setMeetingRepeat(executor, 'meeting-1', null)),
  'move plans': createCommit((executor) => moveUnfinishedPlanItems(executor, 'day', TODAY)),
  backup: (services, diary) => createBackup(services, diary, PASSWORD),
  restore: (services) => restoreBackup(services, FIXTURE_BACKUP).then(() => launchDiary(services)),
  'delete all data': (services, diary) =>
    deleteAllData(services, diary).then(() => launchDiary(services)),
};

/** Replaces the ids and timestamps that differ between two runs of one operation. */
async function readComparableState(services: TestServices) {
  return JSON.stringify(await readDiaryState(services)).replace(
    /[0-9a-f-]{36}|[\d-]{10}T[\d:.]+Z/g,
    '*',
  );
}

describe.each([
  ['once', (callIndex: number, failingIndex: number) => callIndex === failingIndex],
  ['from then on', (callIndex: number, failingIndex: number) => callIndex >= failingIndex],
])('with the Nth store or file call failing %s', (_mode, shouldFail) => {
  /** Runs `operation` for every N, then passes the services of a relaunch to `verify`. */
  async function failEachCall(
    prepare: (services: TestServices) => Promise<Diary>,
    operation: Operation,
    verify: (services: TestServices, hasThrown: boolean) => Promise<void>,
  ) {
    for (let failingIndex = 1; ; failingIndex += 1) {
      const { services, relaunchedServices, failCalls, getFailureCount } = createFailingServices();
      const diary = await prepare(services);
      failCalls((callIndex) => shouldFail(callIndex, failingIndex));
      const [{ status }] = await Promise.allSettled([operation(services, diary)]);
      if (getFailureCount() === 0) return;
      await verify(relaunchedServices, status === 'rejected');
    }
  }

  test.each(Object.entries(OPERATIONS))(
    '%s leaves the diary wholly old or wholly new',
    async (_name, operation) => {
      expect.hasAssertions();
      const referenceServices = createStorageServices();
      const referenceDiary = await insertFullDiary(referenceServices);
      const oldState = await readComparableState(referenceServices);
      await operation(referenceServices, referenceDiary);
      const newState = await readComparableState(referenceServices);

      await failEachCall(insertFullDiary, operation, async (services, hasThrown) => {
        const { store } = await launchDiary(services);

        expect(hasThrown ? [oldState, newState] : [newState]).toContain(
          await readComparableState(services),
        );
        await expectConsistentStore(store);
        expect(await listAttachmentFiles(services)).toHaveLength(
          (await readDiaryState(services)).files.filter(Boolean).length,
        );
        expect(
          await services.fileSystem.listDirectory(getDiaryRootUri(services.fileSystem)),
        ).toHaveLength(1);
      });
    },
  );

  test('a first launch and its migration leave a diary that opens empty', async () => {
    expect.hasAssertions();
    const emptyState = await readDiaryState(createStorageServices());

    await failEachCall(
      async () => null,
      openDiary,
      async (services) => {
        expect(await readDiaryState(services)).toEqual(emptyState);
      },
    );
  });
});
