import { serializeBackup } from '@/domain/backup/serializeBackup';
import type { Dataset } from '@/domain/dataset';
import { toLocalDateTime } from '@/domain/timeZone';
import type { Services } from '@/services/types';

import type { AppStore } from './appStore';
import { updateDeviceState } from './commands/settings';

const RETAINED_COUNTS = { daily: 7, import: 3 } as const;
const SNAPSHOT_NAME = /^(daily|import)-(\d+)-(\d+)\.json$/;

export type SnapshotKind = keyof typeof RETAINED_COUNTS;

export interface Snapshot {
  name: string;
  kind: SnapshotKind;
  /** Increases with every snapshot. It orders them even when the device clock has been changed. */
  sequenceNumber: number;
  createdAt: number;
}

/** Newest first. */
export async function listSnapshots({ snapshotFiles }: Services): Promise<Snapshot[]> {
  const snapshots = (await snapshotFiles.listNames()).flatMap((name) => {
    const [, kind, sequenceNumber, createdAt] = SNAPSHOT_NAME.exec(name) ?? [];
    if (!kind) return [];
    return {
      name,
      kind: kind as SnapshotKind,
      sequenceNumber: Number(sequenceNumber),
      createdAt: Number(createdAt),
    };
  });
  return snapshots.sort((first, second) => second.sequenceNumber - first.sequenceNumber);
}

/** Returns the name of the new snapshot. */
export async function writeSnapshot(services: Services, kind: SnapshotKind, data: Dataset): Promise<string> {
  const createdAt = services.clock.getTime();
  const [newest] = await listSnapshots(services);
  const name = `${kind}-${(newest?.sequenceNumber ?? 0) + 1}-${createdAt}.json`;
  await services.snapshotFiles.write(name, serializeBackup(data, new Date(createdAt).toISOString()));
  return name;
}

export async function pruneSnapshots(services: Services, kind: SnapshotKind): Promise<void> {
  const snapshots = (await listSnapshots(services)).filter((snapshot) => snapshot.kind === kind);
  for (const { name } of snapshots.slice(RETAINED_COUNTS[kind])) await services.snapshotFiles.delete(name);
}

/** Writes a snapshot when the data has changed since the last one and today has none yet. */
export async function writeDailySnapshot(store: AppStore): Promise<void> {
  const { services } = store;
  const { data, now, timeZone } = store.getState();
  if (!data.deviceState.hasChangesSinceSnapshot) return;
  const newest = (await listSnapshots(services)).find((snapshot) => snapshot.kind === 'daily');
  if (newest && toLocalDateTime(newest.createdAt, timeZone).date === now.date) return;

  await store.execute(updateDeviceState({ hasChangesSinceSnapshot: false }), {
    isUserChange: false,
    beforeWrite: async (currentData) => {
      await writeSnapshot(services, 'daily', currentData);
    },
  });
  await pruneSnapshots(services, 'daily');
}
