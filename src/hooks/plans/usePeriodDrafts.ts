import type { Draft } from '@/autosave/Draft';
import type { ListEditor } from '@/autosave/ListEditor';
import { useAutosaveCommit } from '@/hooks/autosave/useAutosaveCommit';
import { useTextDraft } from '@/hooks/autosave/useDraft';
import { useListEditor } from '@/hooks/autosave/useListEditor';
import { MAX_LENGTH } from '@/lib/limits';
import type { MemoScope } from '@/lib/schemas/periodMemo';
import type { PlanItem, PlanScope } from '@/lib/schemas/planItem';
import { PERIOD_MEMOS, savePeriodMemo } from '@/storage/periodMemos';
import { PLAN_ITEMS } from '@/storage/planItems';
import { saveListChanges } from '@/storage/records';
import { generateId } from '@/utils/ids';

/** Without `parts`, returns the prefix shared by the draft keys of one period's plan and memos. */
export function getPeriodDraftKey(periodKey: string, ...parts: string[]): string {
  return `periods/${periodKey}/${parts.join('/')}`;
}

export function usePlanEditor(
  scope: PlanScope,
  periodKey: string,
  storedItems: PlanItem[],
): ListEditor<PlanItem> {
  const commit = useAutosaveCommit([PLAN_ITEMS.name, scope]);
  return useListEditor(storedItems, {
    key: getPeriodDraftKey(periodKey, scope, 'plan'),
    limits: { maxLength: MAX_LENGTH.planText },
    createRow: (text) => ({ id: generateId(), scope, periodKey, text, done: false, order: 0 }),
    save: (items, savedItems) =>
      commit((executor) => saveListChanges(executor, PLAN_ITEMS, savedItems, items)),
  });
}

export function useMemoDraft(
  scope: MemoScope,
  periodKey: string,
  storedText: string,
): Draft<string> {
  const commit = useAutosaveCommit([PERIOD_MEMOS.name, scope]);
  return useTextDraft(storedText, {
    key: getPeriodDraftKey(periodKey, scope, 'memo'),
    maxLength: MAX_LENGTH.periodMemo,
    save: (text) => commit((executor) => savePeriodMemo(executor, scope, periodKey, text)),
  });
}
