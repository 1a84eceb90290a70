import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { MemberAccountCard } from '@/components/crew/MemberAccountCard';
import { MemberFormSheet } from '@/components/crew/MemberFormSheet';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { openExternalUrl } from '@/components/ui/openExternalUrl';
import { Sheet } from '@/components/ui/Sheet';
import { ACCESS_LEVELS } from '@/constants/sites';
import { canManageAccessLevel } from '@/domain/siteAccess';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useArchiveMemberMutation } from '@/hooks/sites/useMembers';
import { useIsOnline } from '@/hooks/useIsOnline';
import { requestConfirmation, showErrorToast, showToast } from '@/store/useOverlayStore';
import type { Member, MemberList } from '@/types/sites';
import { formatPhone } from '@/utils/formatPhone';

interface MemberSheetProps {
  member: Member;
  memberList: MemberList;
  onClose: () => void;
}

export function MemberSheet({ member, memberList, onClose }: MemberSheetProps): ReactNode {
  const site = useCurrentSite();
  const isOnline = useIsOnline();
  const [isEditing, setIsEditing] = useState(false);
  const archiveMutation = useArchiveMemberMutation(member.id);
  const parent = memberList.members.find(({ id }) => id === member.parentId);
  const canManageMember = canManageAccessLevel(site, member.accessLevel);

  async function archiveMember(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${member.name}?`,
      message:
        'They come off the roster and lose access to this site. Published versions keep their shifts. To bring them back, add the same name and mobile.',
      confirmLabel: 'Remove from site',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await archiveMutation.mutateAsync();
    showToast({ message: `${member.name} removed` });
  }

  const footer = site.accessLevel === 'superintendent' && (
    <View className="flex-row gap-2">
      {canManageMember && (
        <Button
          label="Remove"
          variant="danger"
          disabled={!isOnline}
          isLoading={archiveMutation.isPending}
          onPress={() => archiveMember().catch(showErrorToast)}
        />
      )}
      <Button
        label="Edit details"
        icon="pencil-outline"
        className="flex-1"
        disabled={!isOnline}
        onPress={() => setIsEditing(true)}
      />
    </View>
  );

  return (
    <Sheet
      overline={`${member.role} · ${member.crewName}`}
      title={member.name}
      onClose={onClose}
      footer={footer}
    >
      {canManageMember && <MemberAccountCard member={member} />}
      <ListCard>
        <ListRow
          icon="phone-outline"
          title={formatPhone(member.phone, site.country)}
          subtitle="Call mobile"
          onPress={() => openExternalUrl(`tel:${member.phone}`)}
        />
        {parent && <ListRow icon="file-tree-outline" title="Reports to" subtitle={parent.name} />}
        <ListRow
          icon="card-account-details-outline"
          title="Required tickets"
          subtitle={member.requiredTickets.join(', ') || 'None'}
        />
        <ListRow
          icon="key-outline"
          title={
            member.isOwner ? 'Site owner' : `${ACCESS_LEVELS[member.accessLevel].label} access`
          }
          subtitle={
            ACCESS_LEVELS[member.isOwner ? 'superintendent' : member.accessLevel].description
          }
        />
      </ListCard>
      {isEditing && (
        <MemberFormSheet
          member={member}
          memberList={memberList}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Sheet>
  );
}
