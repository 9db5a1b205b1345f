import { PAGE_SIZE } from '@/lib/limits';
import type { SearchKind, SearchResult } from '@/lib/search';
import type { SqlExecutor } from '@/services/store';
import { parseSearchTerms } from '@/utils/searchText';

import { buildMatchCondition } from './searchEntries';

/** The text to keep on each side of a match, beyond the shift that normalization causes. */
const CONTEXT_LENGTH = 300;

export type SearchCriteria = { query: string; kinds: readonly SearchKind[]; today: string };

/** Adds what a result displays to each of the search entries in `page`. */
const SELECT_SOURCES = `SELECT page.*, coalesce(actionItems.meetingId, page.recordId) AS targetId,
    coalesce(schedules.title, meetings.title, notes.title) AS title, owner,
    coalesce(planItems.scope, periodMemos.scope) AS scope,
    coalesce(planItems.periodKey, periodMemos.periodKey) AS periodKey,
    iif(allDay, NULL, coalesce(schedules.start, meetings.start)) AS start,
    CASE page.kind
      WHEN 'meeting' THEN participants || char(10) || location || char(10) || meetings.notes
      WHEN 'agenda' THEN agenda ->> itemIndex
      WHEN 'decision' THEN decisions ->> itemIndex
      ELSE coalesce(memo, actionItems.text, planItems.text, periodMemos.text, notes.body)
    END AS body
  FROM page
  LEFT JOIN schedules ON kind = 'schedule' AND schedules.id = recordId
  LEFT JOIN actionItems ON kind = 'action' AND actionItems.id = recordId
  LEFT JOIN meetings ON kind IN ('meeting', 'agenda', 'decision', 'action')
    AND meetings.id = coalesce(actionItems.meetingId, recordId)
  LEFT JOIN planItems ON kind = 'plan' AND planItems.id = recordId
  LEFT JOIN periodMemos ON kind = 'memo' AND periodMemos.id = recordId
  LEFT JOIN notes ON kind = 'note' AND notes.id = recordId`;

/**
 * Returns one page of results, newest first. Occurrences of a series that match by a shared title
 * or have the same text are one result: the next one from `today`, or else the last.
 */
export function listSearchPage(
  executor: SqlExecutor,
  { query, kinds, today }: SearchCriteria,
  offset: number,
): Promise<SearchResult[]> {
  const textMatch = buildMatchCondition('entry.text', query);
  const titleMatch = buildMatchCondition('entry.title', query);

  return executor.readRows(
    `WITH page AS MATERIALIZED (
       SELECT recordId, kind, itemIndex, date, seriesId,
         (SELECT coalesce(MAX(instr(text, value)), 0) FROM json_each(?1)) AS matchOffset,
         length(text) AS normalizedLength
       FROM searchEntries AS entry
       WHERE instr(?2, kind) AND ${textMatch.sql} AND (seriesId IS NULL OR NOT EXISTS (
         SELECT 1 FROM searchEntries AS nearer
         WHERE nearer.seriesId = entry.seriesId AND nearer.date <> entry.date
           AND nearer.date BETWEEN min(entry.date, ?) AND iif(entry.date < ?, '9999', entry.date)
           AND iif(${titleMatch.sql}, nearer.title = entry.title, nearer.text = entry.text)))
       ORDER BY date DESC, kind DESC, recordId DESC, itemIndex LIMIT ? OFFSET ?
     ), sources AS MATERIALIZED (${SELECT_SOURCES})
     SELECT recordId || kind || itemIndex AS id, kind, targetId AS recordId, date, title,
       owner, scope, periodKey, start,
       substr(body, max(1, matchOffset - margin), 2 * margin) AS excerpt,
       iif(kind = 'note', substr(body, 1, 200), NULL) AS bodyStart,
       (SELECT frequency FROM recurrenceRules WHERE id = seriesId) AS frequency
     FROM (SELECT *, abs(normalizedLength - length(body)) + ${CONTEXT_LENGTH} AS margin FROM sources)
       AS sources
     ORDER BY date DESC, kind DESC, sources.recordId DESC, itemIndex`,
    [
      JSON.stringify(parseSearchTerms(query)),
      kinds.join(),
      ...textMatch.params,
      today,
      today,
      ...titleMatch.params,
      PAGE_SIZE,
      offset,
    ],
  );
}
