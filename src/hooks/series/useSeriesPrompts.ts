import { useSetAtom } from 'jotai';

import { toastAtom } from '@/atoms/feedback';
import { useActionSheet, useConfirmation } from '@/hooks/sheets/useSheet';
import { formatCount } from '@/utils/text';

export type SeriesScope = 'one' | 'following';

const SCOPE_OPTIONS = [
  { value: 'one', label: 'Only this one', icon: 'today-outline' },
  { value: 'following', label: 'This and following', icon: 'repeat' },
] as const;

type SeriesPrompts = {
  /** A change of the repeat itself cannot apply to one occurrence alone. */
  askEditScope: (hasNewRepeat: boolean) => Promise<SeriesScope | null>;
  askDeleteScope: (isInSeries: boolean, message: string) => Promise<SeriesScope | null>;
  reportProtected: (protectedCount: number) => void;
};

export function useSeriesPrompts(noun: 'schedule' | 'meeting'): SeriesPrompts {
  const showActionSheet = useActionSheet();
  const askConfirmation = useConfirmation();
  const setToast = useSetAtom(toastAtom);

  return {
    askEditScope: (hasNewRepeat) =>
      showActionSheet({
        title: `Change a repeating ${noun}`,
        options: SCOPE_OPTIONS.filter(({ value }) => value === 'following' || !hasNewRepeat),
      }),
    askDeleteScope: async (isInSeries, message) => {
      if (isInSeries) {
        return showActionSheet({
          title: `Delete a repeating ${noun}?`,
          message,
          options: SCOPE_OPTIONS.map((option) => ({ ...option, isDestructive: true })),
        });
      }
      return (await askConfirmation({
        title: `Delete this ${noun}?`,
        message,
        confirmLabel: `Delete ${noun}`,
      }))
        ? 'one'
        : null;
    },
    reportProtected: (protectedCount) => {
      if (protectedCount === 0) return;
      const pronoun = protectedCount === 1 ? 'its' : 'their';
      setToast({
        message: `${formatCount(protectedCount, `later ${noun}`)} with ${pronoun} own content stayed in place.`,
      });
    },
  };
}
