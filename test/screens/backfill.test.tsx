import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, mockApi, setOnline } from '@/test/support/apiMock';
import {
  createBackfill,
  createCandidates,
  createCoverMember,
  createGap,
  createOffer,
} from '@/test/support/attendanceFactories';
import { createSite } from '@/test/support/factories';
import { pressButton, pressControl } from '@/test/support/interactions';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { emitSiteEvent } from '@/test/support/socketMock';

const GAP_PATH = '/sites/site-1/backfill/gaps/gap-1';
const NOW = new Date('2027-03-09T00:00:00Z');

const FOUR_CANDIDATES = createBackfill({
  candidates: createCandidates('Amy', 'Ben', 'Cleo', 'Dan'),
});
const OFFERS_OUT = createBackfill({
  gap: createGap({ isOffering: true }),
  offers: [createOffer('Nia Owens', { expiresAt: '2027-03-09T01:58:00Z' })],
});
const FILLED = createBackfill({
  gap: createGap({ status: 'filled' }),
  cover: createCoverMember('Nia Owens'),
  candidates: [],
});

async function openBackfill(result: object = createBackfill()) {
  mockApi('GET /sites', { sites: [createSite()] });
  mockApi(`GET ${GAP_PATH}`, result);
  await renderApp('/roster/backfill/gap-1', { now: NOW });
}

test('a candidate shows why they fit', async () => {
  await openBackfill();

  expect(await screen.findByText('Off that day, 9 on in the last 14')).toBeOnTheScreen();
  expect(screen.getByText('Holds all 3 tickets')).toBeOnTheScreen();
  expect(screen.getByText('Inside the fatigue limit')).toBeOnTheScreen();
});

test("once offers are out, Next shift opens the member's next gap", async () => {
  const nextGap = createGap({ id: 'gap-2', date: '2027-03-10' });
  mockApi('GET /sites/site-1/backfill/gaps', { gaps: [OFFERS_OUT.gap, nextGap] });
  mockApi('GET /sites/site-1/backfill/gaps/gap-2', createBackfill({ gap: nextGap }));
  await openBackfill(OFFERS_OUT);

  await pressButton('Next shift');

  expect(await screen.findByText('Wed 10 March · Nights')).toBeOnTheScreen();
});

test('an excluded member shows the reason', async () => {
  const reason = 'Would be 22 days straight';
  await openBackfill(
    createBackfill({
      excluded: [{ memberId: 'member-1', name: 'Quinn Ross', kind: 'fatigue', reason }],
    }),
  );

  expect(await screen.findByText(reason)).toBeOnTheScreen();
});

test('later rounds are listed on request', async () => {
  await openBackfill(FOUR_CANDIDATES);
  await screen.findByText('Cleo');
  expect(screen.queryByText('Dan')).toBeNull();

  await pressButton('Show all 4');

  expect(await screen.findByText('Dan')).toBeOnTheScreen();
});

test('deselecting a candidate brings the next one into the round', async () => {
  await openBackfill(FOUR_CANDIDATES);

  await pressControl('checkbox', 'Offer to Ben');

  expect(await screen.findByText('Dan')).toBeOnTheScreen();
});

test('Send offers leaves out deselected candidates', async () => {
  const requests = mockApi('POST /sites/site-1/backfill/offers', OFFERS_OUT);
  await openBackfill(FOUR_CANDIDATES);

  await pressControl('checkbox', 'Offer to Ben');
  await pressButton('Send offers');

  await waitFor(() =>
    expect(requests[0].body).toEqual({ gapId: 'gap-1', skippedMemberIds: ['Ben'] }),
  );
});

test('Send offers is disabled with nobody selected', async () => {
  await openBackfill();

  await pressControl('checkbox', 'Offer to Nia Owens');

  expect(screen.getByRole('button', { name: 'Send offers' })).toBeDisabled();
});

test('Send offers is disabled offline', async () => {
  await openBackfill();
  await screen.findByText('Nia Owens');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Send offers' })).toBeDisabled();
});

test('an offer counts down', async () => {
  await openBackfill(OFFERS_OUT);
  await screen.findByText(/1 h 5[78] min left/);

  await advanceTime(150_000);

  expect(screen.getByText(/1 h 5[56] min left/)).toBeOnTheScreen();
});

test('an acceptance arrives live', async () => {
  await openBackfill(OFFERS_OUT);
  await screen.findByText('1 offer out');
  mockApi(`GET ${GAP_PATH}`, FILLED);

  await emitSiteEvent('offer:update');

  expect(await screen.findByText('Nia Owens is covering')).toBeOnTheScreen();
});

test('a candidate can be assigned directly', async () => {
  const requests = mockApi(`PUT ${GAP_PATH}/cover`, FILLED);
  await openBackfill();

  await pressButton(/Nia Owens/);
  await pressButton('Assign this shift');

  await waitFor(() => expect(requests[0].body).toEqual({ memberId: 'Nia Owens' }));
});

test.each([
  ['Withdraw', 'Withdraw offers', OFFERS_OUT, `DELETE ${GAP_PATH}/offers`],
  ['Cancel cover', 'Cancel their cover', FILLED, `DELETE ${GAP_PATH}/cover`],
  ['Go without cover', 'Run one short', OFFERS_OUT, `POST ${GAP_PATH}/dismissal`],
])('%s asks before it acts', async (label, confirmLabel, backfill, route) => {
  const requests = mockApi(route, backfill);
  await openBackfill(backfill);
  await pressButton(label);
  expect(requests).toHaveLength(0);

  await pressButton(confirmLabel);

  await waitFor(() => expect(requests).toHaveLength(1));
});

test('a Yes after cover has accepted offers to keep both', async () => {
  const requests = mockApi(`POST ${GAP_PATH}/dismissal`, FILLED);
  await openBackfill({ ...FILLED, gap: { ...FILLED.gap, isMemberReturning: true } });

  await pressButton('Keep both');

  await waitFor(() => expect(requests).toHaveLength(1));
});

test('with nobody eligible the screen says so and offers nothing', async () => {
  await openBackfill(createBackfill({ candidates: [] }));

  expect(await screen.findByText('No eligible cover on site')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send offers' })).toBeNull();
});

test('a closed gap says that no cover is needed', async () => {
  await openBackfill(createBackfill({ gap: createGap({ status: 'closed' }), candidates: [] }));

  expect(await screen.findByText('Bree Walsh is expected after all.')).toBeOnTheScreen();
});

test('a refusal shows its message', async () => {
  await openBackfill(createErrorResponse(403, 'Only a superintendent can do that.'));

  expect(await screen.findByText('Only a superintendent can do that.')).toBeOnTheScreen();
});
