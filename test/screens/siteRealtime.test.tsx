import { screen } from '@testing-library/react-native';

import { queryClient } from '@/services/api/queryClient';
import { mockApi } from '@/test/support/apiMock';
import { mockCrew } from '@/test/support/crewApi';
import { createSite } from '@/test/support/factories';
import { pressButton, pressControl } from '@/test/support/interactions';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { createMember } from '@/test/support/siteFactories';
import {
  acceptSocket,
  dropSocket,
  emitSiteEvent,
  getLatestSocket,
} from '@/test/support/socketMock';

const CHANGED_MEMBERS = [createMember('Cody Ngata')];

beforeEach(async () => {
  mockCrew([createMember('Bree Walsh')]);
  await renderApp('/roster/crew');
  await screen.findByText('Bree Walsh');
  await acceptSocket();
  await advanceTime(0);
});

test('an event refreshes the screen', async () => {
  mockCrew(CHANGED_MEMBERS);

  await emitSiteEvent('crew:update');

  expect(await screen.findByText('Cody Ngata')).toBeVisible();
});

test('an attendance event does not refetch the crew', async () => {
  const requests = mockCrew(CHANGED_MEMBERS);

  await emitSiteEvent('attendance:update');

  expect(requests).toHaveLength(0);
});

test('events during a request cause one more request', async () => {
  const requests = mockApi('GET /sites/site-1/members', async () => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    return { members: [], ticketNames: [] };
  });

  for (let eventIndex = 0; eventIndex < 20; eventIndex++) await emitSiteEvent('crew:update');
  await advanceTime(1000);

  expect(requests).toHaveLength(2);
});

test('a connected client does not poll every 15 seconds', async () => {
  const requests = mockCrew(CHANGED_MEMBERS);

  await advanceTime(45_000);

  expect(requests).toHaveLength(0);
});

test('a connected client shows a change whose event was lost within 2 minutes', async () => {
  mockCrew(CHANGED_MEMBERS);

  await advanceTime(120_000);

  expect(await screen.findByText('Cody Ngata')).toBeVisible();
});

test('a disconnected client polls every 15 seconds', async () => {
  await dropSocket();
  const requests = mockCrew(CHANGED_MEMBERS);

  await advanceTime(45_000);

  expect(requests).toHaveLength(3);
});

test('a reconnect refetches', async () => {
  await dropSocket();
  mockCrew(CHANGED_MEMBERS);

  await acceptSocket();

  expect(await screen.findByText('Cody Ngata')).toBeVisible();
});

test('a socket that the server closes is reopened', async () => {
  await dropSocket({ isClosedByServer: true });

  expect(getLatestSocket().active).toBe(true);
});

test('losing access drops the cached crew', async () => {
  mockApi('GET /sites', { sites: [] });

  await dropSocket({ isClosedByServer: true });

  await screen.findByRole('button', { name: 'Create site' });
  expect(queryClient.getQueriesData({ queryKey: ['get', '/sites/{siteId}/members'] })).toEqual([]);
});

test('switching sites replaces the socket', async () => {
  const firstSocket = getLatestSocket();
  mockApi('GET /sites', { sites: [createSite(), createSite({ id: 'site-2', name: 'Yarra' })] });
  await emitSiteEvent('crew:update');

  await pressButton('Red Hill Mine, switch site');
  await pressControl('radio', /^Yarra/);

  expect(firstSocket.connected).toBe(false);
  expect(getLatestSocket().options).toMatchObject({
    auth: { token: 'token-1', siteId: 'site-2' },
    transports: ['websocket'],
  });
});
