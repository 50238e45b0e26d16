import { serializeCsv, type CsvTableName } from '@/domain/backup/csv';
import { serializeBackup } from '@/domain/backup/serializeBackup';
import { countDays } from '@/domain/calendarDate';
import { countRecords } from '@/domain/dataset';
import { toLocalDateTime } from '@/domain/timeZone';

import type { AppStore } from './appStore';
import { updateDeviceState } from './commands/settings';
import type { AppState } from './state';

const EXPORT_PROMPT_DAY_COUNT = 30;

const CSV_FILE_NAMES: Record<CsvTableName, string> = {
  tasks: 'tasks',
  checkpoints: 'checkpoints',
  waitingItems: 'waiting-items',
};

export async function exportJson(store: AppStore): Promise<void> {
  const data = await store.getCompleteData();
  const { now } = store.getState();
  const exportedAt = store.getTimestamp();
  await store.services.sharing.shareFile({
    name: `startline-backup-${now.date}.json`,
    mimeType: 'application/json',
    bytes: serializeBackup(data, exportedAt),
  });
  await store.execute(updateDeviceState({ lastExportedAt: exportedAt, unexportedSince: null }), {
    isUserChange: false,
  });
}

export async function exportCsv(store: AppStore, table: CsvTableName): Promise<void> {
  const data = await store.getCompleteData();
  const { now } = store.getState();
  await store.services.sharing.shareFile({
    name: `startline-${CSV_FILE_NAMES[table]}-${now.date}.csv`,
    mimeType: 'text/csv',
    bytes: serializeCsv(data, table),
  });
}

export function selectIsExportOverdue({ data, now, timeZone }: AppState): boolean {
  const { unexportedSince } = data.deviceState;
  if (unexportedSince === null || countRecords(data) === 0) return false;
  const firstChangeDate = toLocalDateTime(Date.parse(unexportedSince), timeZone).date;
  return countDays(firstChangeDate, now.date) >= EXPORT_PROMPT_DAY_COUNT;
}
