import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { type Segment, SegmentedControl } from '@/components/buttons/SegmentedControl';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import type { Page } from '@/lib/routes';

type PageSegmentsProps = { segments: readonly Segment<Page>[]; page: Page };

/** Switches between the pages of one tab. */
export const PageSegments = memo(function PageSegments({
  segments,
  page,
}: PageSegmentsProps): ReactNode {
  const { openPage } = useDiaryNavigation();
  return (
    <View className="px-4 pb-1.5">
      <SegmentedControl segments={segments} value={page} onChange={openPage} />
    </View>
  );
});
