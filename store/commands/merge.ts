import { TABLE_NAMES, type RecordTypes, type TableName, type Tables, type UserData } from '@/domain/dataset';
import type { Recurrence, Task } from '@/domain/records';
import { isOccurrence, type Occurrence } from '@/domain/recurrence';
import { getNameKey } from '@/domain/text';

import type { Command, Draft } from '../draft';
import { addSkippedIndexes, removeTasks } from './deletion';
import { replaceProjects } from './projects';
import { applyRecurrence } from './recurrences';

function putNewerRecords<Name extends TableName>(draft: Draft, backup: Tables, table: Name): void {
  const localRecords = (draft.base as Tables)[table];
  for (const record of backup[table].values() as Iterable<RecordTypes[Name]>) {
    const local = localRecords.get(record.id);
    if (!local || record.updatedAt > local.updatedAt) draft.put(table, record);
  }
}

/** A project from the file is united with the local project of the same name. */
function mergeProjectsByName(draft: Draft): void {
  const importedProjects = new Set(draft.getTableChanges('projects').upserted);
  const localProjects = [...draft.data.projects.values()].filter((project) => !importedProjects.has(project));
  const localIdsByName = new Map(localProjects.map((project) => [getNameKey(project.name), project.id]));
  const targetIds = new Map<string, string>();
  for (const project of importedProjects) {
    const localId = localIdsByName.get(getNameKey(project.name));
    if (localId) targetIds.set(project.id, localId);
  }
  if (targetIds.size > 0) replaceProjects(draft, targetIds);
}

/** True when the user has neither started the task nor edited it since its recurrence was last edited. */
function isUnedited(task: Task, recurrence: Recurrence): boolean {
  return task.status === 'not_started' && task.updatedAt <= recurrence.updatedAt;
}

/** An edit of a series gives its unstarted copies a new updatedAt, which must not undo work on the other device. */
function keepOccurrenceWork(draft: Draft, backup: Tables): void {
  for (const task of draft.data.tasks.values()) {
    if (!isOccurrence(task) || !isUnedited(task, draft.get('recurrences', task.recurrenceId))) continue;
    const worked = [draft.base, backup]
      .map(({ tasks }) => tasks.get(task.id))
      .find((copy) => copy && copy.status !== 'not_started');
    if (!worked) continue;
    const { status, progressPercent, startedAt, completedAt } = worked;
    draft.put('tasks', { ...task, status, progressPercent, startedAt, completedAt });
  }
}

/** A review cannot be removed by the user, so a newer copy without one has only been moved or regenerated. */
function keepCheckpointReviews(draft: Draft, backup: Tables): void {
  for (const checkpoint of draft.data.checkpoints.values()) {
    if (checkpoint.actualPercent !== null) continue;
    const reviewed = [draft.base, backup]
      .map(({ checkpoints }) => checkpoints.get(checkpoint.id))
      .find((copy) => copy && copy.actualPercent !== null);
    if (reviewed)
      draft.put('checkpoints', {
        ...checkpoint,
        actualPercent: reviewed.actualPercent,
        reviewedAt: reviewed.reviewedAt,
      });
  }
}

/** The newer copy of a series' first task can come from a device where the task did not repeat yet. */
function attachFirstOccurrences(draft: Draft): void {
  for (const recurrenceId of draft.data.recurrences.keys()) {
    const task = draft.data.tasks.get(recurrenceId);
    if (task && !isOccurrence(task)) draft.put('tasks', { ...task, recurrenceId, occurrenceIndex: 0 });
  }
}

/** Reconciles the occurrences of a recurrence that exists both locally and in the file. */
function mergeOccurrences(draft: Draft, backup: Tables, local: Recurrence, occurrences: Occurrence[]): void {
  const imported = backup.recurrences.get(local.id)!;
  addSkippedIndexes(draft, local.id, [...local.skippedIndexes, ...imported.skippedIndexes]);
  const merged = draft.get('recurrences', local.id);
  const [newerTasks, older] =
    imported.updatedAt > local.updatedAt ? [backup.tasks, local] : [draft.base.tasks, imported];

  const skipped: Occurrence[] = [];
  const outdated: Occurrence[] = [];
  for (const task of occurrences) {
    if (merged.skippedIndexes.includes(task.occurrenceIndex)) {
      // A skip in the file does not discard an occurrence that was worked on locally.
      const isNewSkip = !local.skippedIndexes.includes(task.occurrenceIndex);
      if (!draft.base.tasks.has(task.id) || (isNewSkip && isUnedited(task, local))) skipped.push(task);
    } else if (older.updatedAt < merged.updatedAt && !newerTasks.has(task.id) && isUnedited(task, older)) {
      outdated.push(task);
    }
  }
  removeTasks(draft, skipped);
  applyRecurrence(draft, merged, outdated, true);
}

/** Matches records by id and keeps the newer updatedAt. A tie keeps the local record. Settings stay local. */
export function mergeBackup(backup: UserData): Command {
  return (draft) => {
    for (const table of TABLE_NAMES) putNewerRecords(draft, backup, table);
    mergeProjectsByName(draft);
    keepOccurrenceWork(draft, backup);
    keepCheckpointReviews(draft, backup);
    attachFirstOccurrences(draft);

    const allOccurrences = [...draft.data.tasks.values()].filter(isOccurrence);
    for (const local of draft.base.recurrences.values()) {
      if (!backup.recurrences.has(local.id)) continue;
      const occurrences = allOccurrences.filter((task) => task.recurrenceId === local.id);
      mergeOccurrences(draft, backup, local, occurrences);
    }
  };
}
