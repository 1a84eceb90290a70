import { screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';

import { createErrorResponse, mockApi, setOnline } from '@/test/support/apiMock';
import { createSession } from '@/test/support/factories';
import { fillField, pressButton } from '@/test/support/interactions';
import { advanceTime, renderApp } from '@/test/support/renderApp';

async function submitPassword() {
  await fillField('Email', 'sam@example.com');
  await fillField('Password', 'correct horse');
  await pressButton('Sign in');
  await advanceTime(0);
}

test.each(['/', '/planner/more', '/roster/more'])(
  'a signed-out deep link to %s opens Sign-in',
  async (url) => {
    await renderApp(url, { session: null });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  },
);

test('signing in keeps the token in the secure store', async () => {
  mockApi('POST /auth/login', createSession());
  await renderApp('/sign-in', { session: null });

  await submitPassword();

  expect(SecureStore.getItem('flyday.session')).toContain('token-1');
});

test('a wrong password shows its message and keeps what was typed', async () => {
  const message = "That email and password don't match.";
  mockApi(
    'POST /auth/login',
    createErrorResponse(401, message, { fieldErrors: { password: message } }),
  );
  await renderApp('/sign-in', { session: null });

  await submitPassword();

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.com');
});

test('signing in without signal says so', async () => {
  await renderApp('/sign-in', { session: null });
  await setOnline(false);

  await submitPassword();

  expect(await screen.findByText(/Check your signal/)).toBeOnTheScreen();
});

test('the sixth digit verifies the code for the typed address', async () => {
  mockApi('POST /auth/code/request');
  const requests = mockApi('POST /auth/code/verify', createSession());
  await renderApp('/create-account', { session: null });

  await fillField('Email', 'sam@example.com');
  await pressButton('Send my code');
  await fillField('6-digit code', '123456');
  await advanceTime(0);

  expect(requests[0].body).toEqual({ email: 'sam@example.com', code: '123456' });
});

test('a 401 returns to Sign-in', async () => {
  mockApi('GET /sites', createErrorResponse(401, 'Sign in to continue.'));

  await renderApp('/roster/more');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('an unknown link offers a way back', async () => {
  await renderApp('/missing');

  await pressButton('Go to Flyday');

  expect(await screen.findByRole('button', { name: 'Use this swing' })).toBeOnTheScreen();
});

test('an unknown link opens Sign-in for a signed-out user', async () => {
  await renderApp('/missing', { session: null });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
