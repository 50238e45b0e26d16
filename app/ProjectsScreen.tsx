import type { ReactElement } from 'react';

import { ProjectEditorSheet } from '@/components/project/ProjectEditorSheet';
import { BackBar } from '@/components/ui/BackBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenTitle } from '@/components/ui/Headings';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/contexts/LocaleContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useAppState } from '@/contexts/SessionContext';
import type { Project } from '@/domain/records';
import { selectProjects } from '@/store/selectors';
import { selectProjectTaskCounts } from '@/store/taskListSelectors';

export function ProjectsScreen(): ReactElement {
  const { t } = useLocale();
  const showOverlay = useOverlay();
  const projects = useAppState(selectProjects);
  const taskCounts = useAppState(selectProjectTaskCounts);
  const openEditor = (project?: Project): void =>
    void showOverlay(() => <ProjectEditorSheet project={project} />);

  const renderProject = (project: Project): ReactElement => (
    <ListRow
      title={project.name}
      subtitle={t('project.taskCounts', taskCounts.get(project.id) ?? { openCount: 0, closedCount: 0 })}
      color={project.color}
      onPress={() => openEditor(project)}
    />
  );

  return (
    <Screen
      header={<BackBar />}
      footer={<Button icon="add" label={t('project.new')} onPress={() => openEditor()} />}
    >
      <List
        items={projects}
        getKey={(project) => project.id}
        renderItem={renderProject}
        header={<ScreenTitle title={t('project.title')} />}
        empty={
          <EmptyState icon="folder" title={t('project.emptyTitle')} message={t('project.emptyMessage')} />
        }
      />
    </Screen>
  );
}
