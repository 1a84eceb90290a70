import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { LinkBox } from '@/components/ui/LinkBox';
import { openExternalUrl } from '@/components/ui/openExternalUrl';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { Invitation, Member } from '@/types/sites';
import { formatDateTime } from '@/utils/formatDate';

interface InvitationLinkProps {
  member: Member;
  invitation: Invitation;
}

export function InvitationLink({ member, invitation }: InvitationLinkProps): ReactNode {
  const message = `Join ${useCurrentSite().name} on Flyday to see your roster:`;
  const whatsAppText = encodeURIComponent(`${message} ${invitation.url}`);
  return (
    <View className="gap-2 p-3.5">
      <AppText variant="caption" color="secondary">
        Only for {member.name}. It works once, until {formatDateTime(invitation.expiresAt)}.
      </AppText>
      <LinkBox url={invitation.url} message={message} />
      <Button
        label="Send on WhatsApp"
        icon="whatsapp"
        variant="secondary"
        isCompact
        onPress={() =>
          openExternalUrl(`https://wa.me/${member.phone.slice(1)}?text=${whatsAppText}`)
        }
      />
    </View>
  );
}
