import { PROJECT_COLORS } from '@/constants/theme';

import type { Project } from './records';
import { getNameKey } from './text';

export function findProjectByName(projects: readonly Project[], name: string): Project | undefined {
  const nameKey = getNameKey(name);
  return projects.find((project) => getNameKey(project.name) === nameKey);
}

/** Returns the first of the least-used colours. */
export function getNextProjectColor(projects: readonly Project[]): string {
  const countUses = (color: string): number => projects.filter((project) => project.color === color).length;
  return Object.values<string>(PROJECT_COLORS).reduce((best, color) =>
    countUses(color) < countUses(best) ? color : best,
  );
}
