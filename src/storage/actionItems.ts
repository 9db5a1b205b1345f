import { type ActionItem, actionItemSchema } from '@/lib/schemas/actionItem';
import type { SqlExecutor } from '@/services/store';

import type { Table } from './records';
import type { SearchEntry } from './searchEntries';
import { readCount, readRecords } from './sql';

/** An action item is found under the date of its meeting. */
function readActionEntries(
  actionItems: ActionItem[],
  executor: SqlExecutor,
): Promise<SearchEntry[]> {
  return executor.readRows(
    `SELECT actionItems.id AS recordId, 'action' AS kind, meetings.date,
       text || char(10) || coalesce(owner, '') AS body
     FROM actionItems JOIN meetings ON meetings.id = meetingId
     WHERE actionItems.id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(actionItems.map((actionItem) => actionItem.id))],
  );
}

export const ACTION_ITEMS: Table<ActionItem> = {
  name: 'actionItems',
  schema: actionItemSchema,
  search: { kinds: ['action'], buildEntries: readActionEntries },
};

export function listActionItems(executor: SqlExecutor, meetingId: string): Promise<ActionItem[]> {
  return readRecords(
    executor,
    'SELECT * FROM actionItems WHERE meetingId = ? ORDER BY "order", rowid',
    [meetingId],
  );
}

export function countActionItems(executor: SqlExecutor, meetingId: string): Promise<number> {
  return readCount(executor, 'SELECT COUNT(*) AS rowCount FROM actionItems WHERE meetingId = ?', [
    meetingId,
  ]);
}
