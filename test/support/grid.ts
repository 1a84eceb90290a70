import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { countDaysBetween } from '@/domain/calendarDate';
import { applyEdits } from '@/domain/grid/edits';
import { mockApi } from '@/test/support/apiMock';
import { createSite } from '@/test/support/factories';
import { createRoster, QUARTER_START } from '@/test/support/gridFactories';
import { pressButton } from '@/test/support/interactions';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import type { Roster, RosterEdit } from '@/types/rosters';
import type { Site } from '@/types/sites';

export const ROSTER_URL = `/sites/site-1/rosters/${QUARTER_START}`;
export const SAVE_DELAY_MS = 1000;
const CELL_WIDTH = 32;

// Jest's window has a fontScale of 2, which would enlarge the cells.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

type Cell = [memberName: string, dayIndex: number];

/** Serves initialRoster and accepts edits to it. Returns the edit requests. */
export function mockRosterApi(initialRoster: Roster) {
  let roster = initialRoster;
  mockApi(`GET ${ROSTER_URL}`, () => roster);
  return mockApi(`POST ${ROSTER_URL}/edits`, ({ body }) => {
    const rowEdits = (body as { edits: RosterEdit[] }).edits.map((edit) => ({
      ...edit,
      startIndex: countDaysBetween(QUARTER_START, edit.startDate),
      previousDayCodes: '',
    }));
    roster = { ...roster, rows: applyEdits(roster.rows, rowEdits, true) };
    return { ...roster, hasAllRows: true };
  });
}

/** Jest has no layout, so this reports a phone's size to the grid. */
export async function layOutGrid() {
  await fireEventAsync(await screen.findByTestId('roster-grid'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 620 } },
  });
}

export async function renderGrid(rosterFields: Partial<Roster> = {}, site: Partial<Site> = {}) {
  mockApi('GET /sites', { sites: [createSite(site)] });
  const editRequests = mockRosterApi(createRoster(rosterFields));
  await renderApp('/roster/grid');
  await layOutGrid();
  return editRequests;
}

export async function openOption(name: string) {
  await pressButton('Roster options');
  await pressButton(name);
}

export function queryRow(memberName: string) {
  return screen.queryByLabelText(new RegExp(`^${memberName}: `));
}

/** Returns what a screen reader says for a row, without the name. */
export function describeRow(memberName: string): string {
  return queryRow(memberName)!.props['aria-label'].replace(`${memberName}: `, '');
}

function getCellPoint([memberName, dayIndex]: Cell) {
  const { top, height } = StyleSheet.flatten(queryRow(memberName)!.props.style);
  return { x: (dayIndex + 0.5) * CELL_WIDTH, y: top + height / 2 };
}

async function fireGesture(testId: string, events: object[]) {
  // Gesture Handler attaches the callbacks of the latest render in a later task.
  await advanceTime(0);
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

export async function tapCell(cell: Cell) {
  await fireGesture('grid-tap', [{ state: State.ACTIVE, ...getCellPoint(cell) }]);
}

export async function dragAcrossCells(startCell: Cell, endCell: Cell, endState: State = State.END) {
  await fireGesture('grid-drag', [
    { state: State.BEGAN, ...getCellPoint(startCell) },
    { state: State.ACTIVE, ...getCellPoint(startCell) },
    { state: State.ACTIVE, ...getCellPoint(endCell) },
    { state: endState, ...getCellPoint(endCell) },
  ]);
}

export async function swipeDates(translationX: number) {
  await fireGesture('grid-date-swipe', [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { state: State.ACTIVE, translationX },
    { state: State.END, translationX, velocityX: 0 },
  ]);
}

export async function scrollGrid(
  testId: 'grid-rows' | 'grid-days',
  offset: { x?: number; y?: number },
) {
  await fireEventAsync.scroll(screen.getByTestId(testId), {
    nativeEvent: { contentOffset: { x: 0, y: 0, ...offset } },
  });
}

export function countMountedViews() {
  return screen.root.findAll((element) => typeof element.type === 'string').length;
}

/** Sets cell to Leave, waits for the save, and returns the labels of the rows that rendered. */
export async function listRowsRenderedByEdit(cell: Cell): Promise<string[]> {
  const getRowProps = () =>
    screen.getAllByLabelText(/Member \d+[:,] (Days|Fitter)/).map(({ props }) => props);
  // An element keeps its props object until its component renders again.
  const initialRowProps = new Set(getRowProps());

  await tapCell(cell);
  await pressButton('Set to Leave');
  await advanceTime(SAVE_DELAY_MS);

  return getRowProps()
    .filter((props) => !initialRowProps.has(props))
    .map((props) => props['aria-label']);
}
