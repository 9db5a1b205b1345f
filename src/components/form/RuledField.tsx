import type { ReactNode } from 'react';

import type { Draft } from '@/autosave/Draft';
import { useDraftInput } from '@/hooks/autosave/useDraftInput';

import { RuledInput, type RuledInputProps } from './RuledInput';

type RuledFieldProps = Omit<RuledInputProps, 'value'> & { draft: Draft<string> };

/** An autosaved writing area. */
export function RuledField({ draft, ...inputProps }: RuledFieldProps): ReactNode {
  return <RuledInput {...useDraftInput(draft)} {...inputProps} />;
}
