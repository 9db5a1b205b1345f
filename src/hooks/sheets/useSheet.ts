import { useStore } from 'jotai';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import {
  type ActionSheetContent,
  openSheetAtom,
  removeSheetAtom,
  type SheetContent,
  type SheetOption,
} from '@/atoms/sheet';
import { generateId } from '@/utils/ids';

type ShowSheet = <Result>(content: SheetContent) => Promise<Result | null>;

/** Returns a function that shows a sheet and resolves with its result, or null if dismissed. */
export function useSheet(): ShowSheet {
  const atomStore = useStore();

  return useCallback(
    <Result>(content: SheetContent) => {
      Keyboard.dismiss();
      return new Promise<Result | null>((resolve) => {
        const id = generateId();
        function close(result: unknown): void {
          atomStore.set(removeSheetAtom, id);
          resolve(result as Result | null);
        }
        atomStore.set(openSheetAtom, { id, content, close });
      });
    },
    [atomStore],
  );
}

export function useActionSheet(): <const Value>(
  content: ActionSheetContent<Value>,
) => Promise<Value | null> {
  const showSheet = useSheet();
  return useCallback((content) => showSheet({ type: 'actions', ...content }), [showSheet]);
}

export type MenuItem = Omit<SheetOption<unknown>, 'value'> & { onSelect: () => unknown };

/** Items that are `false` are left out. */
export function useMenu(): (title: string, items: (MenuItem | false)[]) => Promise<void> {
  const showActionSheet = useActionSheet();
  return async (title, items) => {
    const options = items
      .filter((item) => item !== false)
      .map((item) => ({ ...item, value: item }));
    const selectedItem = await showActionSheet({ title, options });
    await selectedItem?.onSelect();
  };
}

type Confirmation = { title: string; message: string; confirmLabel: string; cancelLabel?: string };

/** Returns a function that asks before a destructive action. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const showActionSheet = useActionSheet();
  return useCallback(
    async ({ confirmLabel, ...content }) => {
      const choice = await showActionSheet({
        ...content,
        options: [{ value: true, label: confirmLabel, icon: 'trash-outline', isDestructive: true }],
      });
      return choice !== null;
    },
    [showActionSheet],
  );
}

export function useNotice(): (title: string, message: string) => Promise<void> {
  const showActionSheet = useActionSheet();
  return async (title, message) => {
    await showActionSheet({ title, message, options: [], cancelLabel: 'OK' });
  };
}
