import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { API_URL } from '@/test/e2e/support/urls';
import type { Session } from '@/types/auth';

export const SEED_PASSWORD = 'flyday-test-password';

/** Calls the real API, for arranging and checking data. route is like "POST /sites". */
export async function callApi(
  session: Pick<Session, 'token'> | null,
  route: string,
  body?: object,
) {
  const [method, path] = route.split(' ');
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(session && { Authorization: `Bearer ${session.token}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`${route} returned ${response.status}: ${await response.text()}`);
  return response.status === 204 ? undefined : response.json();
}

export async function readSignInCode(email: string) {
  const emails: { recipient: string; subject: string }[] = await callApi(null, 'GET /dev/emails');
  return emails.findLast(({ recipient }) => recipient === email)!.subject.slice(-6);
}

export function createEmailAddress() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Creates an empty account. A test that changes data uses its own, not a seeded one. */
export async function createAccount(displayName = 'Jamie Lee'): Promise<Session> {
  const email = createEmailAddress();
  await callApi(null, 'POST /auth/code/request', { email });
  const session = await callApi(null, 'POST /auth/code/verify', {
    email,
    code: await readSignInCode(email),
  });
  return { ...session, user: await callApi(session, 'PATCH /me', { displayName }) };
}

export function signInSeedUser(
  login: 'worker' | 'superintendent' | 'supervisor',
): Promise<Session> {
  return callApi(null, 'POST /auth/login', {
    email: `${login}@example.com`,
    password: SEED_PASSWORD,
  });
}

/** Opens path on a device that has signed in with session. */
export async function openApp(page: Page, session: Session, path = '/') {
  await page.addInitScript(
    (storedSession) => {
      if (location.protocol === 'http:' && !localStorage.getItem('flyday.session')) {
        localStorage.setItem('flyday.session', storedSession);
      }
    },
    JSON.stringify({ state: { session }, version: 1 }),
  );
  await page.goto(path);
}
