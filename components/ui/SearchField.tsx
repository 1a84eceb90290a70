import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppTextInput } from '@/components/ui/AppTextInput';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  className?: string;
}

export function SearchField({ className, ...inputProps }: SearchFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={clsx(
        'min-h-[46px] flex-row items-center border bg-surface pl-3',
        isFocused ? 'border-primary' : 'border-border',
        className,
      )}
    >
      <Icon name="magnify" size={20} color="secondary" />
      <AppTextInput
        {...inputProps}
        aria-label="Search"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="px-2"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {inputProps.value !== '' && (
        <IconButton icon="close" label="Clear text" onPress={() => inputProps.onChangeText('')} />
      )}
    </View>
  );
}
