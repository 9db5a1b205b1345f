import { useAtom } from 'jotai';
import { type PropsWithChildren, type ReactNode, use, useEffect, useState } from 'react';
import { View } from 'react-native';

import { scrollTargetAtom } from '@/atoms/scrollTarget';

import { PageScrollContext } from './PageScrollView';

/** Scrolls its page to `children` when `scrollTargetAtom` names it. Must be a child of the page. */
export function ScrollTarget({
  targetKey,
  children,
}: PropsWithChildren<{ targetKey: string }>): ReactNode {
  const scrollRef = use(PageScrollContext);
  const [requestedKey, setRequestedKey] = useAtom(scrollTargetAtom);
  const [offset, setOffset] = useState<number | null>(null);

  useEffect(() => {
    if (requestedKey !== targetKey || offset === null) return;
    // The scroll view learns its content size one frame after its children are laid out.
    const frameId = requestAnimationFrame(() => {
      scrollRef?.current?.scrollTo({ y: offset, animated: false });
      setRequestedKey(null);
    });
    return () => cancelAnimationFrame(frameId);
  }, [requestedKey, targetKey, offset, scrollRef, setRequestedKey]);

  return <View onLayout={(event) => setOffset(event.nativeEvent.layout.y)}>{children}</View>;
}
