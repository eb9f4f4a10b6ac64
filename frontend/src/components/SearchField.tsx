import type { StyleProp, ViewStyle } from 'react-native';

import { MAX_NAME_LENGTH } from '../domain/text';
import { useLayout } from '../hooks/useLayout';
import { Input } from './form/Input';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, value, onChangeText, style }: SearchFieldProps) {
  const { isCompact } = useLayout();
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={isCompact ? 'Search' : label}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      frameStyle={style}
      leading={<Icon name="search-outline" color="onSurfaceVariant" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="onSurfaceVariant"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
