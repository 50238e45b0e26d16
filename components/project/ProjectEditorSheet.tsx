import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DeleteButton } from '@/components/form/DeleteButton';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useField } from '@/components/form/useField';
import { Eyebrow } from '@/components/ui/Eyebrow';
import { Icon } from '@/components/ui/Icon';
import { Column, WrapRow } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, PROJECT_COLORS, Spacing } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAppState } from '@/contexts/SessionContext';
import { createProjectFormSchema } from '@/domain/forms';
import { getNextProjectColor } from '@/domain/projects';
import type { Project } from '@/domain/records';
import { useCommands } from '@/hooks/useCommands';
import { deleteProject, saveProject } from '@/store/commands/projects';
import { selectProjects } from '@/store/selectors';

const COLOR_NAMES = Object.keys(PROJECT_COLORS) as (keyof typeof PROJECT_COLORS)[];

function ColorField(): ReactElement {
  const { t } = useLocale();
  const { value, setValue } = useField<string>('color');
  return (
    <Column gap={Spacing.xs}>
      <Eyebrow text={t('project.color')} />
      <WrapRow role="radiogroup" aria-label={t('project.color')} gap={0}>
        {COLOR_NAMES.map((name) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`color.${name}`)}
            aria-checked={value === PROJECT_COLORS[name]}
            onPress={() => setValue(PROJECT_COLORS[name])}
            style={styles.target}
          >
            <View style={[styles.swatch, { backgroundColor: PROJECT_COLORS[name] }]}>
              {value === PROJECT_COLORS[name] && <Icon name="check" color="onBrand" />}
            </View>
          </Touchable>
        ))}
      </WrapRow>
    </Column>
  );
}

/** Creates a project when `project` is undefined. */
export function ProjectEditorSheet({ project }: { project?: Project }): ReactElement {
  const { t } = useLocale();
  const { createId } = useServices();
  const { commit } = useCommands();
  const [projectId] = useState(() => project?.id ?? createId());
  const otherProjects = useAppState(selectProjects).filter(({ id }) => id !== projectId);
  const form = useForm({
    resolver: zodResolver(createProjectFormSchema(otherProjects.map(({ name }) => name))),
    defaultValues: { name: project?.name ?? '', color: project?.color ?? getNextProjectColor(otherProjects) },
  });

  return (
    <FormSheet
      form={form}
      title={t(project ? 'project.edit' : 'project.new')}
      onSubmit={(values) => commit(saveProject(projectId, values))}
    >
      <TextField name="name" label={t('project.name')} autoFocus={!project} />
      <ColorField />
      {project && (
        <DeleteButton
          title={t('project.deleteTitle')}
          message={t('project.deleteMessage', { name: project.name })}
          onDelete={() =>
            commit(deleteProject(projectId), { message: t('toast.projectDeleted'), isUndoable: true })
          }
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: Spacing.xs },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: MIN_TOUCH_SIZE / 2 },
});
