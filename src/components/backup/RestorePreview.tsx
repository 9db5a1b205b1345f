import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { todayAtom } from '@/atoms/dates';
import type { StagedRestore } from '@/backup/stageRestore';
import { Banner } from '@/components/feedback/Banner';
import { RowGroup } from '@/components/layout/RowGroup';
import { AppText } from '@/components/text/AppText';
import type { RowCounts } from '@/storage/diaryStatistics';
import { convertToWallClock } from '@/utils/clock';
import { formatDate, formatFullDate } from '@/utils/dateFormat';
import { groupRecordCounts } from '@/utils/recordCounts';
import { formatNumber } from '@/utils/text';
import { formatTime } from '@/utils/times';

type RestorePreviewProps = { staged: StagedRestore; currentCounts: RowCounts | undefined };

export function RestorePreview({ staged, currentCounts }: RestorePreviewProps): ReactNode {
  const today = useAtomValue(todayAtom);
  const { date, time } = convertToWallClock(staged.createdAt);
  const phoneCounts =
    currentCounts && groupRecordCounts(currentCounts).map((group) => formatNumber(group.count));

  return (
    <>
      <AppText
        variant="subtitle"
        color="textSecondary"
        className="text-center"
      >{`Created ${formatFullDate(date)}, ${formatTime(time)}`}</AppText>
      <RowGroup>
        <View aria-hidden className="flex-row justify-end gap-x-3 px-3.5 py-2.5">
          <AppText variant="chip" color="textSecondary">
            This phone
          </AppText>
          <AppText variant="chip" color="textSecondary" className="min-w-[20%] text-right">
            Backup
          </AppText>
        </View>
        {groupRecordCounts(staged.rowCounts).map(({ label, count }, index) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${phoneCounts?.[index] ?? 'unknown'} on this phone, ${formatNumber(count)} in the backup`}
            className="flex-row flex-wrap justify-end gap-x-3 px-3.5 py-2"
          >
            <AppText variant="body" className="grow">
              {label}
            </AppText>
            <AppText variant="body" color="textSecondary">
              {phoneCounts?.[index] ?? '–'}
            </AppText>
            <AppText variant="cardTitle" className="min-w-[20%] text-right">
              {formatNumber(count)}
            </AppText>
          </View>
        ))}
      </RowGroup>
      <Banner
        severity="warning"
        message={`This replaces the diary on this phone. Changes made since ${formatDate(date, today)} will be lost.`}
      />
    </>
  );
}
