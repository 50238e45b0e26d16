import type { ProjectFormValues } from '@/domain/forms';
import { findProjectByName, getNextProjectColor } from '@/domain/projects';

import type { Command, Draft } from '../draft';

export function saveProject(projectId: string, values: ProjectFormValues): Command {
  return (draft) => {
    const { timestamp } = draft.context;
    if (draft.data.projects.has(projectId)) draft.update('projects', projectId, values);
    else draft.put('projects', { id: projectId, ...values, createdAt: timestamp, updatedAt: timestamp });
  };
}

/** Returns the id of the project with this name. */
export function findOrCreateProject(draft: Draft, name: string): string {
  const projects = [...draft.data.projects.values()];
  const existing = findProjectByName(projects, name);
  if (existing) return existing.id;
  const projectId = draft.context.createId();
  saveProject(projectId, { name, color: getNextProjectColor(projects) })(draft);
  return projectId;
}

/** Deletes each project that is a key of targetIds, and moves its tasks and recurrences to the mapped project. */
export function replaceProjects(draft: Draft, targetIds: ReadonlyMap<string | null, string | null>): void {
  for (const table of ['tasks', 'recurrences'] as const) {
    for (const record of draft.data[table].values()) {
      const projectId = targetIds.get(record.projectId);
      if (projectId !== undefined) draft.put(table, { ...record, projectId });
    }
  }
  for (const project of draft.data.projects.values()) {
    if (targetIds.has(project.id)) draft.delete('projects', project.id);
  }
}

export function deleteProject(projectId: string): Command {
  return (draft) => replaceProjects(draft, new Map([[projectId, null]]));
}
