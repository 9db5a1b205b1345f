import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { Icon } from '@/components/text/Icon';
import { type Tone, TONES } from '@/lib/colors';
import type { IconName } from '@/lib/icons';
import { useColors } from '@/providers/ThemeProvider';

export type StatusMessageProps = { icon: IconName; title: string; message: string; tone?: Tone };

/** An empty, error or success state: an icon, one heading and one sentence. */
export function StatusMessage({
  icon,
  title,
  message,
  tone = 'schedule',
}: StatusMessageProps): ReactNode {
  const colors = useColors();
  return (
    <View className="items-center px-6 py-6">
      <View
        className="mb-3 size-[60px] items-center justify-center rounded-full"
        style={{ backgroundColor: colors[TONES[tone].background] }}
      >
        <Icon name={icon} size={28} color={TONES[tone].text} />
      </View>
      <AppText role="heading" variant="heading" className="text-center">
        {title}
      </AppText>
      <AppText variant="paragraph" color="textSecondary" className="mt-1 text-center">
        {message}
      </AppText>
    </View>
  );
}
