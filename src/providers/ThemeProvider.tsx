import { vars } from 'nativewind';
import { createContext, type PropsWithChildren, type ReactNode, use, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from '@/lib/colors';

const ColorsContext = createContext<Colors>(LIGHT_COLORS);

/** For props that take a color value. Views use class names such as `bg-surface`. */
export function useColors(): Colors {
  return use(ColorsContext);
}

type ThemeProviderProps = PropsWithChildren<{
  /** Overrides the system appearance. */
  appearance?: 'light' | 'dark';
}>;

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemAppearance = useColorScheme();
  const colors = (appearance ?? systemAppearance) === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  const variables = useMemo(() => vars(colors), [colors]);

  return (
    <ColorsContext value={colors}>
      <View className="flex-1" style={variables}>
        <View className="flex-1 bg-background">{children}</View>
      </View>
    </ColorsContext>
  );
}
