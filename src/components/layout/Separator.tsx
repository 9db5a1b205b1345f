import type { ReactNode } from 'react';
import { View } from 'react-native';

export function Separator(): ReactNode {
  return <View className="border-t border-separator" />;
}
