import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/text/Icon';

import { AppTextInput } from './AppTextInput';

type SearchFieldProps = {
  label: string;
  query: string;
  autoFocus?: boolean;
  onChange: (query: string) => void;
};

export function SearchField({ label, query, autoFocus, onChange }: SearchFieldProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2 rounded-full border border-separator bg-surface pl-3.5">
      <Icon name="search-outline" size={18} color="textSecondary" />
      <AppTextInput
        role="searchbox"
        label={label}
        placeholder={label}
        value={query}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={{ flex: 1, minWidth: 0, minHeight: 44 }}
        onChangeText={onChange}
      />
      {query !== '' && (
        <Touchable
          aria-label="Clear search"
          className="size-11 items-center justify-center"
          onPress={() => onChange('')}
        >
          <Icon name="close-circle" size={18} color="textTertiary" />
        </Touchable>
      )}
    </View>
  );
}
