import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RestOfSwingButton } from '@/components/absences/RestOfSwingButton';
import { RequestHistory } from '@/components/attendance/RequestHistory';
import { openBackfill } from '@/components/backfill/openBackfill';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CallButton } from '@/components/attendance/CallButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { SHIFT_LABELS } from '@/constants/attendance';
import type { AttendanceActions } from '@/hooks/attendance/useAttendanceActions';
import type { AttendanceEntry } from '@/types/attendance';
import type { CalendarDate } from '@/types/calendar';
import { formatDate } from '@/utils/formatDate';

interface StatusButtonsProps {
  entry: AttendanceEntry;
  actions: AttendanceActions;
}

function StatusButtons({ entry, actions }: StatusButtonsProps): ReactNode {
  const status = entry.request?.status;
  const isSick = entry.request?.answerSource === 'sick';
  const isUnanswered = status === undefined || status === 'pending' || status === 'noreply';
  const buttonProps = {
    variant: 'secondary',
    className: 'min-w-[40%] flex-1',
    disabled: actions.isDisabled,
  } as const;
  return (
    <>
      {isSick ? (
        <Banner icon="medical-bag" message="To change this, cancel the sick report under Leave." />
      ) : (
        <SectionHeader title="Record what happened" />
      )}
      <View className="flex-row flex-wrap gap-2">
        {!isSick && status !== 'yes' && (
          <Button
            {...buttonProps}
            label="Said Yes"
            icon="check"
            onPress={() => actions.recordAnswer(entry, 'yes')}
          />
        )}
        {!isSick && status !== 'no' && (
          <Button
            {...buttonProps}
            label="Said No"
            icon="close"
            onPress={() => actions.recordAnswer(entry, 'no')}
          />
        )}
        {isUnanswered && actions.canSendRequests && (
          <Button
            {...buttonProps}
            label={status ? 'Ask again' : 'Ask now'}
            icon="send-outline"
            onPress={() => actions.sendRequests({ resend: true, memberId: entry.memberId })}
          />
        )}
        {(isUnanswered || status === 'yes') && actions.canMarkNoShow && (
          <Button
            {...buttonProps}
            label="Mark no-show"
            variant="danger"
            onPress={() => actions.markNoShow(entry)}
          />
        )}
        {status === 'noshow' && (
          <Button
            {...buttonProps}
            label="Clear no-show"
            icon="undo"
            onPress={() => actions.clearNoShow(entry)}
          />
        )}
      </View>
    </>
  );
}

interface AttendanceSheetProps extends StatusButtonsProps {
  date: CalendarDate;
  onClose: () => void;
}

export function AttendanceSheet({
  entry,
  date,
  actions,
  onClose,
}: AttendanceSheetProps): ReactNode {
  const canExtendNoShow =
    actions.canMarkNoShow &&
    !entry.isArchived &&
    entry.request?.status === 'noshow' &&
    entry.request.answerSource !== 'sick';
  const gapLink = entry.ownGap ?? entry.coveredGap;
  const coverButton = gapLink && actions.canRecordAnswer && (
    <Button
      label={gapLink.isFilled ? 'View cover' : 'Find cover'}
      variant={gapLink.isFilled ? 'primary' : 'accent'}
      onPress={() => {
        onClose();
        openBackfill(gapLink.gapId);
      }}
    />
  );
  return (
    <Sheet
      title={entry.name}
      overline={`${formatDate(date, 'weekdayDayFullMonth')} · ${SHIFT_LABELS[entry.shiftType]}`}
      footer={coverButton}
      onClose={onClose}
    >
      <RequestHistory entry={entry} />
      <CallButton phone={entry.phone} />
      {actions.canRecordAnswer && !entry.isArchived ? (
        <StatusButtons entry={entry} actions={actions} />
      ) : (
        <Banner
          icon="lock-outline"
          message={
            entry.isArchived
              ? `${entry.name} has since been removed from this site.`
              : 'Only a superintendent can record answers and find cover.'
          }
        />
      )}
      {canExtendNoShow && (
        <RestOfSwingButton entry={entry} date={date} disabled={actions.isDisabled} />
      )}
    </Sheet>
  );
}
