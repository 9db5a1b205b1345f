import type { ReactNode } from 'react';
import { useState } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { AppTextInput, type AppTextInputProps } from '@/components/form/AppTextInput';
import { FieldError } from '@/components/form/FieldError';
import { Icon } from '@/components/text/Icon';

export function PasswordField({
  error,
  ...inputProps
}: AppTextInputProps & { error?: string }): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <View>
      <View className="flex-row items-center">
        <AppTextInput
          placeholder={inputProps.label}
          secureTextEntry={!isVisible}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          spellCheck={false}
          submitBehavior="submit"
          style={{ flex: 1, minWidth: 0, minHeight: 50, paddingLeft: 14 }}
          {...inputProps}
        />
        <Touchable
          aria-label={`${isVisible ? 'Hide' : 'Show'} ${inputProps.label.toLowerCase()}`}
          className="size-[50px] items-center justify-center"
          onPress={() => setIsVisible(!isVisible)}
        >
          <Icon name={isVisible ? 'eye-off-outline' : 'eye-outline'} color="textSecondary" />
        </Touchable>
      </View>
      <FieldError message={error} />
    </View>
  );
}
