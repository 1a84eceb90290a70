/**
 * A token that got a 401 lets this device ask if its account was deleted. It is stored as a secret,
 * because a database restore can make it valid again.
 */
import { secureStorage } from '@/services/storage/secureStorage';

// One value for all users, because secureStorage cannot list its keys.
const STORAGE_KEY = 'flyday.revokedTokens';

interface RevokedToken {
  userId: string;
  token: string;
}

export async function listRevokedTokens(): Promise<RevokedToken[]> {
  return JSON.parse((await secureStorage.getItem(STORAGE_KEY)) ?? '[]');
}

async function listOtherUsersTokens(userId: string): Promise<RevokedToken[]> {
  return (await listRevokedTokens()).filter((entry) => entry.userId !== userId);
}

export async function saveRevokedToken(userId: string, token: string): Promise<void> {
  const tokens = [...(await listOtherUsersTokens(userId)), { userId, token }];
  await secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
}

export async function deleteRevokedToken(userId: string): Promise<void> {
  const tokens = await listOtherUsersTokens(userId);
  if (tokens.length === 0) await secureStorage.removeItem(STORAGE_KEY);
  else await secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
}
