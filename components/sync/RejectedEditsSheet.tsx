import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { showErrorToast } from '@/store/useOverlayStore';
import { getPlannerReplica, usePlannerStore } from '@/store/usePlannerStore';
import type { RejectedMutation } from '@/types/planner';
import { describeRecord } from '@/utils/describeRecord';

function RejectedEditRow({ mutation }: { mutation: RejectedMutation }): ReactNode {
  const note = mutation.data && 'note' in mutation.data ? mutation.data.note : null;
  return (
    <View>
      <ListRow
        icon="alert-circle-outline"
        title={describeRecord(mutation)}
        subtitle={mutation.message}
      />
      {note ? (
        <AppText selectable variant="caption" className="mx-3.5 mb-3 bg-muted p-3">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

export function RejectedEditsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const mutations = usePlannerStore((state) => state.rejectedMutations);

  function dismissEdits(): void {
    getPlannerReplica().dismissRejectedMutations().then(onClose, showErrorToast);
  }

  return (
    <Sheet
      overline="Sync"
      title="Edits not saved"
      onClose={onClose}
      footer={<Button label="Dismiss" onPress={dismissEdits} />}
    >
      <AppText color="secondary">
        These edits were undone. Enter them again if you still need them.
      </AppText>
      <ListCard>
        {mutations.map((mutation, index) => (
          <RejectedEditRow key={index} mutation={mutation} />
        ))}
      </ListCard>
    </Sheet>
  );
}
