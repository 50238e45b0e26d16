import type { ReactElement } from 'react';

import { List } from '@/components/ui/List';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import { selectProjects } from '@/store/selectors';

/** A null projectId is "No project"; an undefined one is "All projects". */
export interface ProjectChoice {
  projectId: string | null | undefined;
}

interface ProjectPickerSheetProps extends ProjectChoice {
  offersAll?: boolean;
  onSelect: (choice: ProjectChoice) => void;
}

export function ProjectPickerSheet({
  projectId,
  offersAll = false,
  onSelect,
}: ProjectPickerSheetProps): ReactElement {
  const { t } = useLocale();
  const projects = useAppState(selectProjects);
  const options: { id: ProjectChoice['projectId']; name: string; color?: string }[] = [
    ...(offersAll ? [{ id: undefined, name: t('project.all') }] : []),
    { id: null, name: t('project.none') },
    ...projects,
  ];
  return (
    <Sheet title={t('project.label')} hasList>
      <List
        items={options}
        getKey={({ id }) => (id ? `project:${id}` : String(id))}
        renderItem={({ id, name, color }) => (
          <OptionRow
            label={name}
            dotColor={color}
            isSelected={id === projectId}
            onPress={() => onSelect({ projectId: id })}
          />
        )}
      />
    </Sheet>
  );
}
