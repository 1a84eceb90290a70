import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AbsenceRow } from '@/components/absences/AbsenceRow';
import { AbsenceRequestSheet } from '@/components/memberships/AbsenceRequestSheet';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ABSENCE_KIND_LABELS } from '@/constants/absences';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useMemberships } from '@/hooks/memberships/useMemberships';
import { discardQueuedAbsence } from '@/store/membershipWrites';
import { requestConfirmation, showErrorToast } from '@/store/useOverlayStore';
import type { QueuedAbsence } from '@/types/memberships';
import { formatDateRange } from '@/utils/formatDate';

export function QueuedAbsenceCard({ absence }: { absence: QueuedAbsence }): ReactNode {
  const { id, request, refusalMessage } = absence;
  const userId = useCurrentUser().id;
  const membership = useMemberships()?.find(({ siteId }) => siteId === absence.siteId);
  const [isEditing, setIsEditing] = useState(false);
  const label = ABSENCE_KIND_LABELS[request.kind];

  async function discardAbsence(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Discard this ${label.toLowerCase()}?`,
      message: "It won't be sent to your site.",
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await discardQueuedAbsence(userId, id);
  }

  return (
    <Card>
      <AbsenceRow
        period={request}
        title={formatDateRange(request.startDate, request.endDate)}
        subtitle={label}
        badge={
          refusalMessage
            ? { label: "Couldn't send", tone: 'danger' }
            : { label: 'Not sent yet', tone: 'warning' }
        }
      />
      <View className="flex-row items-center border-t border-border pl-3.5 pr-1">
        <AppText
          variant="caption"
          color={refusalMessage ? 'danger' : 'secondary'}
          className="flex-1 py-2"
        >
          {refusalMessage ?? 'Sends when Flyday is open and has signal.'}
        </AppText>
        {refusalMessage !== null && membership && (
          <IconButton
            icon="pencil-outline"
            label={`Edit ${label.toLowerCase()}`}
            onPress={() => setIsEditing(true)}
          />
        )}
        <IconButton
          icon="trash-can-outline"
          label={`Discard ${label.toLowerCase()}`}
          onPress={() => discardAbsence().catch(showErrorToast)}
        />
      </View>
      {isEditing && membership && (
        <AbsenceRequestSheet
          membership={membership}
          initialRequest={request}
          absenceId={id}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}
