import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { AddTaskButton } from '@/components/task/AddTaskButton';
import { SwipeableTaskRow } from '@/components/task/SwipeableTaskRow';
import { ColorDot } from '@/components/ui/ColorDot';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenTitle, SectionHeader } from '@/components/ui/Headings';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SearchBar } from '@/components/ui/SearchBar';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import { groupBy } from '@/domain/collections';
import type { Project, Task } from '@/domain/records';
import { createTaskSearch } from '@/domain/search';
import { useScreenState } from '@/hooks/useScreenState';
import { selectProjects, selectProjectsById } from '@/store/selectors';
import { TASK_FILTERS, TASK_LIST_SELECTORS, type TaskFilter } from '@/store/taskListSelectors';

type ListItem = Task | { project: Project | null; taskCount: number };

const EMPTY_ICONS = {
  open: 'checklist',
  done: 'task-alt',
  archived: 'archive',
  noMatch: 'search-off',
} as const;

/** Puts a header before each project's tasks. Tasks without a project come last. */
function groupByProject(tasks: readonly Task[], projects: readonly Project[]): ListItem[] {
  const tasksByProject = groupBy(tasks, (task) => task.projectId);
  return [...projects, null].flatMap((project) => {
    const group = tasksByProject.get(project?.id ?? null);
    return group ? [{ project, taskCount: group.length }, ...group] : [];
  });
}

function getKey(item: ListItem): string {
  return 'taskCount' in item ? `project:${item.project?.id}` : item.id;
}

function getType(item: ListItem): string {
  return 'taskCount' in item ? 'header' : 'task';
}

export function TasksScreen(): ReactElement {
  const { t } = useLocale();
  const [filter, setFilter] = useState<TaskFilter>('open');
  const [query, setQuery] = useState('');
  const [swipedTaskId, setSwipedTaskId] = useState<string | null>(null);
  const tasks = useScreenState(TASK_LIST_SELECTORS[filter]);
  const isLoaded = useAppState((state) => filter === 'open' || state.hasClosedTasks);
  const projects = useAppState(selectProjects);
  const projectsById = useAppState(selectProjectsById);

  // The typed character appears before the list is searched.
  const deferredQuery = useDeferredValue(query);
  const searchTasks = useMemo(() => createTaskSearch(tasks, projectsById), [tasks, projectsById]);
  const items = useMemo(
    () => groupByProject(searchTasks(deferredQuery), projects),
    [searchTasks, projects, deferredQuery],
  );

  const handleOpenChange = useCallback((taskId: string, isOpen: boolean) => {
    setSwipedTaskId((current) => {
      if (isOpen) return taskId;
      return current === taskId ? null : current;
    });
  }, []);

  const renderItem = useCallback(
    (item: ListItem) => {
      if (!('taskCount' in item)) {
        return (
          <SwipeableTaskRow task={item} isOpen={item.id === swipedTaskId} onOpenChange={handleOpenChange} />
        );
      }
      const { project, taskCount } = item;
      return (
        <SectionHeader
          title={project?.name ?? t('project.none')}
          detail={taskCount}
          leading={<ColorDot color={project?.color} />}
        />
      );
    },
    [swipedTaskId, handleOpenChange, t],
  );

  const header = (
    <>
      <SearchBar label={t('tasks.search')} query={query} onChange={setQuery} />
      <SegmentedControl
        label={t('tasks.filterLabel')}
        options={TASK_FILTERS.map((value) => ({ value, label: t(`tasks.filter.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </>
  );

  const emptyKey = deferredQuery.trim() ? 'noMatch' : filter;
  const empty = (
    <EmptyState
      icon={EMPTY_ICONS[emptyKey]}
      title={t(`tasks.empty.${emptyKey}.title`)}
      message={t(`tasks.empty.${emptyKey}.message`)}
    >
      {emptyKey === 'open' && <AddTaskButton />}
    </EmptyState>
  );

  return (
    <Screen
      header={
        <ScreenTitle
          title={t('tab.Tasks')}
          subtitle={t(`tasks.subtitle.${filter}`, { count: tasks.length })}
        />
      }
    >
      <List
        items={items}
        getKey={getKey}
        getType={getType}
        renderItem={renderItem}
        header={header}
        empty={isLoaded ? empty : <ActivityIndicator aria-label={t('common.loading')} />}
      />
    </Screen>
  );
}
