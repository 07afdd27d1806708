import type { ReactElement } from 'react';

import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
}

export function SearchField({ placeholder, value, onChangeText, onFocus }: SearchFieldProps): ReactElement {
  return (
    <InputBox
      role="searchbox"
      aria-label={placeholder}
      autoCapitalize="none"
      returnKeyType="search"
      icon="magnify"
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      onFocus={onFocus}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            accessibilityLabel="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
