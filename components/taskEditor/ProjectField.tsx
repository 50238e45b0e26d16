import type { ReactElement } from 'react';

import { TextField } from '@/components/form/TextField';
import { useField } from '@/components/form/useField';
import { ProjectPickerSheet, type ProjectChoice } from '@/components/project/ProjectPickerSheet';
import { Chip } from '@/components/ui/Chip';
import { Eyebrow } from '@/components/ui/Eyebrow';
import { Column, WrapRow } from '@/components/ui/Stack';
import { useLocale } from '@/contexts/LocaleContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useAppState } from '@/contexts/SessionContext';
import { selectProjects } from '@/store/selectors';

const MAX_CHIP_COUNT = 5;

export function ProjectField(): ReactElement {
  const { t } = useLocale();
  const showOverlay = useOverlay();
  const projects = useAppState(selectProjects);
  const { value: projectId, setValue: setProjectId } = useField<string | null>('projectId');
  const { value: newName, setValue: setNewName } = useField<string | null>('newProjectName');
  const isCreating = newName !== null;
  const shownProjects = projects.filter(({ id }, index) => index < MAX_CHIP_COUNT || id === projectId);

  const selectProject = (id: string | null): void => {
    setProjectId(id);
    setNewName(null);
  };

  const openPicker = async (): Promise<void> => {
    const choice = await showOverlay<ProjectChoice>((close) => (
      <ProjectPickerSheet projectId={projectId} onSelect={close} />
    ));
    if (choice) selectProject(choice.projectId ?? null);
  };

  return (
    <Column gap={2}>
      <Eyebrow text={t('project.label')} />
      <WrapRow gap={6}>
        <Chip
          label={t('editor.noProject')}
          isSelected={!isCreating && projectId === null}
          onPress={() => selectProject(null)}
        />
        {shownProjects.map(({ id, name, color }) => (
          <Chip
            key={id}
            label={name}
            dotColor={color}
            isSelected={!isCreating && id === projectId}
            onPress={() => selectProject(id)}
          />
        ))}
        {shownProjects.length < projects.length && (
          <Chip label={t('editor.moreProjects')} trailingIcon="expand-more" onPress={openPicker} />
        )}
        <Chip
          label={t('editor.newProject')}
          isSelected={isCreating}
          onPress={() => setNewName(newName ?? '')}
        />
      </WrapRow>
      {isCreating && (
        <TextField
          name="newProjectName"
          label={t('project.name')}
          placeholder={t('project.name')}
          isLabelHidden
          autoFocus
        />
      )}
    </Column>
  );
}
