import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';

import type { ColorToken } from '@/lib/colors';
import type { IconName } from '@/lib/icons';
import { useColors } from '@/providers/ThemeProvider';

type IconProps = { name: IconName; size?: number; color?: ColorToken };

/** Decorative: the surrounding control or text supplies the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'textPrimary',
}: IconProps): ReactNode {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
});
