import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { CrewTree } from '@/components/crew/CrewTree';
import { EmptyCrew } from '@/components/crew/EmptyCrew';
import { MemberFormSheet } from '@/components/crew/MemberFormSheet';
import { RosterScreen } from '@/components/navigation/RosterScreen';
import { Button } from '@/components/ui/Button';
import { QueryContent } from '@/components/ui/QueryContent';
import { SearchField } from '@/components/ui/SearchField';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useMembersQuery } from '@/hooks/sites/useMembers';
import { useIsOnline } from '@/hooks/useIsOnline';

export default function CrewRoute(): ReactNode {
  const site = useCurrentSite();
  const isOnline = useIsOnline();
  const membersQuery = useMembersQuery();
  const [searchText, setSearchText] = useState('');
  const isAdding = useLocalSearchParams().sheet === 'add';
  const hasMembers = Boolean(membersQuery.data?.members.length);
  const isSuperintendent = site.accessLevel === 'superintendent';
  const startAdding = (): void => router.setParams({ sheet: 'add' });

  const toolbar = hasMembers && (
    <View className="flex-row gap-2">
      <SearchField
        placeholder="Name, role or mobile"
        value={searchText}
        onChangeText={setSearchText}
        className="flex-1"
      />
      {isSuperintendent && (
        <Button
          label="Add"
          icon="plus"
          variant="accent"
          isCompact
          disabled={!isOnline}
          onPress={startAdding}
        />
      )}
    </View>
  );

  return (
    <>
      <RosterScreen title="Crew" toolbar={toolbar} hasColumns hasOwnScroll={hasMembers}>
        <QueryContent query={membersQuery}>
          {(memberList) =>
            hasMembers ? (
              <CrewTree memberList={memberList} searchText={searchText} />
            ) : (
              <EmptyCrew onAddMember={startAdding} />
            )
          }
        </QueryContent>
      </RosterScreen>
      {isAdding && isSuperintendent && membersQuery.data && (
        <MemberFormSheet
          memberList={membersQuery.data}
          onClose={() => router.setParams({ sheet: undefined })}
        />
      )}
    </>
  );
}
