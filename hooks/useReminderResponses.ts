import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { RootStackParamList } from '@/constants/routes';
import { useLocale } from '@/contexts/LocaleContext';
import { useSession } from '@/contexts/SessionContext';
import { parseReminderId } from '@/domain/reminders';
import type { ReminderResponse } from '@/services/types';
import { changeTaskStatus } from '@/store/commands/tasks';

import { useCommands } from './useCommands';

/**
 * Opens the record of a tapped reminder. While `canNavigate` is false, because the app is still loading or an
 * editor is open, navigation waits: on iOS a screen pushed during a modal lands behind it.
 */
export function useReminderResponses(
  navigation: NavigationContainerRef<RootStackParamList>,
  canNavigate: boolean,
): void {
  const { store } = useSession();
  const { run } = useCommands();
  const { t } = useLocale();
  const [response, setResponse] = useState<ReminderResponse | null>(null);
  const openedResponse = useRef<ReminderResponse | null>(null);

  const handleResponse = useEffectEvent((received: ReminderResponse) => {
    const taskId = parseReminderId(received.reminderId).key;
    if (received.action === 'start' && store.getState().data.tasks.has(taskId)) {
      void run(changeTaskStatus(taskId, 'start'), { message: t('toast.start'), isUndoable: true });
    }
    setResponse(received);
  });

  const openRecord = useEffectEvent(({ reminderId }: ReminderResponse) => {
    const { kind, key } = parseReminderId(reminderId);
    if (kind === 'followUp') {
      navigation.dispatch(StackActions.push('WaitingEditor', { itemId: key }));
    } else if (kind === 'summary') {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
    } else {
      const taskId = kind === 'checkpoint' ? store.getState().data.checkpoints.get(key)?.taskId : key;
      navigation.dispatch(StackActions.push('TaskDetail', { taskId: taskId ?? '' }));
    }
  });

  useEffect(
    () => store.services.reminders.subscribeToResponses((received) => handleResponse(received)),
    [store],
  );

  useEffect(() => {
    if (!response || !canNavigate || response === openedResponse.current) return;
    openedResponse.current = response;
    openRecord(response);
  }, [response, canNavigate]);
}
