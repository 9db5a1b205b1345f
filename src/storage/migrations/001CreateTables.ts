// Long text is the last column of each table, so that list queries never read its overflow pages.
export const CREATE_TABLES: string[] = [
  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    lockEnabled INTEGER NOT NULL DEFAULT 0,
    lockDelaySec INTEGER NOT NULL DEFAULT 60,
    weekStart TEXT NOT NULL DEFAULT 'mon',
    lastBackupAt TEXT,
    firstChangeSinceBackupAt TEXT,
    backupReminderDismissedAt TEXT
  ) STRICT`,
  'INSERT INTO settings (id) VALUES (1)',

  `CREATE TABLE recurrenceRules (
    id TEXT PRIMARY KEY,
    startDate TEXT NOT NULL,
    endDate TEXT NOT NULL,
    frequency TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE schedules (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    endDate TEXT,
    allDay INTEGER NOT NULL,
    start TEXT,
    "end" TEXT,
    title TEXT NOT NULL,
    important INTEGER NOT NULL,
    recurrenceRuleId TEXT REFERENCES recurrenceRules (id),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    memo TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX schedulesByDate ON schedules (date, start)',
  'CREATE INDEX schedulesByEndDate ON schedules (endDate, date) WHERE endDate IS NOT NULL',
  `CREATE INDEX schedulesByRule ON schedules (recurrenceRuleId, date)
    WHERE recurrenceRuleId IS NOT NULL`,

  // previousMeetingId is deferred because a backup may list a meeting before its predecessor.
  `CREATE TABLE meetings (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    start TEXT,
    "end" TEXT,
    title TEXT NOT NULL,
    participants TEXT NOT NULL,
    location TEXT NOT NULL,
    phase TEXT NOT NULL,
    important INTEGER NOT NULL,
    recurrenceRuleId TEXT REFERENCES recurrenceRules (id),
    previousMeetingId TEXT
      REFERENCES meetings (id) ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    agenda TEXT NOT NULL,
    decisions TEXT NOT NULL,
    notes TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX meetingsByDate ON meetings (date, start)',
  `CREATE INDEX meetingsByRule ON meetings (recurrenceRuleId, date)
    WHERE recurrenceRuleId IS NOT NULL`,
  `CREATE INDEX meetingsByPrevious ON meetings (previousMeetingId)
    WHERE previousMeetingId IS NOT NULL`,

  `CREATE TABLE actionItems (
    id TEXT PRIMARY KEY,
    meetingId TEXT NOT NULL REFERENCES meetings (id) ON DELETE CASCADE,
    owner TEXT,
    due TEXT,
    done INTEGER NOT NULL,
    doneAt TEXT,
    "order" INTEGER NOT NULL,
    text TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX actionItemsByMeeting ON actionItems (meetingId, done)',
  'CREATE INDEX openActionItemsByDue ON actionItems (due) WHERE done = 0',
  'CREATE INDEX doneActionItemsByTime ON actionItems (doneAt) WHERE done = 1',
  'CREATE INDEX doneActionItemsByOwner ON actionItems (owner) WHERE done = 1',

  `CREATE TABLE planItems (
    id TEXT PRIMARY KEY,
    scope TEXT NOT NULL,
    periodKey TEXT NOT NULL,
    done INTEGER NOT NULL,
    "order" INTEGER NOT NULL,
    text TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX planItemsByPeriod ON planItems (scope, periodKey, "order")',
  'CREATE INDEX openPlanItemsByPeriod ON planItems (scope, periodKey) WHERE done = 0',

  `CREATE TABLE periodMemos (
    id TEXT PRIMARY KEY,
    scope TEXT NOT NULL,
    periodKey TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    text TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    date TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    body TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX notesByUpdatedAt ON notes (updatedAt)',
  'CREATE INDEX notesByDate ON notes (date, updatedAt) WHERE date IS NOT NULL',

  `CREATE TABLE attachments (
    id TEXT PRIMARY KEY,
    ownerType TEXT NOT NULL,
    ownerId TEXT NOT NULL,
    fileName TEXT NOT NULL UNIQUE,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    bytes INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX attachmentsByOwner ON attachments (ownerType, ownerId, createdAt)',

  // Stored in date order, so that a search reads it sequentially from the newest entry.
  `CREATE TABLE searchEntries (
    recordId TEXT NOT NULL,
    kind TEXT NOT NULL,
    itemIndex INTEGER NOT NULL,
    date TEXT NOT NULL,
    seriesId TEXT,
    title TEXT NOT NULL,
    text TEXT NOT NULL,
    PRIMARY KEY (date, kind, recordId, itemIndex DESC)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX searchEntriesByRecord ON searchEntries (recordId, kind, title)',
  'CREATE INDEX searchEntriesBySeries ON searchEntries (seriesId, date) WHERE seriesId IS NOT NULL',

  // Search text is normalized in TypeScript. Triggers cover the changes that need no new text.
  `CREATE TRIGGER deleteScheduleSearchEntries AFTER DELETE ON schedules BEGIN
    DELETE FROM searchEntries WHERE recordId = old.id AND kind = 'schedule';
  END`,
  `CREATE TRIGGER deleteMeetingSearchEntries AFTER DELETE ON meetings BEGIN
    DELETE FROM searchEntries WHERE recordId = old.id AND kind IN ('meeting', 'agenda', 'decision');
  END`,
  `CREATE TRIGGER deleteActionSearchEntries AFTER DELETE ON actionItems BEGIN
    DELETE FROM searchEntries WHERE recordId = old.id AND kind = 'action';
  END`,
  `CREATE TRIGGER deletePlanSearchEntries AFTER DELETE ON planItems BEGIN
    DELETE FROM searchEntries WHERE recordId = old.id AND kind = 'plan';
  END`,
  `CREATE TRIGGER deleteMemoSearchEntries AFTER DELETE ON periodMemos BEGIN
    DELETE FROM searchEntries WHERE recordId = old.id AND kind = 'memo';
  END`,
  `CREATE TRIGGER deleteNoteSearchEntries AFTER DELETE ON notes BEGIN
    DELETE FROM searchEntries WHERE recordId = old.id AND kind = 'note';
  END`,
  `CREATE TRIGGER updateActionSearchDates AFTER UPDATE OF date ON meetings BEGIN
    UPDATE searchEntries SET date = new.date
    WHERE kind = 'action' AND recordId IN (SELECT id FROM actionItems WHERE meetingId = new.id);
  END`,
];
