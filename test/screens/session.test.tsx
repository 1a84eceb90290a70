import { act, screen } from '@testing-library/react-native';

import { startSession, useAuthStore } from '@/store/useAuthStore';
import { syncPlanner } from '@/store/usePlannerStore';
import { createErrorResponse, mockApi } from '@/test/support/apiMock';
import { createSession } from '@/test/support/factories';
import { mockSyncApi } from '@/test/support/fakeSyncServer';
import { fillField, pressButton } from '@/test/support/interactions';
import { seedPlannerRecords } from '@/test/support/plannerRecords';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { createTicketWrite } from '@/test/support/ticketRecords';

async function loseSession() {
  mockApi('POST /sync', createErrorResponse(401, 'Sign in to continue.'));
  await act(syncPlanner);
  await screen.findByRole('button', { name: 'Sign in' });
  mockSyncApi();
}

test("a user's Undo is withdrawn when their session ends", async () => {
  await seedPlannerRecords([createTicketWrite('first-aid')]);
  await renderApp('/planner/tickets/first-aid');
  await pressButton('Delete');
  await screen.findByRole('button', { name: 'Undo' });

  await loseSession();

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test("a user's open dialog closes when their session ends", async () => {
  await renderApp('/settings');
  await pressButton(/^Name/);
  await fillField('Your name', 'Samuel Carter');
  await pressButton('Close');
  await screen.findByText('Discard your changes?');

  await loseSession();

  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test("a slow response to one user does not replace the next user's profile", async () => {
  mockApi('PATCH /me', async () => {
    await new Promise((resolve) => setTimeout(resolve, 30_000));
    return createSession().user;
  });
  await renderApp('/', { session: createSession({ displayName: '' }) });
  await fillField('Your name', 'Sam Carter');
  await pressButton('Get started');
  await loseSession();
  await act(async () => startSession({ ...createSession({ id: 'user-2' }), token: 'token-2' }));

  await advanceTime(30_000);

  expect(useAuthStore.getState().session?.user.id).toBe('user-2');
});
