import { router } from 'expo-router';

export function openBackfill(gapId: string): void {
  router.push(`/roster/backfill/${gapId}`);
}
