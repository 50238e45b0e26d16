import { createEmptyDataset } from '@/domain/dataset';
import type { Settings } from '@/domain/records';
import type { PermissionStatus, Services } from '@/services/types';
import { openStore } from '@/store/appStore';
import { replaceWithBackup } from '@/store/commands/replace';

import { addGeneratedData, type DataProfile } from '../sample/generatedData';
import { addSampleData } from '../sample/sampleData';

/** Passed as JSON in the `launch` query parameter, by the dev controls and the browser tests. */
export interface LaunchOptions {
  /** Replaces all data. */
  data?: 'empty' | 'sample' | { taskCount: number; profile: DataProfile; projectCount?: number };
  /** Applied together with `data`. */
  settings?: Partial<Settings>;
  system?: { permission?: PermissionStatus; isConnected?: boolean; fontScale?: number };
  /** Marks the database as written by a newer version, to show the recovery screen. */
  hasNewerSchema?: boolean;
  /** Fills the window at any width, as on a tablet. */
  isFrameless?: boolean;
}

export function relaunch(options: LaunchOptions): void {
  location.search = new URLSearchParams({ launch: JSON.stringify(options) }).toString();
}

/** Removes the options from the address, so that a reload is an ordinary restart. */
export function takeLaunchOptions(): LaunchOptions {
  const options = JSON.parse(new URLSearchParams(location.search).get('launch') ?? '{}');
  history.replaceState(null, '', location.pathname);
  return options;
}

export async function prepareDatabase(services: Services, options: LaunchOptions): Promise<void> {
  const { data, settings, hasNewerSchema } = options;
  if (data) {
    const store = await openStore(services);
    await store.execute((draft) => {
      replaceWithBackup(createEmptyDataset(draft.data.settings.language))(draft);
      draft.updateSettings(settings ?? {});
      if (data === 'sample') addSampleData(draft.data.settings.language)(draft);
      else if (data !== 'empty') addGeneratedData(data.taskCount, data.profile, data.projectCount)(draft);
    });
    await store.close();
  }
  if (hasNewerSchema) {
    const connection = await services.database.open();
    await connection.execAsync('UPDATE settings SET schemaVersion = schemaVersion + 1');
    await connection.closeAsync();
  }
}
