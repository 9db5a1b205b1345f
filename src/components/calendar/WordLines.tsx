import type { ReactNode } from 'react';

import type { ColorToken } from '@/lib/colors';
import { wrapWords } from '@/utils/text';

import { GridText } from './GridText';

const CHARACTERS_PER_LINE = 8;

type WordLinesProps = { text: string; maxLineCount: number; color?: ColorToken };

/** A title in a day column. A long word ends in an ellipsis; native wrapping would split it. */
export function WordLines({ text, maxLineCount, color }: WordLinesProps): ReactNode {
  const lines = wrapWords(text, CHARACTERS_PER_LINE, maxLineCount);
  // Chinese and Japanese have no spaces, and may break anywhere.
  const lineCount = lines.length === 1 && /[\u2E80-\uD7FF]/.test(text) ? maxLineCount : 1;
  return lines.map((line, index) => (
    <GridText key={index} variant="calendarCellSmall" color={color} numberOfLines={lineCount}>
      {line}
    </GridText>
  ));
}
