import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { AppText, type AppTextProps } from '@/components/text/AppText';
import { FONTS } from '@/lib/typography';
import { useColors } from '@/providers/ThemeProvider';
import { splitByMatches } from '@/utils/snippets';

export function HighlightedText({
  text,
  terms,
  ...textProps
}: AppTextProps & { text: string; terms: string[] }): ReactNode {
  const colors = useColors();
  const matchStyle = {
    color: colors.accent,
    backgroundColor: colors.accentTint,
    fontFamily: FONTS.textMedium,
  };
  return (
    <AppText {...textProps}>
      {splitByMatches(text, terms).map((part, index) =>
        part.isMatch ? (
          <Text key={index} style={matchStyle}>
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </AppText>
  );
}
