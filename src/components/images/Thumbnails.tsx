import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Touchable } from '@/components/buttons/Touchable';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import type { Attachment } from '@/lib/schemas/attachment';

import { AttachmentImage } from './AttachmentImage';

type ThumbnailsProps = { attachments: Attachment[] };

function ThumbnailButtons({
  attachments,
  className,
}: ThumbnailsProps & { className: string }): ReactNode {
  const { openScreen } = useDiaryNavigation();
  return attachments.map(({ id, ownerType, ownerId, fileName }, index) => (
    <Touchable
      key={id}
      aria-label={`Image ${index + 1} of ${attachments.length}`}
      className={className}
      onPress={() =>
        openScreen('ImageViewer', { owner: { ownerType, ownerId }, initialIndex: index })
      }
    >
      <View className="flex-1 overflow-hidden rounded-xl border border-separator bg-surfaceMuted">
        <AttachmentImage fileName={fileName} variant="thumbnail" />
      </View>
    </Touchable>
  ));
}

export function ThumbnailGrid({ attachments }: ThumbnailsProps): ReactNode {
  return (
    <View className="flex-row flex-wrap p-1.5">
      <ThumbnailButtons attachments={attachments} className="aspect-square w-[33.3%] p-1" />
    </View>
  );
}

/** One scrolling row, which gives its room to the text while the keyboard is open. */
export function ThumbnailStrip({ attachments }: ThumbnailsProps): ReactNode {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (attachments.length === 0 || isKeyboardVisible) return null;
  return (
    <View className="-mx-4 pb-2.5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        <ThumbnailButtons attachments={attachments} className="size-[76px]" />
      </ScrollView>
    </View>
  );
}
