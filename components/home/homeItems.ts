import type { HomeSections } from '@/domain/home';
import type { Checkpoint, Task, WaitingItem } from '@/domain/records';

export type HomeSectionId = keyof HomeSections;

export type HomeItem =
  | { type: 'header'; section: HomeSectionId; itemCount: number; isFirst: boolean }
  | { type: 'task'; section: HomeSectionId; task: Task }
  | { type: 'checkpoint'; task: Task; checkpoint: Checkpoint }
  | { type: 'waiting'; waitingItem: WaitingItem }
  | { type: 'empty' };

export function getHomeItemKey(item: HomeItem): string {
  switch (item.type) {
    case 'header':
      return `header:${item.section}`;
    case 'task':
      return `task:${item.task.id}`;
    case 'checkpoint':
      return `checkpoint:${item.checkpoint.id}`;
    case 'waiting':
      return `waiting:${item.waitingItem.id}`;
    case 'empty':
      return 'empty';
  }
}

/** Flattens the sections into list items, and leaves out the empty ones. */
export function listHomeItems(sections: HomeSections): HomeItem[] {
  const items: HomeItem[] = [];
  const addSection = (section: HomeSectionId, rows: HomeItem[]): void => {
    if (rows.length === 0) return;
    const isFirst = items.length === 0 || items.at(-1)?.type === 'empty';
    items.push({ type: 'header', section, itemCount: rows.length, isFirst });
    for (const row of rows) items.push(row);
  };
  const addTaskSection = (section: Exclude<HomeSectionId, 'checkpointsToday' | 'followUpsDue'>): void =>
    addSection(
      section,
      sections[section].map((task) => ({ type: 'task', section, task })),
    );

  addTaskSection('startToday');
  addTaskSection('overdueStart');
  addTaskSection('startEarly');
  addTaskSection('inProgress');
  addSection(
    'checkpointsToday',
    sections.checkpointsToday.map((row) => ({ type: 'checkpoint', ...row })),
  );
  addSection(
    'followUpsDue',
    sections.followUpsDue.map((waitingItem) => ({ type: 'waiting', waitingItem })),
  );
  if (items.length === 0) items.push({ type: 'empty' });
  addTaskSection('comingUp');
  return items;
}
