import { TABLE_NAMES, type ChangeSet, type Dataset, type TableName, type Tables } from '@/domain/dataset';

import type { Command, Draft } from '../draft';

function restoreRecord<Name extends TableName>(draft: Draft, before: Tables, table: Name, id: string): void {
  const record = before[table].get(id);
  if (record) draft.put(table, record);
  else draft.delete(table, id);
}

/** Restores every record in `changes` to its state in `before`. Valid until the user's next command. */
export function revertChanges(before: Dataset, changes: ChangeSet): Command {
  return (draft) => {
    for (const table of TABLE_NAMES) {
      const { upserted, deletedIds } = changes.tables[table];
      for (const { id } of upserted) restoreRecord(draft, before, table, id);
      for (const id of deletedIds) restoreRecord(draft, before, table, id);
    }
  };
}
