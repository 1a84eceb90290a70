import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { runWithTabLock } from '@/services/storage/runWithTabLock';
import { getUserStorageKey, listUserKeySuffixes } from '@/services/storage/userStorage';
import { writeWithEviction } from '@/services/storage/writeWithEviction';
import type { RosterKey, RowEdit } from '@/types/grid';

const NAME_PREFIX = 'roster-edits:';

/** The edits of one action, such as a fill or an undo. */
export interface QueuedStep {
  /** ":<timeMs>:<uuid>", the end of the step's storage key, which sorts steps by time. */
  keySuffix: string;
  edits: RowEdit[];
}

/**
 * The unsent edits of one roster, which every browser tab shares. Each step has its own immutable
 * storage key, so no tab can overwrite another's.
 */
export class RosterEditQueue {
  /** Oldest first. Reflects other tabs as of the last readSteps. */
  private steps: QueuedStep[] = [];
  /** The steps whose write is in progress or has failed. */
  private readonly unstoredSteps = new Set<QueuedStep>();
  private readonly name: string;

  constructor(
    private readonly userId: string,
    { siteId, quarterStart }: RosterKey,
  ) {
    this.name = `${NAME_PREFIX}${siteId}:${quarterStart}`;
  }

  listEdits(): RowEdit[] {
    return this.steps.flatMap((step) => step.edits);
  }

  /** Rejects if storage is full. The step then stays in memory and is still sent. */
  async addStep(edits: RowEdit[]): Promise<void> {
    // Keeps the order of steps within one millisecond, or after the clock is set back.
    const lastTimeMs = Number(this.steps.at(-1)?.keySuffix.split(':')[1] ?? 0);
    const step = { keySuffix: `:${Math.max(Date.now(), lastTimeMs + 1)}:${randomUUID()}`, edits };
    this.steps = [...this.steps, step];
    this.unstoredSteps.add(step);
    await writeWithEviction(this.userId, [
      [this.getStorageKey(step.keySuffix), JSON.stringify(edits)],
    ]);
    this.unstoredSteps.delete(step);
  }

  /** Adds the steps that other tabs have queued, and drops those that they have sent. */
  async readSteps(): Promise<QueuedStep[]> {
    const replacedSteps = new Set(this.steps.filter((step) => !this.unstoredSteps.has(step)));
    const keySuffixes = await listUserKeySuffixes(this.userId, this.name);
    const storedSteps = await Promise.all(keySuffixes.map((suffix) => this.readStep(suffix)));
    const newSteps = this.steps.filter(
      (step) => !replacedSteps.has(step) && !keySuffixes.includes(step.keySuffix),
    );
    this.steps = [...storedSteps, ...newSteps].sort((first, second) =>
      first.keySuffix < second.keySuffix ? -1 : 1,
    );
    return this.steps;
  }

  async removeSteps(steps: QueuedStep[]): Promise<void> {
    await AsyncStorage.multiRemove(steps.map((step) => this.getStorageKey(step.keySuffix)));
    this.steps = this.steps.filter((step) => !steps.includes(step));
    for (const step of steps) this.unstoredSteps.delete(step);
  }

  /** Runs task while no other tab runs one on this queue. */
  runWithLock<Result>(task: () => Promise<Result>): Promise<Result> {
    return runWithTabLock(getUserStorageKey(this.userId, this.name), task);
  }

  private async readStep(keySuffix: string): Promise<QueuedStep> {
    const value = await AsyncStorage.getItem(this.getStorageKey(keySuffix));
    return { keySuffix, edits: value === null ? [] : JSON.parse(value) };
  }

  private getStorageKey(keySuffix: string): string {
    return getUserStorageKey(this.userId, this.name + keySuffix);
  }
}

/** Returns the roster of each stored step. */
export async function listQueuedRosterKeys(userId: string): Promise<RosterKey[]> {
  return (await listUserKeySuffixes(userId, NAME_PREFIX)).map((keySuffix) => {
    const [siteId, quarterStart] = keySuffix.split(':');
    return { siteId, quarterStart };
  });
}
