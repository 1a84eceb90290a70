import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ListCard } from '@/components/ui/ListCard';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { listDistinctNames } from '@/domain/crewTree';
import { useSaveRoleTicketsMutation } from '@/hooks/sites/useCrewTickets';
import { confirmDiscard, showErrorToast, showToast } from '@/store/useOverlayStore';
import type { CrewTicketMatrix } from '@/types/sites';
import { formatPeopleCount } from '@/utils/formatCount';
import { toggleItem } from '@/utils/toggleItem';

interface RoleTicketsSheetProps {
  matrix: CrewTicketMatrix;
  onClose: () => void;
}

/** A ticket that the user does not toggle keeps each member's own setting. */
export function RoleTicketsSheet({ matrix, onClose }: RoleTicketsSheetProps): ReactNode {
  const roles = listDistinctNames(matrix.rows.map((row) => row.role));
  const [role, setRole] = useState(roles[0]);
  const [toggledIds, setToggledIds] = useState<string[]>([]);
  const saveMutation = useSaveRoleTicketsMutation();

  const roleRows = matrix.rows.filter((row) => row.role === role);
  const choices = matrix.ticketTypes.map(({ id, name }) => {
    const requiredCount = roleRows.filter((row) => row.requiredTickets.includes(name)).length;
    const wasChecked = requiredCount === roleRows.length;
    return {
      id,
      name,
      requiredCount,
      isChecked: toggledIds.includes(id) ? !wasChecked : wasChecked,
    };
  });

  async function selectRole(selectedRole: string): Promise<void> {
    if (toggledIds.length > 0 && !(await confirmDiscard())) return;
    setRole(selectedRole);
    setToggledIds([]);
  }

  async function saveRoleTickets(): Promise<void> {
    const checkedIds = choices.filter(({ isChecked }) => isChecked).map(({ id }) => id);
    await saveMutation.mutateAsync({
      role,
      addedTicketTypeIds: toggledIds.filter((id) => checkedIds.includes(id)),
      removedTicketTypeIds: toggledIds.filter((id) => !checkedIds.includes(id)),
    });
    setToggledIds([]);
    showToast({ message: `Saved for every ${role}` });
  }

  return (
    <Sheet
      title="Required by role"
      onClose={onClose}
      hasUnsavedChanges={toggledIds.length > 0}
      footer={
        <Button
          label={`Apply to ${formatPeopleCount(roleRows.length)}`}
          disabled={toggledIds.length === 0}
          isLoading={saveMutation.isPending}
          onPress={() => saveRoleTickets().catch(showErrorToast)}
        />
      }
    >
      <SelectField
        label="Role"
        options={roles.map((value) => ({ value, label: value }))}
        value={role}
        onChange={selectRole}
      />
      <ListCard>
        {choices.map(({ id, name, requiredCount, isChecked }) => (
          <ChoiceRow
            key={id}
            role="checkbox"
            title={name}
            subtitle={`Now required for ${requiredCount} of ${roleRows.length}`}
            isChecked={isChecked}
            onPress={() => setToggledIds(toggleItem(toggledIds, id))}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
