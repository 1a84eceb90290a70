import { act, fireEventAsync, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking, Share } from 'react-native';

import { queryClient } from '@/services/api/queryClient';
import { createErrorResponse, mockApi, setOnline } from '@/test/support/apiMock';
import { fillField, pressButton } from '@/test/support/interactions';
import { createPatternWrite } from '@/test/support/patterns';
import {
  createPreferences,
  getPlannerRecords,
  seedPlannerRecords,
} from '@/test/support/plannerRecords';
import { renderApp } from '@/test/support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const TOKEN = '0123456789abcdef0123456789abcdef';
const SHARE_URL = `https://flyday.example/share/${TOKEN}`;
const PUBLIC_SETTINGS = { isPublic: true, token: TOKEN, url: SHARE_URL };
const CALENDAR_ROUTE = `GET /share/${TOKEN}`;
const SHARED_CALENDAR = { startDate: '2027-03-01', dayCodes: 'DDDDDDDNNNNNNNTOOODDDDDDDDDDDDD' };

function mockNotShared() {
  mockApi(
    CALENDAR_ROUTE,
    createErrorResponse(404, 'This calendar is not shared', { code: 'not_shared' }),
  );
}

describe('Share', () => {
  async function openShare(settings: object = PUBLIC_SETTINGS) {
    mockApi('GET /share', settings);
    await renderApp('/planner/share');
    await screen.findByLabelText('Share my swing');
  }

  test('creates a link', async () => {
    const requests = mockApi('POST /share', PUBLIC_SETTINGS);
    await openShare({ isPublic: false, token: null, url: null });

    await pressButton('Create link');

    expect(await screen.findByText(SHARE_URL)).toBeOnTheScreen();
    expect(requests[0].body).toEqual({ action: 'create' });
  });

  test('copies the link', async () => {
    await openShare();

    await pressButton('Copy link');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith(SHARE_URL);
  });

  test('sends the link through the share sheet', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openShare();

    await pressButton('Send link');

    expect(shareSpy).toHaveBeenCalledWith({ message: `See when I'm home: ${SHARE_URL}` });
  });

  test('makes the swing private', async () => {
    const requests = mockApi('PATCH /share', { ...PUBLIC_SETTINGS, isPublic: false });
    await openShare();

    await fireEventAsync(screen.getByLabelText('Share my swing'), 'valueChange', false);

    expect(await screen.findByText('Only you can see your swing')).toBeOnTheScreen();
    expect(requests[0].body).toEqual({ isPublic: false });
  });

  test('revokes the link after a confirmation', async () => {
    const requests = mockApi('POST /share', { isPublic: true, token: null, url: null });
    await openShare();

    await pressButton('Revoke link');
    await pressButton('Revoke');

    expect(await screen.findByRole('button', { name: 'Create link' })).toBeOnTheScreen();
    expect(requests[0].body).toEqual({ action: 'revoke' });
  });

  test('still shows the link when revoking fails', async () => {
    mockApi('POST /share', createErrorResponse(500, 'Something went wrong on our side.'));
    await openShare();

    await pressButton('Revoke link');
    await pressButton('Revoke');

    expect(await screen.findByText('Something went wrong on our side.')).toBeOnTheScreen();
    expect(screen.getByText(SHARE_URL)).toBeOnTheScreen();
  });

  test('allows no change while offline', async () => {
    await openShare();

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Revoke link' })).toBeDisabled();
  });
});

describe('home viewer', () => {
  async function openLink() {
    await renderApp(`/share/${TOKEN}`, { session: null });
  }

  beforeEach(() => {
    mockApi(CALENDAR_ROUTE, SHARED_CALENDAR);
  });

  test('counts down to home without an account', async () => {
    await openLink();

    expect(await screen.findByText('Home in 6 days')).toBeOnTheScreen();
  });

  test('shows days that cannot be edited', async () => {
    await openLink();

    expect(await screen.findByLabelText('Wed 10 March, Nights')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /10 March/ })).toBeNull();
  });

  test('opens the calendar subscription', async () => {
    const openSpy = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openLink();

    await pressButton(/Apple Calendar/);

    expect(openSpy).toHaveBeenCalledWith(`webcal://localhost:8000/share/${TOKEN}/calendar.ics`);
  });

  test('hides a loaded calendar once its link is revoked', async () => {
    await openLink();
    await screen.findByText('Home in 6 days');

    mockNotShared();
    await act(() => queryClient.refetchQueries());

    expect(await screen.findByText('This calendar is not shared')).toBeOnTheScreen();
    expect(screen.queryByText('Home in 6 days')).toBeNull();
  });

  test('keeps a revoked calendar hidden when a later request fails', async () => {
    await openLink();
    await screen.findByText('Home in 6 days');
    mockNotShared();
    await act(() => queryClient.refetchQueries());

    mockApi(CALENDAR_ROUTE, createErrorResponse(429, 'Too many requests.'));
    await act(() => queryClient.refetchQueries());

    expect(await screen.findByText('Too many requests.')).toBeOnTheScreen();
    expect(screen.queryByText('Home in 6 days')).toBeNull();
  });
});

describe('Home together', () => {
  async function openHomeTogether(partnerShareToken: string | null = null) {
    await seedPlannerRecords([
      createPatternWrite(),
      { kind: 'preferences', key: 'default', data: createPreferences({ partnerShareToken }) },
    ]);
    await renderApp('/planner/home-together');
  }

  async function submitLink(text: string) {
    await fillField('Their share link', text);
    await pressButton('Find our days');
  }

  test('shows the days on which both are home', async () => {
    mockApi(CALENDAR_ROUTE, SHARED_CALENDAR);
    await openHomeTogether();

    await submitLink(SHARE_URL);

    expect(await screen.findByText('16–18 Mar')).toBeOnTheScreen();
    expect(screen.getByLabelText('Thu 18 March, Both home')).toBeOnTheScreen();
    expect(screen.getByLabelText('Fri 19 March, Only you home')).toBeOnTheScreen();
  });

  test.each([
    ['sam', 'Paste the whole Flyday share link.'],
    [SHARE_URL, 'This calendar is not shared'],
  ])('refuses %s on the field', async (text, expectedMessage) => {
    mockNotShared();
    await openHomeTogether();

    await submitLink(text);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getPlannerRecords('preferences').get('default')?.partnerShareToken).toBeNull();
  });

  test('asks for a new link when the stored one is revoked', async () => {
    mockNotShared();
    await openHomeTogether(TOKEN);

    await pressButton('Paste a new link');

    expect(await screen.findByLabelText('Their share link')).toBeOnTheScreen();
  });
});
