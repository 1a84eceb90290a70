import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { countDaysBetween } from '@/domain/calendarDate';
import { createRangeSelection } from '@/domain/grid/selection';
import type { RosterWorkspace } from '@/hooks/grid/useRosterWorkspace';
import type { CalendarDate } from '@/types/calendar';
import type { CellRange } from '@/types/grid';
import { clampNumber } from '@/utils/clampNumber';

interface RangeControlsProps {
  workspace: RosterWorkspace;
  range: CellRange;
}

function RangeFields({ workspace: { view }, range }: RangeControlsProps): ReactNode {
  const { days, visibleRows } = view;
  const dateFieldProps = {
    minDate: days[0].date,
    maxDate: days[days.length - 1].date,
    dateStyle: 'weekdayDayMonth',
    className: 'flex-1',
  } as const;

  function updateRange(changes: Partial<CellRange>): void {
    view.selectCells(createRangeSelection({ ...range, ...changes }));
  }

  function getDayIndex(date: CalendarDate): number {
    return clampNumber(countDaysBetween(days[0].date, date), 0, days.length - 1);
  }

  function setFirstDate(date: CalendarDate): void {
    const firstDayIndex = getDayIndex(date);
    updateRange({ firstDayIndex, lastDayIndex: Math.max(firstDayIndex, range.lastDayIndex) });
  }

  function setLastDate(date: CalendarDate): void {
    const lastDayIndex = getDayIndex(date);
    updateRange({ lastDayIndex, firstDayIndex: Math.min(lastDayIndex, range.firstDayIndex) });
  }

  return (
    <>
      <View className="flex-row gap-3">
        <DateField
          {...dateFieldProps}
          label="From"
          value={days[range.firstDayIndex].date}
          onChange={setFirstDate}
        />
        <DateField
          {...dateFieldProps}
          label="To"
          value={days[range.lastDayIndex].date}
          onChange={setLastDate}
        />
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText weight="semibold">People</AppText>
          <AppText variant="caption" color="secondary" numberOfLines={2}>
            Down to {visibleRows[range.lastRowIndex].name}
          </AppText>
        </View>
        <Stepper
          label="People"
          value={range.lastRowIndex - range.firstRowIndex + 1}
          min={1}
          max={visibleRows.length - range.firstRowIndex}
          className="flex-1"
          onChange={(rowCount) => updateRange({ lastRowIndex: range.firstRowIndex + rowCount - 1 })}
        />
      </View>
    </>
  );
}

function RangeActions({ workspace, range }: RangeControlsProps): ReactNode {
  const { view, commands, openSheet, closeSheets } = workspace;
  if (!commands) return null;

  function runAndClose(action: () => void): void {
    action();
    closeSheets();
  }

  const quarterRange = { ...range, lastDayIndex: view.days.length - 1 };
  const firstRowRange = { ...range, lastRowIndex: range.firstRowIndex };
  return (
    <ListCard>
      <ListRow
        title="Apply a preset"
        icon="calendar-sync-outline"
        onPress={() => openSheet('preset')}
      />
      {range.lastDayIndex < quarterRange.lastDayIndex && (
        <ListRow
          title="Repeat to the end of the quarter"
          icon="arrow-expand-right"
          onPress={() => runAndClose(() => commands.repeatRange(range, quarterRange))}
        />
      )}
      {range.lastRowIndex > range.firstRowIndex && (
        <ListRow
          title="Copy the top row down"
          icon="arrow-expand-down"
          onPress={() => runAndClose(() => commands.repeatRange(firstRowRange, range))}
        />
      )}
      <ListRow
        title="Mark as not rostered"
        icon="eraser"
        onPress={() => runAndClose(() => commands.fillSelection('-'))}
      />
    </ListCard>
  );
}

interface SelectionSheetProps {
  workspace: RosterWorkspace;
  children: ReactNode;
}

/** Offers as buttons what dragging and the fill handle do. */
export function SelectionSheet({ workspace, children }: SelectionSheetProps): ReactNode {
  const { selectedRange, selectionSummary } = workspace.view;
  return (
    <Sheet
      overline="Selection"
      title={selectionSummary?.title ?? 'Nothing selected'}
      onClose={workspace.closeSheets}
      footer={<Button label="Back to the grid" onPress={workspace.closeSheets} />}
    >
      {selectedRange && <RangeFields workspace={workspace} range={selectedRange} />}
      {selectedRange && <RangeActions workspace={workspace} range={selectedRange} />}
      {children}
    </Sheet>
  );
}
