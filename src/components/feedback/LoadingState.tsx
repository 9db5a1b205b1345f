import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useColors } from '@/providers/ThemeProvider';

const SPINNER_DELAY_MS = 400;

/** Blank at first, so that a fast load shows no spinner. */
export function LoadingState(): ReactNode {
  const colors = useColors();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View className="py-16">
      {isSlow && <ActivityIndicator accessibilityLabel="Loading" color={colors.textSecondary} />}
    </View>
  );
}
