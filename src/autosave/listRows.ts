import { getLengthError } from '@/lib/messages';
import { isBlank } from '@/utils/text';

import type { DraftValidation } from './Draft';

export type ListRow = { id: string; text: string };
export type ListLimits = { maxLength: number; maxRowCount?: number };

function listFilledRows<Row extends ListRow>(rows: Row[]): Row[] {
  return rows.filter((row) => !isBlank(row.text));
}

/** Returns the inline message for the row with `rowId`, or null if it can be stored. */
export function getRowError(
  rows: ListRow[],
  rowId: string,
  { maxLength, maxRowCount = Infinity }: ListLimits,
): string | null {
  const filledRows = listFilledRows(rows);
  const index = filledRows.findIndex((row) => row.id === rowId);
  if (index >= maxRowCount) return `This list is full at ${maxRowCount} rows.`;
  return getLengthError(filledRows[index]?.text ?? '', maxLength);
}

/** Omits blank rows. A row whose text is too long keeps its saved text, if it has one. */
export function validateRows<Row extends ListRow>(
  rows: Row[],
  savedRows: Row[],
  { maxLength, maxRowCount = Infinity }: ListLimits,
): DraftValidation<Row[]> {
  const filledRows = listFilledRows(rows);
  const storableValue = filledRows.slice(0, maxRowCount).flatMap((row) => {
    if (row.text.length <= maxLength) return [row];
    const savedRow = savedRows.find(({ id }) => id === row.id);
    return savedRow ? [{ ...row, text: savedRow.text }] : [];
  });
  const hasRejectedInput =
    filledRows.length > maxRowCount || filledRows.some((row) => row.text.length > maxLength);
  return { storableValue, hasRejectedInput };
}

/** Sets the `order` of rows that have one to their index. Unchanged rows keep their identity. */
export function renumberRows<Row extends ListRow>(rows: Row[]): Row[] {
  return rows.map((row, order) =>
    'order' in row && row.order !== order ? { ...row, order } : row,
  );
}
