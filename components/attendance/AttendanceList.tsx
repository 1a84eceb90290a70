import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { AttendanceCounters } from '@/components/attendance/AttendanceCounters';
import { AttendanceRow } from '@/components/attendance/AttendanceRow';
import { AttendanceSheet } from '@/components/attendance/AttendanceSheet';
import { SendRequestsCard } from '@/components/attendance/SendRequestsCard';
import { OpenGapsPanel } from '@/components/backfill/OpenGapsPanel';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { type CardSection, CardSectionList } from '@/components/ui/CardSectionList';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { filterByStatus, groupAttendance } from '@/domain/attendance';
import { matchesMemberSearch, MIN_SEARCHABLE_MEMBER_COUNT } from '@/domain/memberSearch';
import { getGridPath } from '@/domain/quarter';
import { useAttendanceActions } from '@/hooks/attendance/useAttendanceActions';
import { invalidateSiteQueries } from '@/services/api/queryClient';
import type { Attendance, AttendanceEntry, AttendanceStatus } from '@/types/attendance';
import { formatDate } from '@/utils/formatDate';

function EmptyAttendance({ attendance }: { attendance: Attendance }): ReactNode {
  const dateText = formatDate(attendance.date);
  const gridButton = (
    <Button
      label="Open the roster grid"
      variant="accent"
      onPress={() => router.navigate(getGridPath(attendance.date))}
    />
  );
  if (attendance.entries.length > 0) {
    return (
      <EmptyState
        icon="filter-outline"
        title="Nobody matches"
        message="Tap the selected counter again, or clear the search, to see everyone."
      />
    );
  }
  if (attendance.isPublished) {
    return (
      <EmptyState
        icon="home-outline"
        title="Nobody is rostered on"
        message={`The published roster has no days or nights on ${dateText}.`}
      >
        {gridButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="calendar-lock-outline"
      title="Nothing published yet"
      message={`Attendance starts once the roster for ${dateText} is published.`}
    >
      {gridButton}
    </EmptyState>
  );
}

export function AttendanceList({ attendance }: { attendance: Attendance }): ReactNode {
  const { date, entries } = attendance;
  const actions = useAttendanceActions(date);
  const [selectedStatus, setSelectedStatus] = useState<AttendanceStatus | null>(null);
  const [searchText, setSearchText] = useState('');
  const [openMemberId, setOpenMemberId] = useState<string | null>(null);

  const openEntry = entries.find((entry) => entry.memberId === openMemberId);
  const unaskedCount = groupAttendance(entries).unasked.length;
  const statusEntries = selectedStatus ? filterByStatus(entries, selectedStatus) : entries;
  const visibleEntries = statusEntries.filter((entry) => matchesMemberSearch(entry, searchText));
  const { waiting, unasked, answered } = groupAttendance(visibleEntries);

  function buildRows(groupEntries: AttendanceEntry[]): CardSection['rows'] {
    return groupEntries.map((entry) => ({
      key: entry.memberId,
      content: (
        <AttendanceRow
          entry={entry}
          actions={actions}
          onPress={() => setOpenMemberId(entry.memberId)}
        />
      ),
    }));
  }

  // It asks everyone who has not answered, so a filtered list does not show it.
  const resendButton = actions.canSendRequests && visibleEntries.length === entries.length && (
    <Button
      label="Send requests again"
      icon="send-outline"
      variant="plain"
      isCompact
      className="-mr-3"
      disabled={actions.isDisabled}
      onPress={() => actions.sendRequests({ resend: true })}
    />
  );

  return (
    <>
      <CardSectionList
        hasSidePanel={entries.length > 0}
        header={
          <>
            {entries.length > 0 && (
              <AttendanceCounters
                entries={entries}
                selectedStatus={selectedStatus}
                onSelect={setSelectedStatus}
              />
            )}
            <OpenGapsPanel />
            {!attendance.hasMessageChannel && (
              <Banner
                tone="warning"
                icon="message-off-outline"
                message="WhatsApp isn't set up. Crew can answer in the app, or you can call them and record the answer."
              />
            )}
            {unaskedCount > 0 && actions.canSendRequests && (
              <SendRequestsCard unaskedCount={unaskedCount} actions={actions} />
            )}
            {(entries.length >= MIN_SEARCHABLE_MEMBER_COUNT || searchText !== '') && (
              <SearchField
                placeholder="Name, role or crew"
                value={searchText}
                onChangeText={setSearchText}
              />
            )}
          </>
        }
        sections={[
          { title: 'Waiting on', action: resendButton, rows: buildRows(waiting) },
          { title: 'Answered', rows: buildRows(answered) },
          { title: 'Not asked', rows: buildRows(unasked) },
        ]}
        footer={visibleEntries.length === 0 && <EmptyAttendance attendance={attendance} />}
        onRefresh={invalidateSiteQueries}
      />
      {openEntry && (
        <AttendanceSheet
          entry={openEntry}
          date={date}
          actions={actions}
          onClose={() => setOpenMemberId(null)}
        />
      )}
    </>
  );
}
