import * as z from 'zod';

import { makeOptional, timestampSchema } from './fields';

export const settingsSchema = z.object({
  lockEnabled: z.boolean(),
  lockDelaySec: z.literal([0, 60, 300]),
  weekStart: z.enum(['mon', 'sun']),
  lastBackupAt: makeOptional(timestampSchema),
  /** The time of the oldest change that no saved backup contains. */
  firstChangeSinceBackupAt: makeOptional(timestampSchema),
  backupReminderDismissedAt: makeOptional(timestampSchema),
});

export type Settings = z.output<typeof settingsSchema>;
export type LockSettings = Pick<Settings, 'lockEnabled' | 'lockDelaySec'>;
export type WeekStart = Settings['weekStart'];
