/**
 * The server keeps the newest version of a whole record. Preferences hold unrelated settings, so a
 * device merges its edits into the server's version before it sends them.
 */
import { DEFAULT_PREFERENCES } from '@/constants/planner';
import { isEqualJson, isNewerVersion } from '@/services/sync/recordVersions';
import type { Preferences, RecordVersion, Settings } from '@/types/planner';

const SETTING_NAMES = Object.keys(getSettings(undefined)) as (keyof Settings)[];

function getSettings(version: RecordVersion | undefined): Settings {
  const { notifications, ...settings } = (version?.data ?? DEFAULT_PREFERENCES) as Preferences;
  return { ...settings, ...notifications };
}

function buildPreferences({ ticket, roster, leave, gap, ...settings }: Settings): Preferences {
  return { ...settings, notifications: { ticket, roster, leave, gap } };
}

function pickSettings(settings: Settings, names: (keyof Settings)[]): Partial<Settings> {
  return Object.fromEntries(names.map((name) => [name, settings[name]]));
}

/** Returns mutation with the replacedSettings that it and a pending previous version have. */
export function addReplacedSettings(
  mutation: RecordVersion,
  previous: RecordVersion | undefined,
): RecordVersion {
  const previousSettings = getSettings(previous);
  const editedNames = SETTING_NAMES.filter(
    (name) => previousSettings[name] !== getSettings(mutation)[name],
  );
  return {
    ...mutation,
    replacedSettings: {
      ...pickSettings(previousSettings, editedNames),
      ...previous?.replacedSettings,
    },
  };
}

/**
 * Returns a mutation that applies the edits of pending to synced, or null if the newer of the two
 * already equals the result. Where both changed a setting, the newer one wins.
 */
export function mergePreferences(
  pending: RecordVersion,
  synced: RecordVersion,
): RecordVersion | null {
  const replacedSettings = pending.replacedSettings ?? {};
  const syncedSettings = getSettings(synced);
  const isPendingNewer = isNewerVersion(pending, synced);
  const appliedNames = SETTING_NAMES.filter((name) => name in replacedSettings).filter(
    (name) => isPendingNewer || syncedSettings[name] === replacedSettings[name],
  );
  const data = buildPreferences({
    ...syncedSettings,
    ...pickSettings(getSettings(pending), appliedNames),
  });

  const newer = isPendingNewer ? pending : synced;
  if (isEqualJson(newer.data, data)) return null;
  return { ...pending, data, updatedAtMs: newer.updatedAtMs + 1 };
}
