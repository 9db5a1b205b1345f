import type { ReactNode } from 'react';

import { AppText } from '@/components/text/AppText';
import { MAX_FONT_SCALE, MAX_HEADER_FONT_SCALE } from '@/lib/typography';

import { Touchable } from './Touchable';

const APPEARANCES = {
  primary: { className: 'bg-accent', color: 'onAccent' },
  danger: { className: 'bg-danger', color: 'onAccent' },
  secondary: { className: 'bg-surfaceMuted', color: 'textPrimary' },
  disabled: { className: 'bg-surfaceMuted', color: 'textSecondary' },
} as const;

type ButtonProps = {
  label: string;
  variant?: 'primary' | 'danger' | 'secondary';
  size?: 'large' | 'header';
  disabled?: boolean;
  onPress: () => unknown;
};

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  disabled = false,
  onPress,
}: ButtonProps): ReactNode {
  const { className, color } = APPEARANCES[disabled ? 'disabled' : variant];
  const isLarge = size === 'large';
  return (
    <Touchable
      className={`items-center justify-center rounded-full px-5 py-2 ${isLarge ? 'min-h-[52px]' : 'min-h-11'} ${className}`}
      disabled={disabled}
      onPress={onPress}
    >
      <AppText
        variant={isLarge ? 'cardTitle' : 'label'}
        color={color}
        className="text-center"
        maxFontSizeMultiplier={isLarge ? MAX_FONT_SCALE : MAX_HEADER_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
