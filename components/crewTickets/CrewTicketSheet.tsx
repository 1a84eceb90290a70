import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { SharedTicketList } from '@/components/crewTickets/SharedTicketList';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormDateField } from '@/components/ui/FormDateField';
import { ListCard } from '@/components/ui/ListCard';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { CREW_TICKET_STYLES } from '@/constants/crewTickets';
import { getCrewTicketCell } from '@/domain/crewTickets';
import { useSaveCrewTicketMutation } from '@/hooks/sites/useCrewTickets';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { CrewTicketRequest, CrewTicketRow, TicketType } from '@/types/sites';
import { describeCrewTicket } from '@/utils/describeCrewTicket';

function getDefaultValues(row: CrewTicketRow, ticketName: string): Required<CrewTicketRequest> {
  const recordedDates = row.recordedExpiryDates ?? row.expiryDates;
  const isHeld = Object.hasOwn(recordedDates, ticketName);
  return {
    isRequired: row.requiredTickets.includes(ticketName),
    isHeld,
    expiryDate: isHeld ? recordedDates[ticketName] : null,
  };
}

interface CrewTicketSheetProps {
  row: CrewTicketRow;
  ticketType: TicketType;
  onClose: () => void;
}

export function CrewTicketSheet({ row, ticketType, onClose }: CrewTicketSheetProps): ReactNode {
  const { today, accessLevel } = useCurrentSite();
  const isOnline = useIsOnline();
  const saveMutation = useSaveCrewTicketMutation(row.memberId, ticketType.id);
  const form = useForm({ defaultValues: getDefaultValues(row, ticketType.name) });
  const [isRequired, isHeld] = useWatch({ control: form.control, name: ['isRequired', 'isHeld'] });
  const { submitForm, isSubmitting } = useFormSubmit(form, (values) =>
    saveMutation.mutateAsync(values).then(onClose),
  );
  const cell = getCrewTicketCell(row, ticketType.name, today);
  const { icon, tone } = CREW_TICKET_STYLES[cell.status];
  const isEditable = accessLevel === 'superintendent';

  return (
    <Sheet
      overline={row.name}
      title={ticketType.name}
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        isEditable && (
          <Button label="Save" disabled={!isOnline} isLoading={isSubmitting} onPress={submitForm} />
        )
      }
    >
      <Banner icon={icon} tone={tone} message={describeCrewTicket(cell, today)} />
      {isEditable ? (
        <ListCard>
          <SwitchRow
            title="Required"
            subtitle="Warns on the roster, and their cover needs it too"
            value={isRequired}
            onChange={(value) => form.setValue('isRequired', value, { shouldDirty: true })}
          />
          <SwitchRow
            title="On the site's records"
            subtitle="You've sighted this ticket"
            value={isHeld}
            onChange={(value) => form.setValue('isHeld', value, { shouldDirty: true })}
          />
        </ListCard>
      ) : (
        <Banner icon="lock-outline" message="A superintendent updates crew tickets." />
      )}
      {isEditable && isHeld && (
        <FormDateField
          control={form.control}
          name="expiryDate"
          label="Expiry date"
          placeholder="No expiry"
          isOptional
        />
      )}
      <SharedTicketList
        memberId={row.memberId}
        tickets={row.sharedTickets.filter(({ name }) => name === ticketType.name)}
      />
    </Sheet>
  );
}
