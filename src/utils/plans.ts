import type { PlanItem } from '@/lib/schemas/planItem';

/** "1 of 3", or undefined for an empty plan. */
export function formatPlanProgress(items: PlanItem[]): string | undefined {
  if (items.length === 0) return undefined;
  return `${items.filter((item) => item.done).length} of ${items.length}`;
}

export function formatPlanSummary(items: PlanItem[]): string {
  if (items.length === 0) return 'No plans yet';
  return `${formatPlanProgress(items)} ${items.length === 1 ? 'plan' : 'plans'} done`;
}
