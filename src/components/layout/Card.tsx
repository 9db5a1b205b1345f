import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...viewProps }: ViewProps): ReactNode {
  return (
    <View
      className={`overflow-hidden rounded-2xl border border-separator bg-surface ${className}`}
      {...viewProps}
    />
  );
}
