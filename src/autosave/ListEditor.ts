import { isBlank, splitLines } from '@/utils/text';

import type { Draft } from './Draft';
import { getRowError, type ListLimits, type ListRow, renumberRows } from './listRows';

/** The editing operations of one list on screen. */
export class ListEditor<Row extends ListRow> {
  readonly draft: Draft<Row[]>;
  readonly limits: ListLimits;

  private readonly createRow: (text: string) => Row;
  private rowIdToFocus: string | null = null;
  private readonly deletedRows = new Map<string, { row: Row; index: number }>();

  constructor(draft: Draft<Row[]>, limits: ListLimits, createRow: (text: string) => Row) {
    this.draft = draft;
    this.limits = limits;
    this.createRow = createRow;
  }

  getRow(rowId: string): Row | undefined {
    return this.draft.value.find((row) => row.id === rowId);
  }

  getError(rowId: string): string | null {
    const row = this.getRow(rowId);
    return row ? getRowError(row, this.draft.value, this.draft.savedValue, this.limits) : null;
  }

  /** True for a row that was just added and has not had the focus yet. */
  shouldFocusRow(rowId: string): boolean {
    return this.rowIdToFocus === rowId;
  }

  clearFocusRequest(): void {
    this.rowIdToFocus = null;
  }

  /** Adds a blank row, at the end by default, and returns its id. Never adds two in a row. */
  addRow(index = this.draft.value.length): string {
    const previousRow = this.draft.value[index - 1];
    if (previousRow && isBlank(previousRow.text)) return previousRow.id;

    const row = this.createRow('');
    this.rowIdToFocus = row.id;
    this.spliceRows(index, 0, [row]);
    return row.id;
  }

  /** Saves at once; for changes made with one tap. */
  saveRow(rowId: string, changes: Partial<Row>): void {
    // A picker takes the focus, which removes a row that has no text yet.
    this.restoreRow(rowId);
    this.updateRow(rowId, changes);
    void this.draft.flush();
  }

  updateRow(rowId: string, changes: Partial<Row>): void {
    this.draft.setValue(
      this.draft.value.map((row) => (row.id === rowId ? { ...row, ...changes } : row)),
    );
  }

  /** Text with several lines becomes one row per line. */
  setRowText(rowId: string, text: string): void {
    // Undo can address a row that was removed after its text was cleared.
    this.restoreRow(rowId);
    const row = this.getRow(rowId);
    if (!row) return;

    const lines = splitLines(text);
    const [firstLine = '', ...otherLines] =
      lines.length === 1 ? lines : lines.filter((line) => !isBlank(line));
    const addedRows = otherLines.map((line) => this.createRow(line));
    this.rowIdToFocus = addedRows.at(-1)?.id ?? null;
    this.spliceRows(this.draft.value.indexOf(row), 1, [{ ...row, text: firstLine }, ...addedRows]);
  }

  moveRow(rowId: string, offset: -1 | 1): void {
    const firstIndex = this.draft.value.findIndex((row) => row.id === rowId) + Math.min(offset, 0);
    if (firstIndex < 0) return;
    this.spliceRows(firstIndex, 2, this.draft.value.slice(firstIndex, firstIndex + 2).reverse());
  }

  deleteRow(rowId: string): void {
    const row = this.getRow(rowId);
    if (!row) return;
    const index = this.draft.value.indexOf(row);
    this.deletedRows.set(rowId, { row, index });
    this.spliceRows(index, 1, []);
  }

  deleteRowIfBlank(rowId: string): void {
    if (isBlank(this.getRow(rowId)?.text ?? '')) this.deleteRow(rowId);
  }

  /** Puts a deleted row back at its index. */
  restoreRow(rowId: string): void {
    const deletion = this.deletedRows.get(rowId);
    if (!deletion) return;
    this.deletedRows.delete(rowId);
    if (isBlank(deletion.row.text)) this.rowIdToFocus = rowId;
    this.spliceRows(deletion.index, 0, [deletion.row]);
  }

  private spliceRows(index: number, deleteCount: number, insertedRows: Row[]): void {
    const rows = [...this.draft.value];
    rows.splice(index, deleteCount, ...insertedRows);
    this.draft.setValue(renumberRows(rows));
  }
}
