import { screen } from '@testing-library/react-native';

import { saveFile } from '@/services/files/saveFile';
import { createErrorResponse, mockApi, setOnline } from '@/test/support/apiMock';
import { createSite } from '@/test/support/factories';
import { pickOption, pressButton } from '@/test/support/interactions';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import type { Site } from '@/types/sites';

jest.mock('@/services/files/saveFile', () => ({ saveFile: jest.fn() }));

const IMPORT_URL = 'https://flyday.example/roster/import-export';
const VERSIONS_ROUTE = 'GET /sites/site-1/roster-versions';
const ROSTER_ROUTE = 'GET /sites/site-1/export/roster';
const CREW_ROUTE = 'GET /sites/site-1/export/crew';

async function openImportExport(site: Partial<Site> = {}) {
  mockApi('GET /sites', { sites: [createSite(site)] });
  mockApi('GET /sites/site-1/import/link', { url: IMPORT_URL });
  mockApi(VERSIONS_ROUTE, {
    draftNumber: 2,
    versions: [{ id: 'version-1', number: 1, publishedAt: '2027-02-25T22:41:00Z' }],
  });
  await renderApp('/roster/import-export');
  await screen.findByRole('button', { name: 'Export roster as Excel' });
}

async function pressExportButton(name: string) {
  await pressButton(name);
  await advanceTime(0);
}

test('a phone says where to import, and offers no upload', async () => {
  await openImportExport();

  expect(await screen.findByText(IMPORT_URL)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Choose a file' })).toBeNull();
});

test('a supervisor is told that import needs a superintendent', async () => {
  await openImportExport({ accessLevel: 'supervisor', isOwner: false });

  expect(screen.getByText(/Only a superintendent can import crew/)).toBeOnTheScreen();
});

test('the roster export defaults to the latest published version', async () => {
  const requests = mockApi(ROSTER_ROUTE, new Response('workbook'));
  await openImportExport();

  await pressExportButton('Export roster as Excel');

  expect(requests[0].query).toEqual({ versionId: 'version-1', format: 'xlsx' });
});

test('the roster export requests the draft of the chosen quarter', async () => {
  const requests = mockApi(ROSTER_ROUTE, new Response('Name'));
  await openImportExport();

  await pressButton('Next quarter');
  await screen.findByText('Version');
  await pickOption('Version', 'Draft 2 · not published');
  await pressExportButton('Export roster as CSV');

  expect(requests[0].query).toEqual({ quarterStart: '2027-04-01', format: 'csv' });
});

test('the crew list is saved under the name of the site', async () => {
  mockApi(CREW_ROUTE, new Response('Name'));
  await openImportExport();

  await pressExportButton('Export crew as CSV');

  expect(saveFile).toHaveBeenLastCalledWith(
    expect.objectContaining({ baseName: 'Crew - Red Hill Mine', extension: 'csv' }),
  );
});

test('a failed export shows its message', async () => {
  mockApi(CREW_ROUTE, createErrorResponse(503, 'Flyday is restarting.'));
  await openImportExport();

  await pressExportButton('Export crew as Excel');

  expect(await screen.findByText('Flyday is restarting.')).toBeOnTheScreen();
});

test('a version list that fails to load offers a retry', async () => {
  await openImportExport();
  mockApi(VERSIONS_ROUTE, createErrorResponse(429, 'Too many tries.'));

  await pressButton('Previous quarter');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('exports are disabled offline', async () => {
  await openImportExport();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Export crew as Excel' })).toBeDisabled();
});
