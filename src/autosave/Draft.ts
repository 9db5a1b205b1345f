import { replaceEqualDeep } from '@tanstack/react-query';
import debounce from 'lodash.debounce';

import { logWarning } from '@/utils/log';
import { createTaskQueue } from '@/utils/taskQueue';

const AUTOSAVE_DELAY_MS = 800;
const AUTOSAVE_MAX_DELAY_MS = 3_000;

/** `invalid` means that the valid part is saved and the rest exists only on screen. */
export type SaveStatus = 'idle' | 'saved' | 'saving' | 'invalid' | 'failed';

export type DraftValidation<Value> = { storableValue: Value; hasRejectedInput: boolean };

export type DraftConfig<Value> = {
  /** Identifies the stored field. Two screens that show one field share its draft. */
  key: string;
  save(value: Value, savedValue: Value): Promise<void>;
  validate?(value: Value, savedValue: Value): DraftValidation<Value>;
  /** Equal values need no write. Defaults to deep equality. */
  isEqual?(first: Value, second: Value): boolean;
};

function isDeepEqual(first: unknown, second: unknown): boolean {
  return replaceEqualDeep(first, second) === first;
}

export function isUnsaved(status: SaveStatus): boolean {
  return status !== 'idle' && status !== 'saved';
}

/** The on-screen value of one autosaved field or list, and how far it has been stored. */
export class Draft<Value> {
  readonly key: string;
  value: Value;
  savedValue: Value;
  status: SaveStatus = 'idle';
  isFocused = false;

  /** A stored value that arrived while there was unsaved input. */
  private deferredAdoption: { storedValue: Value } | null = null;
  private readonly config: DraftConfig<Value>;
  private readonly listeners = new Set<() => void>();
  private readonly enqueue = createTaskQueue();
  private readonly scheduleSave = debounce(() => void this.flush(), AUTOSAVE_DELAY_MS, {
    maxWait: AUTOSAVE_MAX_DELAY_MS,
  });

  constructor(storedValue: Value, config: DraftConfig<Value>) {
    this.key = config.key;
    this.value = storedValue;
    this.savedValue = storedValue;
    this.config = config;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setValue(value: Value): void {
    this.value = value;
    // A failure stays visible until a save succeeds.
    this.setStatus(this.status === 'failed' ? 'failed' : 'saving');
    this.scheduleSave();
  }

  /** For a choice made with one tap, which needs no debounce. */
  saveValue(value: Value): void {
    this.setValue(value);
    void this.flush();
  }

  setFocused(isFocused: boolean): void {
    this.isFocused = isFocused;
    if (!isFocused) void this.flush();
  }

  /** Saves now. Never rejects: `status` has the outcome. */
  flush(): Promise<void> {
    this.scheduleSave.cancel();
    return this.enqueue(() => this.saveLatestValue());
  }

  /** Returns to the last saved value. */
  discard(): Promise<void> {
    this.scheduleSave.cancel();
    return this.enqueue(async () => {
      this.value = this.savedValue;
      this.setStatus('idle');
    });
  }

  /** Takes a value that was written elsewhere, as soon as that replaces no unsaved input. */
  adoptStoredValue(storedValue: Value): void {
    this.deferredAdoption = isUnsaved(this.status) ? { storedValue } : null;
    if (this.deferredAdoption || this.isSavedValue(storedValue)) return;
    this.value = storedValue;
    this.savedValue = storedValue;
    this.setStatus(this.status);
  }

  private isSavedValue(value: Value): boolean {
    return (this.config.isEqual ?? isDeepEqual)(this.savedValue, value);
  }

  private setStatus(status: SaveStatus): void {
    this.status = status;
    this.listeners.forEach((listener) => listener());
    if (this.deferredAdoption) this.adoptStoredValue(this.deferredAdoption.storedValue);
  }

  private async saveLatestValue(): Promise<void> {
    if (!isUnsaved(this.status)) return;
    const { value, savedValue } = this;
    const { storableValue, hasRejectedInput } = this.config.validate?.(value, savedValue) ?? {
      storableValue: value,
      hasRejectedInput: false,
    };

    try {
      if (!this.isSavedValue(storableValue)) {
        await this.config.save(storableValue, savedValue);
        // It may predate this write, after which the query delivers the current value.
        this.deferredAdoption = null;
      }
    } catch (error) {
      logWarning(`autosave failed for ${this.key}`, error);
      this.setStatus('failed');
      return;
    }

    this.savedValue = storableValue;
    if (this.value !== value) this.setStatus('saving');
    else this.setStatus(hasRejectedInput ? 'invalid' : 'saved');
  }
}
