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
  const isTurning = useRef(false);
  const [swipedDate, setSwipedDate] = useState<string | null>(null);

  const dates = [period.previousDate, period.date, period.nextDate].filter((date) => date !== null);
  const currentOffset = dates.indexOf(period.date) * width;

  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ x: currentOffset, animated: false });
  }, [period.date, currentOffset]);

  async function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): Promise<void> {
    const offset = event.nativeEvent.contentOffset.x;
    const pageIndex = Math.round(offset / width);
    const date = dates[pageIndex] ?? period.date;
    const isOnPage = Math.abs(offset - pageIndex * width) <= OFFSET_TOLERANCE_PT;

    // Events from the finished swipe can still arrive, until the view is back on the current page.
    if (date === period.date) isTurning.current = false;
    if (isTurning.current) return;

    if (!isOnPage) {
      setSwipedDate(period.date);
      return;
    }
    if (date !== period.date) {
      isTurning.current = true;
      if (!(await selectDate(date))) scrollRef.current?.scrollTo({ x: currentOffset });
    }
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
      onContentSizeChange={() => scrollRef.current?.scrollTo({ x: currentOffset, animated: false })}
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
