import { atom } from 'jotai';

import type { IconName } from '@/lib/icons';
import type { PickerRequest } from '@/services/dateTimePicker';

export type SheetOption<Value> = {
  value: Value;
  label: string;
  icon?: IconName;
  isDestructive?: boolean;
  isSelected?: boolean;
};

export type ActionSheetContent<Value> = {
  title: string;
  message?: string;
  options: SheetOption<Value>[];
  cancelLabel?: string;
};

export type PickerSheetContent = PickerRequest & { title: string };

export type ChecklistSheetContent<Value> = {
  title: string;
  message: string;
  options: SheetOption<Value>[];
  confirmLabel: string;
};

export type ProgressSheetContent = { title: string; fraction?: number };

export type SheetContent =
  | ({ type: 'progress' } & ProgressSheetContent)
  | ({ type: 'actions' } & ActionSheetContent<unknown>)
  | ({ type: 'checklist' } & ChecklistSheetContent<unknown>)
  | ({ type: 'picker' } & PickerSheetContent);

export type OpenSheet = {
  id: string;
  content: SheetContent;
  /** `result` is null when the sheet is dismissed. */
  close: (result: unknown) => void;
};

export const sheetAtom = atom<OpenSheet | null>(null);

/** Dismisses the open sheet first, because its caller is still awaiting a result. */
export const openSheetAtom = atom(null, (get, set, sheet: OpenSheet) => {
  get(sheetAtom)?.close(null);
  set(sheetAtom, sheet);
});

/** Leaves a sheet that has already replaced the one with `sheetId`. */
export const removeSheetAtom = atom(null, (get, set, sheetId: string) => {
  if (get(sheetAtom)?.id === sheetId) set(sheetAtom, null);
});
