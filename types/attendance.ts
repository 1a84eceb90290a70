import type { Schemas } from '@/types/schemas';

export type Attendance = Schemas['AttendanceResponse'];
export type AttendanceEntry = Schemas['AttendanceEntryResponse'];
export type AttendanceRequest = Schemas['AttendanceRequestResponse'];
export type AttendanceStatus = AttendanceRequest['status'];
export type SendAttendanceRequest = Schemas['SendAttendanceRequest'];
export type SendAttendanceResult = Schemas['SendAttendanceResponse'];
export type PhonedAnswerRequest = Schemas['PhonedAnswerRequest'];
export type NoShowRequest = Schemas['NoShowRequest'];
