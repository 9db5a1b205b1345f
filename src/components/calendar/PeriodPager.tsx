import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  PixelRatio,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';

import type { Period } from '@/hooks/calendar/usePeriod';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';

/** Under one pixel, so that the page turns only on the last frame of the paging animation. */
const OFFSET_TOLERANCE_PT = 0.75 / PixelRatio.get();

type PeriodPagerProps = { period: Period; renderPage: (date: string) => ReactNode };

/** Swipes between periods. The neighbors of the current page are mounted only during a swipe. */
export function PeriodPager({ period, renderPage }: PeriodPagerProps): ReactNode {
  const { selectDate } = useDiaryNavigation();
  const { width } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const phase = useRef<'idle' | 'swiping' | 'selecting'>('idle');
  const [swipedDate, setSwipedDate] = useState<string | null>(null);

  const dates = [period.previousDate, period.date, period.nextDate].filter((date) => date !== null);
  const currentOffset = dates.indexOf(period.date) * width;

  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ x: currentOffset, animated: false });
  }, [period.date, currentOffset]);

  function showCurrentPage(): void {
    scrollRef.current?.scrollTo({ x: currentOffset, animated: false });
  }

  async function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): Promise<void> {
    if (phase.current === 'selecting') return;
    const offset = event.nativeEvent.contentOffset.x;
    const pageIndex = Math.round(offset / width);

    if (Math.abs(offset - pageIndex * width) > OFFSET_TOLERANCE_PT) {
      phase.current = 'swiping';
      setSwipedDate(period.date);
      return;
    }

    const date = dates[pageIndex] ?? period.date;
    if (date !== period.date) {
      // A swipe passes between two pages. A jump is a late event or a view that lost its offset.
      const isSwipe = phase.current === 'swiping';
      phase.current = 'selecting';
      if (!isSwipe || !(await selectDate(date))) showCurrentPage();
    }
    phase.current = 'idle';
    setSwipedDate(null);
  }

  return (
    <ScrollView
      ref={scrollRef}
      testID={`${period.scope}-pager`}
      horizontal
      pagingEnabled
      bounces={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      contentOffset={{ x: currentOffset, y: 0 }}
      onContentSizeChange={showCurrentPage}
      onScroll={handleScroll}
      onMomentumScrollEnd={handleScroll}
    >
      {dates.map((date) => (
        <View
          key={date}
          aria-hidden={date !== period.date}
          collapsable={false}
          style={{ width, height: '100%' }}
        >
          {(date === period.date || swipedDate === period.date) && renderPage(date)}
        </View>
      ))}
    </ScrollView>
  );
}
