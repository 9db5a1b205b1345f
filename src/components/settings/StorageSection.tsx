import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { FormRow } from '@/components/form/FormRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { Section } from '@/components/layout/Section';
import { LegendItem } from '@/components/text/LegendItem';
import { useDeleteAllData } from '@/hooks/backup/useDeleteAllData';
import { useDiaryQuery } from '@/hooks/data/useDiaryQuery';
import { getStorageUsage, type StorageUsage } from '@/storage/diaryStatistics';
import { formatByteCount } from '@/utils/bytes';
import { formatCount } from '@/utils/text';

function UsageBar({ databaseByteCount, imageByteCount, imageCount }: StorageUsage): ReactNode {
  return (
    <>
      <View className="h-2 flex-row gap-0.5 overflow-hidden rounded-full">
        <View className="min-w-1.5 bg-accent" style={{ flex: databaseByteCount }} />
        {imageCount > 0 && (
          <View className="min-w-1.5 bg-meetingMarker" style={{ flex: imageByteCount }} />
        )}
      </View>
      <View className="flex-row flex-wrap gap-x-3">
        <LegendItem
          icon="ellipse"
          color="accent"
          label={`Text ${formatByteCount(databaseByteCount)}`}
        />
        <LegendItem
          icon="ellipse"
          color="meetingMarker"
          label={
            imageCount > 0
              ? `${formatCount(imageCount, 'image')} ${formatByteCount(imageByteCount)}`
              : 'No images'
          }
        />
      </View>
    </>
  );
}

export function StorageSection(): ReactNode {
  const confirmAndDeleteAll = useDeleteAllData();
  const usage = useDiaryQuery(['storageUsage'], getStorageUsage);

  return (
    <Section
      title="Storage used"
      detail={usage && formatByteCount(usage.databaseByteCount + usage.imageByteCount)}
    >
      <RowGroup>
        <View className="min-h-[62px] gap-2 p-3.5">{usage && <UsageBar {...usage} />}</View>
        <Touchable onPress={confirmAndDeleteAll}>
          <FormRow
            label="Delete all data"
            labelColor="danger"
            icon="trash-outline"
            iconColor="danger"
          />
        </Touchable>
      </RowGroup>
    </Section>
  );
}
