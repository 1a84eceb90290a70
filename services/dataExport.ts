import JSZip from 'jszip';
import { unparse } from 'papaparse';

import { parseHabitLogKey } from '@/domain/habits';
import { readPhotoBytes } from '@/services/photos/photoTransfer';
import type { User } from '@/types/auth';
import type { RecordsByKind } from '@/types/planner';

// Without it, Excel reads UTF-8 as the system's code page.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
const LEADING_COLUMNS = ['id', 'date', 'effectiveFromDate', 'name', 'habitName', 'type'];

interface DataExport {
  content: ArrayBuffer;
  /** How many ticket photos are left out because this device has not downloaded them. */
  missingPhotoCount: number;
}

function listRows(records: ReadonlyMap<string, object>, keyColumn: string): object[] {
  return [...records.keys()].sort().map((key) => ({ [keyColumn]: key, ...records.get(key) }));
}

function listHabitLogRows({ habit, habitLog }: RecordsByKind): object[] {
  return [...habitLog.keys()].sort().map((key) => {
    const { habitId, date } = parseHabitLogKey(key);
    return { habitId, habitName: habit.get(habitId)?.name ?? null, date, ...habitLog.get(key) };
  });
}

function buildTables(records: RecordsByKind): Record<string, object[]> {
  return {
    patterns: listRows(records.pattern, 'effectiveFromDate'),
    dayEntries: listRows(records.dayEntry, 'date'),
    payProfile: [...records.payProfile.values()],
    scenarios: listRows(records.scenario, 'id'),
    tickets: listRows(records.ticket, 'id'),
    habits: listRows(records.habit, 'id'),
    habitLogs: listHabitLogRows(records),
    wellbeingLogs: listRows(records.wellbeingLog, 'date'),
    preferences: [...records.preferences.values()],
  };
}

function formatCell(value: unknown): unknown {
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}

/** The key order of a record depends on whether it has synced, so it is not used. */
function listColumns(row: object): string[] {
  const leadingColumns = LEADING_COLUMNS.filter((column) => column in row);
  return [...new Set([...leadingColumns, ...Object.keys(row).sort()])];
}

function formatCsv(rows: object[]): string {
  const flatRows = rows.map((row) =>
    Object.fromEntries(Object.entries(row).map(([column, value]) => [column, formatCell(value)])),
  );
  const options = { columns: listColumns(rows[0]), escapeFormulae: FORMULA_PATTERN };
  return BYTE_ORDER_MARK + unparse(flatRows, options);
}

/** Builds a zip of flyday.json, a CSV file per kind that has records, and the ticket photos. */
export async function buildDataExport(user: User, records: RecordsByKind): Promise<DataExport> {
  const zip = new JSZip();
  const tables = buildTables(records);
  zip.file('flyday.json', JSON.stringify({ account: user, ...tables }, null, 2));
  for (const [tableName, rows] of Object.entries(tables)) {
    if (rows.length > 0) zip.file(`csv/${tableName}.csv`, formatCsv(rows));
  }

  let missingPhotoCount = 0;
  for (const { photoId } of records.ticket.values()) {
    if (!photoId) continue;
    const bytes = await readPhotoBytes(user.id, photoId);
    if (bytes) zip.file(`photos/${photoId}.jpg`, bytes, { compression: 'STORE' });
    else missingPhotoCount += 1;
  }
  const content = await zip.generateAsync({ type: 'arraybuffer', compression: 'DEFLATE' });
  return { content, missingPhotoCount };
}
