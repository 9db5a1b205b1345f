import { useAtomValue } from 'jotai';
import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { isCoveredAtom } from '@/atoms/lock';

/**
 * Delays the first mount of `children` until no cover is showing. Whatever mounts later than the
 * cover would get Android's Back button first and, as an iOS overlay, appear above it.
 */
export function WhenUncovered({ children }: PropsWithChildren): ReactNode {
  const isCovered = useAtomValue(isCoveredAtom);
  const [hasMounted, setHasMounted] = useState(!isCovered);
  if (!isCovered && !hasMounted) setHasMounted(true);
  return hasMounted && children;
}
