/** Android never reports `inactive`. */
export type AppStatus = 'active' | 'inactive' | 'background';

export type AppStateService = {
  getStatus(): AppStatus;
  /** Returns a function that removes `listener`. */
  subscribe(listener: (status: AppStatus) => void): () => void;
};
