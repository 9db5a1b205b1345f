import { type Settings, settingsSchema } from '@/lib/schemas/settings';
import type { SqlExecutor } from '@/services/store';

import { readRecords, updateRows } from './sql';

const SETTINGS_ROW_ID = 1;

export async function getSettings(executor: SqlExecutor): Promise<Settings> {
  const rows = await readRecords(executor, 'SELECT * FROM settings WHERE id = ?', [
    SETTINGS_ROW_ID,
  ]);
  return settingsSchema.parse(rows[0]);
}

export async function updateSettings(
  executor: SqlExecutor,
  changes: Partial<Settings>,
): Promise<void> {
  const row = { ...settingsSchema.partial().parse(changes), id: SETTINGS_ROW_ID };
  await updateRows(executor, 'settings', [row], Object.keys(changes) as (keyof Settings)[]);
}
