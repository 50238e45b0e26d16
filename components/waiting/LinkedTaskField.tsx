import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useField } from '@/components/form/useField';
import { formatDue } from '@/components/task/taskText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { List } from '@/components/ui/List';
import { OptionRow } from '@/components/ui/OptionRow';
import { SearchBar } from '@/components/ui/SearchBar';
import { SelectButton } from '@/components/ui/SelectButton';
import { Sheet } from '@/components/ui/Sheet';
import { Spacing } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useAppState } from '@/contexts/SessionContext';
import { createTaskSearch } from '@/domain/search';
import { selectProjectsById, selectTask, selectVisibleTasks } from '@/store/selectors';

interface TaskPickerSheetProps {
  selectedId: string | null;
  onSelect: (taskId: string) => void;
}

function TaskPickerSheet({ selectedId, onSelect }: TaskPickerSheetProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const openTasks = useAppState(selectVisibleTasks);
  const projects = useAppState(selectProjectsById);
  const [query, setQuery] = useState('');
  const searchTasks = useMemo(() => createTaskSearch(openTasks, projects), [openTasks, projects]);
  const tasks = useMemo(() => searchTasks(query), [searchTasks, query]);
  const emptyKey = query ? 'noMatch' : 'open';

  return (
    <Sheet title={t('waiting.linkedTask')} hasList>
      <View style={styles.search}>
        <SearchBar label={t('tasks.search')} query={query} onChange={setQuery} />
      </View>
      <List
        items={tasks}
        getKey={(task) => task.id}
        renderItem={(task) => (
          <OptionRow
            label={task.title}
            caption={formatDue(task, locale)}
            dotColor={projects.get(task.projectId ?? '')?.color}
            isSelected={task.id === selectedId}
            onPress={() => onSelect(task.id)}
          />
        )}
        empty={
          <EmptyState
            icon="search"
            title={t(`tasks.empty.${emptyKey}.title`)}
            message={t(`tasks.empty.${emptyKey}.message`)}
          />
        }
      />
    </Sheet>
  );
}

export function LinkedTaskField(): ReactElement {
  const { t } = useLocale();
  const showOverlay = useOverlay();
  const { value: taskId, setValue: setTaskId } = useField<string | null>('linkedTaskId');
  const title = useAppState((state) => selectTask(state, taskId)?.title);

  const openPicker = async (): Promise<void> => {
    const pickedId = await showOverlay<string>((close) => (
      <TaskPickerSheet selectedId={taskId} onSelect={close} />
    ));
    if (pickedId) setTaskId(pickedId);
  };

  return (
    <Field label={t('waiting.linkedTask')}>
      {({ frameStyle }) => (
        <SelectButton
          label={t('waiting.linkedTask')}
          icon="link"
          valueText={title}
          placeholder={t('waiting.chooseTask')}
          frameStyle={frameStyle}
          onPress={openPicker}
          onClear={() => setTaskId(null)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: Spacing.md, paddingBottom: Spacing.ms },
});
