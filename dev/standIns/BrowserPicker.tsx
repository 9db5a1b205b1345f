import type { ReactNode } from 'react';

import { MAX_DATE, MIN_DATE } from '@/lib/limits';
import { FONTS } from '@/lib/typography';
import type { InlinePickerProps } from '@/services/dateTimePicker';

export function BrowserPicker({
  mode,
  value,
  accentColor,
  onChange,
}: InlinePickerProps): ReactNode {
  return (
    <input
      aria-label="Picker value"
      type={mode}
      required
      defaultValue={value}
      {...(mode === 'date' && { min: MIN_DATE, max: MAX_DATE })}
      style={{
        font: `28px ${FONTS.roundedHeavy}`,
        color: accentColor,
        background: 'none',
        colorScheme: 'light dark',
        margin: '16px 0 24px',
      }}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
    />
  );
}
