import { screen } from '@testing-library/react-native';

import { createErrorResponse, mockApi } from '@/test/support/apiMock';
import { mockCrew } from '@/test/support/crewApi';
import { createSite } from '@/test/support/factories';
import { fillField, pressButton, pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { createMember } from '@/test/support/siteFactories';
import type { Site } from '@/types/sites';

async function openSiteSettings(site: Partial<Site> = {}) {
  mockCrew([createMember('Alex Tan', { isLinked: true }), createMember('Bree Walsh')], site);
  await renderApp('/roster/site-settings');
  await screen.findByText('Fatigue limit');
}

test('the attendance mode saves when it is picked', async () => {
  const requests = mockApi('PATCH /sites/site-1', createSite());
  await openSiteSettings();

  await pressControl('radio', /^Before each swing/);

  expect(requests[0].body).toEqual({ attendanceMode: 'swing_start' });
});

test('a refused setting returns to its saved value', async () => {
  mockApi('PATCH /sites/site-1', createErrorResponse(403, 'Only a superintendent can do that.'));
  await openSiteSettings();

  await pressControl('radio', /^Before each swing/);

  await screen.findByText('Only a superintendent can do that.');
  expect(
    await screen.findByRole('radio', { name: /^Before every on day/, checked: true }),
  ).toBeVisible();
});

test('the fatigue limit saves from Site details', async () => {
  const requests = mockApi('PATCH /sites/site-1', createSite());
  await openSiteSettings();

  await pressButton(/^Fatigue limit/);
  await pressButton('Decrease fatigue limit');
  await pressButton('Save');

  expect(requests[0].body).toMatchObject({ fatigueLimitDays: 20 });
});

test('the owner transfers the site to a linked member', async () => {
  const requests = mockApi('POST /sites/site-1/transfer');
  await openSiteSettings();
  await screen.findByRole('button', { name: /^Transfer site/, disabled: false });

  await pressButton(/^Transfer site/);
  expect(screen.queryByText('Bree Walsh')).toBeNull();
  await pressButton(/Alex Tan/);
  await pressButton('Transfer');

  expect(requests[0].body).toEqual({ memberId: 'alex' });
});

test('deleting the site needs the confirmation word', async () => {
  await openSiteSettings();

  await pressButton(/^Delete site/);

  expect(screen.getByRole('button', { name: 'Delete for good' })).toBeDisabled();
});

test('deleting the only site leads to Create site', async () => {
  mockApi('DELETE /sites/site-1', () => void mockApi('GET /sites', { sites: [] }));
  await openSiteSettings();

  await pressButton(/^Delete site/);
  await fillField('Type DELETE to confirm', 'delete');
  await pressButton('Delete for good');

  expect(await screen.findByRole('button', { name: 'Create site' })).toBeVisible();
});

test('a second superintendent cannot upgrade, transfer or delete', async () => {
  await openSiteSettings({ isOwner: false, plan: 'free' });

  expect(screen.queryByRole('button', { name: /^(Upgrade|Transfer|Delete)/ })).toBeNull();
});

test('a supervisor can only read the settings', async () => {
  await openSiteSettings({ accessLevel: 'supervisor', isOwner: false });

  expect(screen.getByText('Only a superintendent can change these.')).toBeVisible();
  expect(screen.getByRole('radio', { name: /^Before each swing/ })).toBeDisabled();
});
