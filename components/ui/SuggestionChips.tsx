import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/ui/Chip';

interface SuggestionChipsProps {
  suggestions: string[];
  onSelect: (suggestion: string) => void;
}

/** One scrolling line of values for the text field above it, in a Sheet. */
export function SuggestionChips({ suggestions, onSelect }: SuggestionChipsProps): ReactNode {
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      {suggestions.map((suggestion) => (
        <Chip key={suggestion} label={suggestion} onPress={() => onSelect(suggestion)} />
      ))}
    </ScrollView>
  );
}
