import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** Mounts content below the first screen in the background, after that screen has been drawn. */
export function DeferredContent({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}
