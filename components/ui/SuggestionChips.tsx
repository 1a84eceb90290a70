import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';

interface SuggestionChipsProps {
  suggestions: string[];
  onSelect: (suggestion: string) => void;
}

/** Values for the text field above it, in a Sheet. */
export function SuggestionChips({ suggestions, onSelect }: SuggestionChipsProps): ReactNode {
  const isWide = useIsWideLayout();
  if (suggestions.length === 0) return null;
  const chips = suggestions.map((suggestion) => (
    <Chip key={suggestion} label={suggestion} onPress={() => onSelect(suggestion)} />
  ));
  // A mouse wheel does not scroll horizontally.
  if (isWide) return <View className="flex-row flex-wrap gap-2">{chips}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      {chips}
    </ScrollView>
  );
}
