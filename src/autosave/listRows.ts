import { getLengthError } from '@/lib/messages';
import { isBlank } from '@/utils/text';

import type { DraftValidation } from './Draft';

export type ListRow = { id: string; text: string };
export type ListLimits = { maxLength: number; maxRowCount?: number };

function listFilledRows<Row extends ListRow>(rows: Row[]): Row[] {
  return rows.filter((row) => !isBlank(row.text));
}

/** Returns the new rows that do not fit. A saved row always fits, however far down it was pushed. */
function listExcessRows(rows: ListRow[], savedRows: ListRow[], maxRowCount = Infinity): ListRow[] {
  const filledRows = listFilledRows(rows);
  if (filledRows.length <= maxRowCount) return [];
  const savedIds = new Set(savedRows.map((row) => row.id));
  return filledRows.filter((row) => !savedIds.has(row.id)).slice(maxRowCount - filledRows.length);
}

/** Returns the inline message for `row`, or null if it can be stored. */
export function getRowError(
  row: ListRow,
  rows: ListRow[],
  savedRows: ListRow[],
  { maxLength, maxRowCount = Infinity }: ListLimits,
): string | null {
  const isExcess =
    rows.length > maxRowCount && listExcessRows(rows, savedRows, maxRowCount).includes(row);
  return isExcess
    ? `This list is full at ${maxRowCount} rows.`
    : getLengthError(row.text, maxLength);
}

/** Omits blank and excess rows. A row whose text is too long keeps its saved text, if it has one. */
export function validateRows<Row extends ListRow>(
  rows: Row[],
  savedRows: Row[],
  { maxLength, maxRowCount }: ListLimits,
): DraftValidation<Row[]> {
  const filledRows = listFilledRows(rows);
  const excessRows = listExcessRows(rows, savedRows, maxRowCount);
  const storableValue = filledRows.flatMap((row) => {
    if (excessRows.includes(row)) return [];
    if (row.text.length <= maxLength) return [row];
    const savedRow = savedRows.find(({ id }) => id === row.id);
    return savedRow ? [{ ...row, text: savedRow.text }] : [];
  });
  const hasRejectedInput =
    excessRows.length > 0 || filledRows.some((row) => row.text.length > maxLength);
  return { storableValue, hasRejectedInput };
}

/** Sets the `order` of rows that have one to their index. Unchanged rows keep their identity. */
export function renumberRows<Row extends ListRow>(rows: Row[]): Row[] {
  return rows.map((row, order) =>
    'order' in row && row.order !== order ? { ...row, order } : row,
  );
}
