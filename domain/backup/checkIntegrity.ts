import type { RecordTypes, TableName, Tables } from '../dataset';
import { getOccurrenceId, isOccurrence } from '../recurrence';
import { getNameKey } from '../text';
import { BackupError } from './backupError';

function assertReferences<Name extends TableName>(
  tables: Tables,
  table: Name,
  field: keyof RecordTypes[Name] & string,
  referencedTable: TableName,
): void {
  let position = 0;
  for (const record of tables[table].values()) {
    position++;
    const referencedId = record[field];
    if (typeof referencedId === 'string' && !tables[referencedTable].has(referencedId)) {
      throw new BackupError({ type: 'missingReference', table, position, field });
    }
  }
}

function assertUniqueProjectNames({ projects }: Tables): void {
  const nameKeys = new Set<string>();
  for (const { name } of projects.values()) {
    if (nameKeys.has(getNameKey(name))) {
      throw new BackupError({ type: 'duplicateName', table: 'projects', position: nameKeys.size + 1 });
    }
    nameKeys.add(getNameKey(name));
  }
}

/** An occurrence stored under another id would be generated a second time. */
function assertOccurrenceIds({ tasks }: Tables): void {
  const index = [...tasks.values()].findIndex(
    (task) => isOccurrence(task) && task.id !== getOccurrenceId(task.recurrenceId, task.occurrenceIndex),
  );
  if (index >= 0) {
    throw new BackupError({
      type: 'invalidField',
      table: 'tasks',
      position: index + 1,
      field: 'occurrenceIndex',
    });
  }
}

/** Checks the rules that span several records. Throws BackupError at the first violation. */
export function assertIntegrity(tables: Tables): void {
  assertUniqueProjectNames(tables);
  assertReferences(tables, 'recurrences', 'projectId', 'projects');
  assertReferences(tables, 'tasks', 'projectId', 'projects');
  assertReferences(tables, 'tasks', 'recurrenceId', 'recurrences');
  assertReferences(tables, 'checkpoints', 'taskId', 'tasks');
  assertReferences(tables, 'waitingItems', 'linkedTaskId', 'tasks');
  assertOccurrenceIds(tables);
}
