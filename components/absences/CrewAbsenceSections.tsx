import { type ReactNode, useState } from 'react';

import { AbsenceRow } from '@/components/absences/AbsenceRow';
import { CrewAbsenceSheet } from '@/components/absences/CrewAbsenceSheet';
import { LeaveDecisionSheet } from '@/components/absences/LeaveDecisionSheet';
import { RecordAbsenceSheet } from '@/components/absences/RecordAbsenceSheet';
import { Button } from '@/components/ui/Button';
import { CardSectionList } from '@/components/ui/CardSectionList';
import { CounterRow } from '@/components/ui/CounterRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { type AbsencePhase, getAbsencePhase } from '@/domain/absenceRules';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useIsOnline } from '@/hooks/useIsOnline';
import { invalidateSiteQueries } from '@/services/api/queryClient';
import type { CrewAbsence, CrewAbsenceList, LeaveImpact } from '@/types/absences';
import { type AbsenceBadge, formatAbsenceDates, getAbsenceBadge } from '@/utils/describeAbsence';
import { formatCount } from '@/utils/formatCount';

const PHASES: { phase: AbsencePhase; label: string }[] = [
  { phase: 'pending', label: 'Waiting' },
  { phase: 'current', label: 'Away now' },
  { phase: 'upcoming', label: 'Coming up' },
  { phase: 'closed', label: 'History' },
];

const RECOMMENDATION_BADGES = {
  approve: { label: 'Recommended', tone: 'neutral' },
  decline: { label: 'Advised against', tone: 'neutral' },
} as const;

function getRowBadge(absence: CrewAbsence, impact: LeaveImpact | undefined): AbsenceBadge {
  if (impact?.shortfallMessages.length) return { label: 'Short crew', tone: 'danger' };
  if (absence.status === 'pending' && absence.recommendation)
    return RECOMMENDATION_BADGES[absence.recommendation];
  return getAbsenceBadge(absence);
}

export function CrewAbsenceSections({ list }: { list: CrewAbsenceList }): ReactNode {
  const { today, accessLevel } = useCurrentSite();
  const isOnline = useIsOnline();
  const [selectedPhase, setSelectedPhase] = useState<AbsencePhase | null>(null);
  const [isRecording, setIsRecording] = useState(false);
  // As it was when pressed, so that a decision does not replace one sheet with the other.
  const [pressedAbsence, setPressedAbsence] = useState<CrewAbsence | null>(null);
  const openAbsence = list.absences.find(({ id }) => id === pressedAbsence?.id);
  const closeSheet = (): void => setPressedAbsence(null);

  function listAbsences(phase: AbsencePhase): CrewAbsence[] {
    return list.absences.filter((absence) => getAbsencePhase(absence, today) === phase);
  }

  const reviewableLeave = listAbsences('pending').filter(
    ({ member, recommendation }) =>
      accessLevel === 'superintendent' || (!recommendation && member.id !== list.ownMemberId),
  );
  const sections = PHASES.filter(({ phase }) => !selectedPhase || phase === selectedPhase).map(
    ({ phase, label }) => ({
      title: label,
      rows: listAbsences(phase).map((absence) => ({
        key: absence.id,
        content: (
          <AbsenceRow
            period={absence}
            title={absence.member.name}
            subtitle={`${formatAbsenceDates(absence)}\n${absence.member.role} · ${absence.member.crewName}`}
            badge={getRowBadge(absence, list.impacts[absence.id])}
            onPress={() => setPressedAbsence(absence)}
          />
        ),
      })),
    }),
  );

  const hasAbsences = list.absences.length > 0;
  const recordButton = (
    <Button
      label="Record leave or sickness"
      icon="plus"
      variant={hasAbsences ? 'secondary' : 'accent'}
      isCompact={hasAbsences}
      disabled={!isOnline}
      onPress={() => setIsRecording(true)}
    />
  );

  const header = hasAbsences && (
    <>
      <CounterRow
        counters={PHASES.map(({ phase, label }) => ({
          label,
          value: listAbsences(phase).length,
          isSelected: phase === selectedPhase,
          onPress: () => setSelectedPhase(phase === selectedPhase ? null : phase),
        }))}
      />
      {reviewableLeave.length > 0 && !selectedPhase && (
        <HeroPanel
          overline={`${formatCount(reviewableLeave.length, 'request')} waiting`}
          title={`Next: ${reviewableLeave[0].member.name}`}
          titleVariant="heading"
          caption={formatAbsenceDates(reviewableLeave[0])}
          trailing={
            <Button
              label="Review"
              variant="accent"
              isCompact
              onPress={() => setPressedAbsence(reviewableLeave[0])}
            />
          }
        />
      )}
      {recordButton}
    </>
  );

  const emptyState = selectedPhase ? (
    <EmptyState
      icon="filter-outline"
      title="Nothing here"
      message="Tap the selected counter again to see everything."
    />
  ) : (
    <EmptyState
      icon="beach"
      title="No leave yet"
      message="Requests and sick reports from the crew show here."
    >
      {recordButton}
    </EmptyState>
  );

  return (
    <>
      <CardSectionList
        header={header}
        hasSidePanel={hasAbsences}
        sections={sections}
        footer={sections.every(({ rows }) => rows.length === 0) && emptyState}
        onRefresh={invalidateSiteQueries}
      />
      {openAbsence &&
        (pressedAbsence?.status === 'pending' ? (
          <LeaveDecisionSheet
            absence={openAbsence}
            impact={list.impacts[openAbsence.id]}
            isOwnLeave={openAbsence.member.id === list.ownMemberId}
            onClose={closeSheet}
          />
        ) : (
          <CrewAbsenceSheet absence={openAbsence} onClose={closeSheet} />
        ))}
      {isRecording && <RecordAbsenceSheet onClose={() => setIsRecording(false)} />}
    </>
  );
}
