import { Draft, type DraftConfig, isUnsaved, type SaveStatus } from './Draft';

const STATUSES_BY_PRIORITY: SaveStatus[] = ['failed', 'invalid', 'saving', 'saved'];

/** Holds every draft that is on screen or unsaved, so that unmounting a field loses nothing. */
export class DraftRegistry {
  private readonly mountCounts = new Map<Draft<unknown>, number>();
  private readonly listeners = new Set<() => void>();

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  findOrCreateDraft<Value>(storedValue: Value, config: DraftConfig<Value>): Draft<Value> {
    const existingDraft = this.listDrafts().find((draft) => draft.key === config.key);
    if (existingDraft) return existingDraft as Draft<Value>;

    const draft = new Draft(storedValue, config);
    draft.subscribe(() => this.updateRegistration(draft, 0));
    return draft;
  }

  /** Returns the function to call when the field unmounts. */
  mountDraft(draft: Draft<unknown>): () => void {
    this.updateRegistration(draft, 1);
    return () => {
      draft.setFocused(false);
      this.updateRegistration(draft, -1);
    };
  }

  /** Returns the most urgent status among the drafts whose key starts with `keyPrefix`. */
  getStatus(keyPrefix = ''): SaveStatus {
    const statuses = this.listDrafts(keyPrefix).map((draft) => draft.status);
    return STATUSES_BY_PRIORITY.find((status) => statuses.includes(status)) ?? 'idle';
  }

  isEditing(): boolean {
    return this.listDrafts().some((draft) => draft.isFocused || isUnsaved(draft.status));
  }

  async flushDrafts(): Promise<void> {
    // A keystroke that arrives during a save needs another pass.
    do {
      await Promise.all(this.listDrafts().map((draft) => draft.flush()));
    } while (this.getStatus() === 'saving');
  }

  async discardDrafts(keyPrefix = ''): Promise<void> {
    await Promise.all(this.listDrafts(keyPrefix).map((draft) => draft.discard()));
  }

  private listDrafts(keyPrefix = ''): Draft<unknown>[] {
    return [...this.mountCounts.keys()].filter((draft) => draft.key.startsWith(keyPrefix));
  }

  private updateRegistration(draft: Draft<unknown>, mountCountChange: number): void {
    const mountCount = (this.mountCounts.get(draft) ?? 0) + mountCountChange;
    if (mountCount > 0 || isUnsaved(draft.status)) this.mountCounts.set(draft, mountCount);
    else this.mountCounts.delete(draft);
    this.listeners.forEach((listener) => listener());
  }
}
