import { formatCount } from './text';

const RECORD_GROUPS = [
  { label: 'Schedules', noun: 'schedule', tableNames: ['schedules'] },
  { label: 'Meetings', noun: 'meeting', tableNames: ['meetings'] },
  { label: 'Action items', noun: 'action item', tableNames: ['actionItems'] },
  { label: 'Plans and memos', noun: 'plan or memo', tableNames: ['planItems', 'periodMemos'] },
  { label: 'Notes', noun: 'note', tableNames: ['notes'] },
  { label: 'Images', noun: 'image', tableNames: ['attachments'] },
];

type RecordGroupCount = { label: string; noun: string; count: number };

/** Groups row counts by table name into the kinds of record that users know. */
export function groupRecordCounts(rowCounts: Record<string, number>): RecordGroupCount[] {
  return RECORD_GROUPS.map(({ label, noun, tableNames }) => ({
    label,
    noun,
    count: tableNames.reduce((sum, name) => sum + (rowCounts[name] ?? 0), 0),
  }));
}

/** "73 schedules, 1 meeting, … and 86 images" */
export function describeRecordCounts(rowCounts: Record<string, number>): string {
  const parts = groupRecordCounts(rowCounts).map(({ label, noun, count }) =>
    formatCount(count, noun, label.toLowerCase()),
  );
  return `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;
}
