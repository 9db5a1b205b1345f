import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { resolveAttachmentUri } from '@/attachments/attachmentFiles';
import { StatusMessage } from '@/components/feedback/StatusMessage';
import { AppText } from '@/components/text/AppText';
import { Icon } from '@/components/text/Icon';
import { MAX_HEADER_FONT_SCALE } from '@/lib/typography';
import { useDiary } from '@/providers/DiaryProvider';
import { useServices } from '@/providers/ServicesProvider';
import type { PhotoProps } from '@/services/images';

type AttachmentImageProps = { fileName: string; variant: PhotoProps['variant'] };

/** Fills its parent with the photo, or with a placeholder if the name or the file is unusable. */
export function AttachmentImage({ fileName, variant }: AttachmentImageProps): ReactNode {
  const { images } = useServices();
  const diary = useDiary();
  const [hasFailed, setHasFailed] = useState(false);
  const uri = useMemo(() => resolveAttachmentUri(diary, fileName), [diary, fileName]);

  if (uri !== null && !hasFailed)
    return <images.Photo uri={uri} variant={variant} onError={() => setHasFailed(true)} />;
  return (
    <View className="flex-1 items-center justify-center">
      {variant === 'full' ? (
        <StatusMessage
          icon="image-outline"
          tone="neutral"
          title="Image missing"
          message="Its file is no longer on this phone."
        />
      ) : (
        <>
          <Icon name="image-outline" size={22} color="textSecondary" />
          <AppText
            variant="chip"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            Missing
          </AppText>
        </>
      )}
    </View>
  );
}
