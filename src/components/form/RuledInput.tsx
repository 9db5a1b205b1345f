import { type ReactNode, useState } from 'react';
import { PixelRatio, StyleSheet, useWindowDimensions, View } from 'react-native';

import { RULED_LINE_HEIGHT_PT } from '@/lib/layout';
import { getLengthError } from '@/lib/messages';
import { useColors } from '@/providers/ThemeProvider';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';

/** Past this the input scrolls its own text, which keeps the cost of a keystroke bounded. */
const MAX_LINE_COUNT = 14;

// Android rounds a line height up to whole pixels. Rounding first keeps the rules in step.
const LINE_HEIGHT_PT = Math.ceil(RULED_LINE_HEIGHT_PT * PixelRatio.get()) / PixelRatio.get();

export type RuledInputProps = AppTextInputProps & {
  value: string;
  lengthLimit: number;
  /** The minimum number of lines, or `fill` to take the height of the parent. */
  lineCount: number | 'fill';
};

/** A writing area with ruled lines and a margin line. */
export function RuledInput({ lengthLimit, lineCount, ...inputProps }: RuledInputProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);

  const isFilling = lineCount === 'fill';
  const maxHeight = isFilling ? height : MAX_LINE_COUNT * LINE_HEIGHT_PT;
  // iOS reports no new content size once the input has stopped growing, but it reports scrolling.
  const hasStoppedGrowing = isFilling || contentHeight >= maxHeight - 1;
  const isOverflowing = contentHeight > maxHeight + 1 || (hasStoppedGrowing && isScrolled);
  const hasRules = fontScale === 1 && !isOverflowing;
  const ruleOffset = LINE_HEIGHT_PT - 1;
  const clearColor = `${colors.separator}00`;

  return (
    <>
      <View
        className={isFilling ? 'flex-1' : ''}
        onLayout={isFilling ? (event) => setHeight(event.nativeEvent.layout.height) : undefined}
      >
        {hasRules && (
          <View
            testID="ruled-lines"
            style={[
              StyleSheet.absoluteFill,
              {
                // The border below takes the place of the last rule.
                bottom: 1,
                experimental_backgroundImage: `linear-gradient(${clearColor} ${ruleOffset}px, ${colors.separator} ${ruleOffset}px)`,
                experimental_backgroundSize: `100% ${LINE_HEIGHT_PT}px`,
                experimental_backgroundRepeat: 'repeat-y',
              },
            ]}
          />
        )}
        <View className="absolute inset-y-0 left-[23px] w-px bg-marginLine" />
        <AppTextInput
          multiline
          style={[
            { lineHeight: RULED_LINE_HEIGHT_PT, paddingLeft: 34, paddingRight: 12 },
            isFilling ? { flex: 1 } : { minHeight: lineCount * LINE_HEIGHT_PT, maxHeight },
          ]}
          onContentSizeChange={(event) => setContentHeight(event.nativeEvent.contentSize.height)}
          onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset?.y > 0)}
          {...inputProps}
        />
      </View>
      <FieldError
        message={getLengthError(inputProps.value, lengthLimit)}
        className="bg-dangerTint px-3.5 py-2"
      />
    </>
  );
}
