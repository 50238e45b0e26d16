import { TABLE_NAMES, type UserData } from '@/domain/dataset';

import type { Command } from '../draft';

export function replaceWithBackup(backup: UserData): Command {
  return (draft) => {
    for (const table of TABLE_NAMES) {
      for (const id of draft.base[table].keys()) draft.delete(table, id);
      for (const record of backup[table].values()) draft.put(table, record);
    }
    draft.updateSettings(backup.settings);
  };
}
