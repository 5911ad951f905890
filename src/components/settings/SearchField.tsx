import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { InputFrame } from '../ui/InputFrame';
import { TextInput } from '../ui/TextInput';

interface SearchFieldProps {
  /** The accessible name. */
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, placeholder, value, onChangeText }: SearchFieldProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <InputFrame isFocused={isFocused} style={styles.frame}>
      <Icon icon={Search} size={20} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      )}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.sm, paddingLeft: spacing.md },
});
