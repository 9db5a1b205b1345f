import type { ReactNode } from 'react';
import { Image } from 'react-native';

import iconAsset from '../../../assets/rounded-icon.png';

export function AppIcon(): ReactNode {
  return (
    <Image
      accessible
      aria-label="Dayfolio"
      role="img"
      source={iconAsset}
      fadeDuration={0}
      style={{ width: 96, height: 96 }}
    />
  );
}
