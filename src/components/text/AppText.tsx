import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorToken } from '@/lib/colors';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/lib/typography';
import { useColors } from '@/providers/ThemeProvider';

export type AppTextProps = TextProps & { variant: TextVariant; color?: ColorToken };

export function AppText({
  variant,
  color = 'textPrimary',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
