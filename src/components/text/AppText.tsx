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
  const { lineHeight, ...fontStyle } = TEXT_STYLES[variant];
  // With a fixed line height, iOS can shrink text that fits to its minimum size.
  const lineStyle = textProps.adjustsFontSizeToFit ? null : { lineHeight };

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[fontStyle, lineStyle, { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
