import { useMemo } from 'react';

import { useLocale } from '@/contexts/LocaleContext';
import { useSession } from '@/contexts/SessionContext';
import { useToastStore } from '@/contexts/ToastContext';
import type { CommitResult } from '@/store/appStore';
import type { Command } from '@/store/draft';

/** An action moves another button or row under the finger, which the second tap of a double tap would hit. */
const DOUBLE_TAP_MS = 400;

interface Feedback {
  message?: string;
  isUndoable?: boolean;
}

interface Commands {
  /** Rejects when the commit fails. For forms, which show the error themselves. */
  commit: (command: Command, feedback?: Feedback) => Promise<void>;
  /** Shows a toast when the commit fails, and resolves to whether the command was committed. */
  run: (command: Command, feedback?: Feedback) => Promise<boolean>;
  /** Shows the toast for a commit that was made without `commit` or `run`. */
  reportResult: (result: CommitResult, feedback?: Feedback) => void;
}

export function useCommands(): Commands {
  const session = useSession();
  const toastStore = useToastStore();
  const { t } = useLocale();

  return useMemo(() => {
    // Every commit replaces the toast, so Undo is offered only for the latest one.
    function reportResult(result: CommitResult, { message, isUndoable }: Feedback = {}): void {
      const count = result.movedCheckpointCount;
      const text = [message, count > 0 && t('toast.checkpointsMoved', { count })].filter(Boolean).join(' · ');
      const onUndo = isUndoable ? () => void run(result.undo) : undefined;
      toastStore.setState({ toast: text ? { message: text, onUndo } : null });
    }

    async function commit(command: Command, feedback?: Feedback): Promise<void> {
      const result = await session.execute(command);
      // A repeated tap changes nothing, and must leave the first tap's Undo in place.
      if (feedback?.isUndoable && result.changedRecordCount === 0) return;
      reportResult(result, feedback);
    }

    async function run(command: Command, feedback?: Feedback): Promise<boolean> {
      if (feedback?.isUndoable) {
        if (performance.now() - toastStore.getState().lastActionTime < DOUBLE_TAP_MS) return false;
        toastStore.setState({ lastActionTime: performance.now() });
      }
      try {
        await commit(command, feedback);
        return true;
      } catch (error) {
        session.store.services.logError('Command failed', error);
        toastStore.setState({ toast: { message: t('error.commandFailed') } });
        return false;
      }
    }

    return { commit, run, reportResult };
  }, [session, toastStore, t]);
}
