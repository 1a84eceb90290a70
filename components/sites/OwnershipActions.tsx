import { type ReactNode, useState } from 'react';

import { MemberPickerSheet } from '@/components/crew/MemberPickerSheet';
import { DeleteSiteSheet } from '@/components/sites/DeleteSiteSheet';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { FREE_MEMBER_LIMIT } from '@/constants/sites';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useMembersQuery } from '@/hooks/sites/useMembers';
import { useTransferSiteMutation } from '@/hooks/sites/useSiteAdministration';
import { useIsOnline } from '@/hooks/useIsOnline';
import { requestConfirmation, showErrorToast, showToast } from '@/store/useOverlayStore';
import type { Member, Site } from '@/types/sites';

function describeTransfer(site: Site, ownMember: Member | undefined): string {
  const accessText = ownMember
    ? `You keep ${ownMember.accessLevel} access.`
    : 'You lose your access to this site.';
  if (site.plan === 'free') return accessText;
  return `${accessText} Your site plan stays with you: they need their own to add crew past ${FREE_MEMBER_LIMIT}.`;
}

export function OwnershipActions(): ReactNode {
  const site = useCurrentSite();
  const isOnline = useIsOnline();
  const members = useMembersQuery().data?.members;
  const transferMutation = useTransferSiteMutation();
  const [openSheet, setOpenSheet] = useState<'transfer' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function transferSite(newOwner: Member): Promise<void> {
    const ownMember = members?.find(({ isOwner }) => isOwner);
    const isConfirmed = await requestConfirmation({
      title: `Make ${newOwner.name} the owner?`,
      message: describeTransfer(site, ownMember),
      confirmLabel: 'Transfer',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await transferMutation.mutateAsync(newOwner.id);
    closeSheet();
    showToast({ message: `${newOwner.name} now owns ${site.name}` });
  }

  return (
    <>
      <SectionHeader title="Owner" />
      <ListCard>
        <ListRow
          icon="account-arrow-right-outline"
          title="Transfer site"
          subtitle="Hand it to someone who has joined"
          disabled={!isOnline || !members}
          onPress={() => setOpenSheet('transfer')}
        />
        <ListRow
          icon="delete-outline"
          color="danger"
          title="Delete site"
          subtitle="Its crew, rosters and history"
          disabled={!isOnline}
          onPress={() => setOpenSheet('delete')}
        />
      </ListCard>
      {openSheet === 'transfer' && members && (
        <MemberPickerSheet
          title="New owner"
          members={members.filter(({ isLinked, isOwner }) => isLinked && !isOwner)}
          emptyMessage="The new owner must have joined. Invite them from the Crew tab first."
          onSelect={(member) => transferSite(member).catch(showErrorToast)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && <DeleteSiteSheet onClose={closeSheet} />}
    </>
  );
}
