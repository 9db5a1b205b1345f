import type { SqlEngine } from '@/services/database';
import type { SqlValue } from '@/services/store';

export type SqlCall = { type: 'read' | 'write'; sql: string; params?: SqlValue[] };
export type SqlInterceptor = (call: SqlCall) => void | Promise<void>;

/** Runs `intercept` before each statement, to record, delay or fail it. */
export function createInterceptedSqlEngine(
  engine: SqlEngine,
  intercept: SqlInterceptor,
): SqlEngine {
  return {
    ...engine,
    async openDriver(directoryUri) {
      const driver = await engine.openDriver(directoryUri);
      return {
        ...driver,
        async readRows(sql, params) {
          await intercept({ type: 'read', sql, params });
          return driver.readRows(sql, params);
        },
        async writeRows(sql, params) {
          await intercept({ type: 'write', sql, params });
          return driver.writeRows(sql, params);
        },
      };
    },
  };
}

/** Makes the throwing variant of the store, which refuses every write as on a full disk. */
export const failWrites: SqlInterceptor = ({ type, sql }) => {
  if (type === 'write' && sql !== 'ROLLBACK') throw new Error('database or disk is full');
};

export const failReads: SqlInterceptor = ({ type }) => {
  if (type === 'read') throw new Error('disk I/O error');
};
