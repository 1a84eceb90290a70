import { screen } from '@testing-library/react-native';

import { createFakeBilling } from '@/dev/fakeBilling';
import type { Billing } from '@/services/billing';
import { createErrorResponse, mockApi } from '@/test/support/apiMock';
import { mockCrew } from '@/test/support/crewApi';
import { createSite } from '@/test/support/factories';
import { fillField, pickOption, pressButton, pressControl } from '@/test/support/interactions';
import { mockMembership } from '@/test/support/membershipFactories';
import { advanceTime, renderApp } from '@/test/support/renderApp';

const STORE_RETRY_DELAY_MS = 1000;

async function submitSiteForm() {
  await fillField('Site name', 'Blue Lake');
  await pressControl('checkbox', /agreed to be messaged/);
  await pressButton('Create site');
}

describe('a user with no site', () => {
  beforeEach(() => void mockApi('GET /sites', { sites: [] }));

  test('who is a worker on a crew is led to their own roster', async () => {
    mockMembership();
    const app = await renderApp('/roster/grid');

    await pressButton('Open My crew');

    expect(app.getPathname()).toBe('/planner/my-crew');
  });

  test('creates one and lands on its crew', async () => {
    const requests = mockApi('POST /sites', () => {
      mockCrew([]);
      return createSite();
    });
    await renderApp('/roster/crew');
    await screen.findByLabelText('Site name');

    await pickOption('Country', 'Australia');
    await pickOption('Time zone', 'Brisbane (Qld)');
    await submitSiteForm();

    expect(await screen.findByText('No crew yet')).toBeVisible();
    expect(requests[0].body).toEqual({
      name: 'Blue Lake',
      country: 'AU',
      timezone: 'Australia/Brisbane',
      holidayRegion: 'AU-QLD',
      hasMessagingConsent: true,
    });
  });

  test('keeps the site name after a look at Join a site', async () => {
    await renderApp('/create-site');
    await fillField('Site name', 'Blue Lake');

    await pressControl('tab', 'Join a site');
    await pressControl('tab', 'Create a site');

    expect(screen.getByLabelText('Site name')).toHaveDisplayValue('Blue Lake');
  });

  test('is asked before switching sides drops the site name', async () => {
    await renderApp('/create-site');
    await fillField('Site name', 'Blue Lake');

    await pressControl('tab', 'Planner');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });

  test('is not asked about a hidden invitation link after creating a site', async () => {
    mockApi('POST /sites', () => {
      mockCrew([]);
      return createSite();
    });
    await renderApp('/create-site?mode=join');
    await fillField('Invitation link', 'https://flyday');
    await pressControl('tab', 'Create a site');

    await submitSiteForm();

    expect(await screen.findByText('No crew yet')).toBeVisible();
  });

  test('can still reach Settings', async () => {
    const app = await renderApp('/create-site');

    await pressButton('Settings');

    expect(app.getPathname()).toBe('/settings');
  });

  test('opens the invitation in a pasted message', async () => {
    const app = await renderApp('/create-site');

    await pressControl('tab', 'Join a site');
    await fillField('Invitation link', 'See your roster: https://flyday.example/join/abc123');
    await pressButton('Open invitation');

    expect(app.getPathname()).toBe('/join/abc123');
  });

  test('is told when the pasted text has no invitation', async () => {
    await renderApp('/create-site?mode=join');

    await fillField('Invitation link', 'Red Hill');
    await pressButton('Open invitation');

    expect(await screen.findByText('Paste the whole link from your invitation.')).toBeVisible();
  });
});

describe('the Paywall for a second site', () => {
  async function openPaywall(billing: Billing | null = createFakeBilling()) {
    mockCrew([], { plan: 'free' });
    mockApi('GET /billing', { canVerifyReceipts: true, operatorEmail: 'plans@example.com' });
    mockApi(
      'POST /sites',
      createErrorResponse(403, 'A second site needs the site plan.', { code: 'plan_required' }),
    );
    const purchaseRequests = mockApi('POST /billing/purchases', () => {
      mockApi('POST /sites', createSite());
    });
    await renderApp('/create-site', { dependencies: { billing } });
    await submitSiteForm();
    await advanceTime(STORE_RETRY_DELAY_MS);
    return purchaseRequests;
  }

  test("shows the store's price", async () => {
    await openPaywall();

    expect(screen.getByText('$49.00 a month')).toBeVisible();
  });

  test('allows no purchase without a price', async () => {
    const billing = createFakeBilling();
    jest.spyOn(billing, 'getPriceText').mockRejectedValue(new Error('store unavailable'));

    await openPaywall(billing);

    expect(await screen.findByText("The store didn't send the price.")).toBeVisible();
    expect(screen.getByRole('button', { name: 'Get the site plan' })).toBeDisabled();
  });

  test('sends the receipt and resumes creating the site', async () => {
    const purchaseRequests = await openPaywall();

    await pressButton('Get the site plan');

    expect(await screen.findByText('No crew yet')).toBeVisible();
    expect(purchaseRequests[0].body).toEqual({ receipt: 'fake-receipt:user-1' });
  });

  test.each(['Restore purchase', 'Get the site plan'])(
    '%s reuses an earlier purchase',
    async (label) => {
      const billing = createFakeBilling();
      await billing.purchasePlan('user-1');
      const purchasePlan = jest.spyOn(billing, 'purchasePlan');
      await openPaywall(billing);

      await pressButton(label);

      expect(await screen.findByText('No crew yet')).toBeVisible();
      expect(purchasePlan).not.toHaveBeenCalled();
    },
  );

  test('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressButton('Restore purchase');

    expect(await screen.findByText('No earlier purchase was found.')).toBeVisible();
  });

  test('stays open when the server refuses the receipt', async () => {
    await openPaywall();
    mockApi('POST /billing/purchases', createErrorResponse(422, "We couldn't confirm that."));

    await pressButton('Get the site plan');

    expect(await screen.findByText("We couldn't confirm that.")).toBeVisible();
    expect(screen.getByText('Roster the whole site')).toBeVisible();
  });

  test('keeps the form when it is closed', async () => {
    await openPaywall();

    await pressButton('Close');

    expect(screen.getByLabelText('Site name')).toHaveDisplayValue('Blue Lake');
    expect(screen.getByRole('button', { name: 'Create site' })).toBeEnabled();
  });

  test("shows the operator's contact when there is no Billing", async () => {
    await openPaywall(null);

    expect(
      await screen.findByText('To get the site plan, write to plans@example.com'),
    ).toBeVisible();
  });
});
