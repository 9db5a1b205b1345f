import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, TONES } from '@/lib/colors';
import type { IconName } from '@/lib/icons';
import { useColors } from '@/providers/ThemeProvider';

import { AppText } from './AppText';
import { Icon } from './Icon';

export type ChipProps = { label: string; tone?: Tone; icon?: IconName };

export function Chip({ label, tone = 'neutral', icon }: ChipProps): ReactNode {
  const colors = useColors();
  const { text, background } = TONES[tone];
  return (
    <View
      className="min-h-6 flex-row items-center gap-1 rounded-full px-2.5"
      style={{ backgroundColor: colors[background] }}
    >
      {icon && <Icon name={icon} size={13} color={text} />}
      <AppText variant="chip" color={text}>
        {label}
      </AppText>
    </View>
  );
}
