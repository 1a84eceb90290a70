import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { matchesMemberSearch } from '@/domain/memberSearch';
import { useListScrollReset } from '@/hooks/ui/useListScrollReset';
import type { Member } from '@/types/sites';

type Person = Pick<Member, 'id' | 'name' | 'role' | 'crewName'>;

interface MemberPickerSheetProps<Item> {
  title: string;
  members: Item[];
  /** Replaces the list, such as while members are loading. */
  fallback?: ReactNode;
  emptyMessage?: string;
  /** The caller closes the sheet. */
  onSelect: (member: Item) => void;
  onClose: () => void;
}

export function MemberPickerSheet<Item extends Person>({
  title,
  members,
  fallback,
  emptyMessage = 'Try another name, role or crew.',
  onSelect,
  onClose,
}: MemberPickerSheetProps<Item>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const listRef = useListScrollReset<Item>(searchText);
  return (
    <Sheet title={title} onClose={onClose} hasOwnScroll>
      <SearchField
        placeholder="Name, role or crew"
        value={searchText}
        onChangeText={setSearchText}
        className="mx-4 mb-2"
      />
      {fallback ? (
        <View className="px-4">{fallback}</View>
      ) : (
        <FlashList
          ref={listRef}
          data={members.filter((member) => matchesMemberSearch(member, searchText))}
          keyExtractor={(member) => member.id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            <EmptyState icon="account-search-outline" title="Nobody found" message={emptyMessage} />
          }
          renderItem={({ item: member }) => (
            <ListRow
              leading={<Avatar name={member.name} />}
              title={member.name}
              subtitle={[member.role, member.crewName].filter(Boolean).join(' · ')}
              onPress={() => onSelect(member)}
            />
          )}
        />
      )}
    </Sheet>
  );
}
