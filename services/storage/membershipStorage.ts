import AsyncStorage from '@react-native-async-storage/async-storage';

import { getUserStorageKey } from '@/services/storage/userStorage';
import { writeWithEviction } from '@/services/storage/writeWithEviction';
import type { Membership, MembershipSnapshot, QueuedAbsence } from '@/types/memberships';

// These are outside the query cache, which expires and is evicted, because the calendar needs them.
const LIST_NAME = 'memberships:list';
const SEEN_TIMES_NAME = 'memberships:seen-publish-times';
// One key per queued absence, so that two browser tabs cannot overwrite each other's.
const QUEUE_NAME_PREFIX = 'memberships:queue:';

async function readValue<Value>(userId: string, name: string): Promise<Value | null> {
  return JSON.parse((await AsyncStorage.getItem(getUserStorageKey(userId, name))) ?? 'null');
}

function writeValue(userId: string, name: string, value: object): Promise<void> {
  return writeWithEviction(userId, [[getUserStorageKey(userId, name), JSON.stringify(value)]]);
}

/** Returns the queue in order of start date. */
export async function readQueuedAbsences(userId: string): Promise<QueuedAbsence[]> {
  const keyPrefix = getUserStorageKey(userId, QUEUE_NAME_PREFIX);
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  return (await AsyncStorage.multiGet(keys))
    .flatMap(([, value]): QueuedAbsence[] => (value ? [JSON.parse(value)] : []))
    .sort((first, second) => first.request.startDate.localeCompare(second.request.startDate));
}

export async function readMembershipSnapshot(userId: string): Promise<MembershipSnapshot> {
  const [memberships, queuedAbsences, seenPublishTimes] = await Promise.all([
    readValue<Membership[]>(userId, LIST_NAME),
    readQueuedAbsences(userId),
    readValue<Record<string, string>>(userId, SEEN_TIMES_NAME),
  ]);
  return { memberships, queuedAbsences, seenPublishTimes: seenPublishTimes ?? {} };
}

export function writeMemberships(userId: string, memberships: Membership[]): Promise<void> {
  return writeValue(userId, LIST_NAME, memberships);
}

export function writeSeenPublishTimes(
  userId: string,
  times: Record<string, string>,
): Promise<void> {
  return writeValue(userId, SEEN_TIMES_NAME, times);
}

export function writeQueuedAbsence(userId: string, absence: QueuedAbsence): Promise<void> {
  return writeValue(userId, QUEUE_NAME_PREFIX + absence.id, absence);
}

export function deleteQueuedAbsence(userId: string, absenceId: string): Promise<void> {
  return AsyncStorage.removeItem(getUserStorageKey(userId, QUEUE_NAME_PREFIX + absenceId));
}
