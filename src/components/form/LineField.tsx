import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Draft } from '@/autosave/Draft';
import { useDraftInput } from '@/hooks/autosave/useDraftInput';
import { getLengthError } from '@/lib/messages';
import { isBlank, splitLines } from '@/utils/text';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';

type LineFieldProps = AppTextInputProps & {
  draft: Draft<string>;
  lengthLimit: number;
  /** Shown while the field is blank. */
  requiredMessage?: string;
  /** Replaces the line breaks in pasted text. */
  lineSeparator?: string;
};

/** An autosaved field for one line of text, which wraps when it is long. */
export function LineField({
  draft,
  lengthLimit,
  requiredMessage,
  lineSeparator = ' ',
  ...inputProps
}: LineFieldProps): ReactNode {
  const { value, onChangeText, ...focusProps } = useDraftInput(draft);
  const error = isBlank(value) ? requiredMessage : getLengthError(value, lengthLimit);

  return (
    <View>
      <AppTextInput
        multiline
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        value={value}
        onChangeText={(text) => onChangeText(splitLines(text).join(lineSeparator))}
        {...focusProps}
        {...inputProps}
      />
      <FieldError message={error} className="pb-1" />
    </View>
  );
}
