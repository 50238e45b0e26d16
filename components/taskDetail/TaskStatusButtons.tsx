import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTaskActions } from '@/components/task/useTaskActions';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { useLocale } from '@/contexts/LocaleContext';
import type { Task } from '@/domain/records';
import type { TaskAction } from '@/domain/task';

/** The last action of each status is the main one. */
const ACTIONS_BY_STATUS: Record<Task['status'], { action: TaskAction; icon: IconName }[]> = {
  not_started: [
    { action: 'complete', icon: 'check' },
    { action: 'start', icon: 'play-arrow' },
  ],
  in_progress: [{ action: 'complete', icon: 'check' }],
  done: [{ action: 'reopen', icon: 'undo' }],
  archived: [{ action: 'unarchive', icon: 'unarchive' }],
};

export function TaskStatusButtons({ task }: { task: Task }): ReactElement {
  const { t } = useLocale();
  const { changeStatus } = useTaskActions();
  const actions = ACTIONS_BY_STATUS[task.status];
  return (
    <Row gap={10}>
      {actions.map(({ action, icon }, index) => {
        const isMain = index === actions.length - 1;
        return (
          <View key={action} style={isMain && styles.main}>
            <Button
              variant={isMain ? 'primary' : 'secondary'}
              icon={icon}
              label={t(`action.${action}`)}
              onPress={() => changeStatus(task, action)}
            />
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1 },
});
