import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from '@/components/text/AppText';
import { MAX_GRID_FONT_SCALE } from '@/lib/typography';

/** Text in a calendar column, which cannot grow with the system font size. */
export function GridText(textProps: AppTextProps): ReactNode {
  return <AppText maxFontSizeMultiplier={MAX_GRID_FONT_SCALE} numberOfLines={1} {...textProps} />;
}
