import { FREQUENCY_LABELS } from '@/lib/labels';
import type { SearchResult } from '@/lib/search';

import { getNoteHeading } from './notes';
import { normalizeSearchText } from './searchText';
import { buildSnippet } from './snippets';
import { collapseWhitespace, joinDetails } from './text';
import { formatTime } from './times';

const PLAN_LABELS = {
  day: 'Daily plan',
  week: 'Weekly plan',
  month: 'Monthly plan',
  year: 'Year plan',
  yearGoal: 'Goals',
};
const MEMO_LABELS = { ...PLAN_LABELS, day: 'Day note', week: 'Weekly memo', month: 'Monthly memo' };

export type SearchResultText = { heading: string; caption: string; isCaptionSnippet: boolean };

function describeSource({ kind, title, owner, scope, start, frequency }: SearchResult): string {
  const repeatLabel = frequency && FREQUENCY_LABELS[frequency];
  switch (kind) {
    case 'schedule':
      return joinDetails('Schedule', start === null ? 'All day' : formatTime(start), repeatLabel);
    case 'meeting':
      return joinDetails('Meeting', start && formatTime(start), repeatLabel);
    case 'agenda':
      return joinDetails('Agenda', title);
    case 'decision':
      return joinDetails('Decision', title);
    case 'action':
      return joinDetails('Action', owner, title);
    case 'plan':
      return PLAN_LABELS[scope ?? 'day'];
    case 'memo':
      return MEMO_LABELS[scope ?? 'day'];
    case 'note':
      return 'Note';
  }
}

/** A record with a title shows it above a snippet. Any other result is its own heading. */
export function getSearchResultText(result: SearchResult, terms: string[]): SearchResultText {
  const { kind, title, excerpt, bodyStart } = result;
  if (kind !== 'schedule' && kind !== 'meeting' && kind !== 'note') {
    return {
      heading: buildSnippet(excerpt, terms) ?? collapseWhitespace(excerpt),
      caption: describeSource(result),
      isCaptionSnippet: false,
    };
  }

  const heading = getNoteHeading(title ?? '', bodyStart ?? '').title;
  const normalizedHeading = normalizeSearchText(heading);
  const snippet = buildSnippet(
    excerpt,
    terms.filter((term) => !normalizedHeading.includes(term)),
  );
  return {
    heading,
    caption: snippet ?? describeSource(result),
    isCaptionSnippet: snippet !== null,
  };
}
