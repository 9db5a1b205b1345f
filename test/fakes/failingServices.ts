import { createDatabaseService } from '@/services/database';

import { createStorageServices } from '../support/storage';
import { createInMemorySqlEngine } from './inMemorySqlEngine';

/** Calls `beforeCall` ahead of each method of `target`, and of the handles that those return. */
function interceptCalls<Target extends object>(target: Target, beforeCall: () => void): Target {
  const entries = Object.entries(target).map(([name, member]) => {
    if (typeof member !== 'function') return [name, member];
    return [
      name,
      async (...args: unknown[]) => {
        beforeCall();
        const result = await member(...args);
        return name.startsWith('open') ? interceptCalls(result, beforeCall) : result;
      },
    ];
  });
  return Object.fromEntries(entries);
}

/** Services whose store and file calls can be made to fail, over storage that survives a relaunch. */
export function createFailingServices() {
  const engine = createInMemorySqlEngine();
  const workingServices = { ...createStorageServices(), database: createDatabaseService(engine) };
  let shouldFail: (callIndex: number) => boolean = () => false;
  let callIndex = 0;
  let failureCount = 0;

  function failSelectedCall() {
    callIndex += 1;
    if (!shouldFail(callIndex)) return;
    failureCount += 1;
    throw new Error(`injected failure at callIndex ${callIndex}`);
  }

  return {
    services: {
      ...workingServices,
      database: createDatabaseService(interceptCalls(engine, failSelectedCall)),
      fileSystem: interceptCalls(workingServices.fileSystem, failSelectedCall),
    },
    relaunchedServices: workingServices,
    getFailureCount: () => failureCount,
    /** Calls are numbered from 1, starting now. */
    failCalls(predicate: typeof shouldFail) {
      callIndex = 0;
      shouldFail = predicate;
    },
  };
}
