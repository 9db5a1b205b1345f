import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/lib/layout';
import type { Attachment } from '@/lib/schemas/attachment';
import {
  IDENTITY_TRANSFORM,
  type Point,
  type Transform,
  ViewerGesture,
} from '@/utils/ViewerGesture';

import { AttachmentImage } from './AttachmentImage';

const PAGE_GAP_PT = 16;

type ZoomPagerProps = {
  attachments: Attachment[];
  index: number;
  onIndexChange: (index: number) => void;
};

/** The images lie side by side in one strip, which a single transform both pages and zooms. */
export function ZoomPager({ attachments, index, onIndexChange }: ZoomPagerProps): ReactNode {
  const viewport = useWindowDimensions();
  const pageWidth = viewport.width + PAGE_GAP_PT;
  const [gesture] = useState(() => new ViewerGesture());
  const stripTransform = useSharedValue({ ...IDENTITY_TRANSFORM, x: -index * pageWidth });
  const stripStyle = useAnimatedStyle(() => {
    const { x, y, scale } = stripTransform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function convertToStrip({ x, y, scale }: Transform): Transform {
    return { x: x - index * pageWidth * scale, y, scale };
  }

  function animateTo(transform: Transform): void {
    stripTransform.set(withTiming(convertToStrip(transform), { duration: MOTION_DURATION_MS }));
  }

  const handlePageChange = useEffectEvent(() => {
    gesture.resetZoom();
    animateTo(IDENTITY_TRANSFORM);
  });
  useEffect(() => handlePageChange(), [index, attachments.length]);

  function listTouches({ nativeEvent }: GestureResponderEvent): Point[] {
    return nativeEvent.touches.map(({ pageX, pageY }) => ({
      x: pageX - viewport.width / 2,
      y: pageY - viewport.height / 2,
    }));
  }

  function handleRelease(): void {
    const { transform, pageOffset } = gesture.endTouch(
      Date.now(),
      attachments[index] ?? viewport,
      viewport,
    );
    if (pageOffset !== 0 && attachments[index + pageOffset]) onIndexChange(index + pageOffset);
    else animateTo(transform);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Image ${index + 1} of ${attachments.length}`}
      pointerEvents="box-only"
      className="absolute inset-0 overflow-hidden"
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => gesture.beginTouch(listTouches(event))}
      onResponderMove={(event) =>
        stripTransform.set(convertToStrip(gesture.moveTouch(listTouches(event))))
      }
      onResponderRelease={handleRelease}
      onResponderTerminate={handleRelease}
    >
      <Animated.View style={[StyleSheet.absoluteFill, stripStyle]}>
        {attachments.map(
          ({ id, fileName }, pageIndex) =>
            Math.abs(pageIndex - index) <= 1 && (
              <View key={id} className="absolute size-full" style={{ left: pageIndex * pageWidth }}>
                <AttachmentImage fileName={fileName} variant="full" />
              </View>
            ),
        )}
      </Animated.View>
    </View>
  );
}
