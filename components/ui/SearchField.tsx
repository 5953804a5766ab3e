import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  /** The placeholder, which a screen reader also announces. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-11 rounded-control border border-input-outline bg-card px-10 py-2 focus:border-brand"
      />
      <View className="pointer-events-none absolute left-3">
        <Icon name="magnify" colour="foreground-secondary" />
      </View>
      {value !== '' && (
        <View className="absolute right-0">
          <IconButton
            icon="close-circle"
            label="Clear search"
            colour="foreground-secondary"
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}
