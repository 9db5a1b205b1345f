import type { SearchKind } from '@/lib/search';
import type { SqlExecutor } from '@/services/store';
import { normalizeSearchText, parseSearchTerms } from '@/utils/searchText';
import { truncateText } from '@/utils/text';

import { insertRows } from './sql';

// SQLite rejects an expression deeper than 1,000 levels and a LIKE pattern over 50,000 bytes.
const MAX_TERM_COUNT = 200;
const MAX_TERM_LENGTH = 5_000;

/** One searchable part of a record, before normalization. */
export type SearchEntry = {
  recordId: string;
  kind: SearchKind;
  /** The index of an agenda item or decision within its meeting. */
  itemIndex?: number;
  date: string;
  /** The recurrence rule of a schedule or meeting. */
  seriesId?: string | null;
  title?: string;
  body: string;
};

export async function insertSearchEntries(
  executor: SqlExecutor,
  entries: SearchEntry[],
): Promise<void> {
  const rows = entries.map(
    ({ recordId, kind, itemIndex = 0, date, seriesId = null, title = '', body }) => {
      const normalizedTitle = normalizeSearchText(title);
      const text = `${normalizedTitle}\n${normalizeSearchText(body)}`;
      return { recordId, kind, itemIndex, date, seriesId, title: normalizedTitle, text };
    },
  );
  await insertRows(executor, 'searchEntries', rows);
}

export async function deleteSearchEntries(
  executor: SqlExecutor,
  recordIds: string[],
  kinds: SearchKind[],
): Promise<void> {
  await executor.writeRows(
    `DELETE FROM searchEntries
     WHERE recordId IN (SELECT value FROM json_each(?)) AND kind IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(recordIds), JSON.stringify(kinds)],
  );
}

/** Builds the condition that normalized `column` contains every term of `query`. */
export function buildMatchCondition(
  column: string,
  query: string,
): { sql: string; params: string[] } {
  const terms = parseSearchTerms(query).slice(0, MAX_TERM_COUNT);
  return {
    sql: terms.map(() => `${column} LIKE ? ESCAPE '\\'`).join(' AND ') || 'TRUE',
    params: terms.map(
      (term) => `%${truncateText(term, MAX_TERM_LENGTH).replace(/[\\%_]/g, '\\$&')}%`,
    ),
  };
}
