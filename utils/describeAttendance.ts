import { SHIFT_LABELS } from '@/constants/attendance';
import type { AttendanceEntry, AttendanceRequest } from '@/types/attendance';
import { formatTime } from '@/utils/formatDate';

function describeWait(request: AttendanceRequest, timeZone: string): string {
  if (request.failureCause) return `Not delivered · ${request.failureCause}`;
  if (request.status === 'noreply' || !request.sentAt) {
    return `No reply by ${formatTime(request.replyDueAt, timeZone)}`;
  }
  return `${request.sendCount > 1 ? 'Sent again' : 'Sent'} ${formatTime(request.sentAt, timeZone)}`;
}

/** Returns the line under a member's name in the attendance list. */
export function describeAttendance(entry: AttendanceEntry, timeZone: string): string {
  const { request, role, ownGap, coveredGap } = entry;
  if (request?.status === 'pending' || request?.status === 'noreply') {
    return describeWait(request, timeZone);
  }
  if (ownGap?.isFilled) return `Covered by ${ownGap.otherMemberName ?? 'another crew'}`;
  if (request?.answerSource === 'sick') return `${role} · Off sick`;
  if (coveredGap) return `Covering for ${coveredGap.otherMemberName ?? 'another crew'}`;
  if (request?.answeredAt && request.status !== 'noshow') {
    return `${role} · ${formatTime(request.answeredAt, timeZone)}`;
  }
  return `${role} · ${SHIFT_LABELS[entry.shiftType]}`;
}
