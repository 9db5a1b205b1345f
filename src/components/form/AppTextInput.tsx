import type { ReactNode, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import type { ColorToken } from '@/lib/colors';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/lib/typography';
import { useColors } from '@/providers/ThemeProvider';

// maxLength is omitted because it truncates pasted text silently.
export type AppTextInputProps = Omit<TextInputProps, 'maxLength'> & {
  ref?: Ref<TextInput>;
  label: string;
  variant?: TextVariant;
  color?: ColorToken;
};

export function AppTextInput({
  label,
  variant = 'body',
  color = 'textPrimary',
  style,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const colors = useColors();
  const { fontFamily, fontSize, lineHeight } = TEXT_STYLES[variant];

  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textTertiary}
      // selectionColor tints the caret on iOS. On Android it would paint over selected text.
      selectionColor={Platform.OS === 'ios' ? colors.accent : undefined}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        { fontFamily, fontSize, color: colors[color], padding: 0 },
        // iOS misaligns a single line that has a line height, and pads the top of several lines.
        inputProps.multiline && { lineHeight, paddingTop: 0, textAlignVertical: 'top' },
        style,
      ]}
      {...inputProps}
    />
  );
}
