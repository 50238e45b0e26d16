import { useEffect, useState } from 'react';

import { useSession } from '@/contexts/SessionContext';
import { BackupError } from '@/domain/backup/backupError';
import type { Backup, ProgressCallback } from '@/domain/backup/parseBackup';
import type { ReadableFile } from '@/services/types';
import type { CommitResult } from '@/store/appStore';
import {
  importBackup,
  previewImport,
  readBackup,
  type ImportMode,
  type ImportPreview,
} from '@/store/importData';
import { yieldToEventLoop } from '@/store/serialQueue';

export type ImportState =
  | { step: 'reading' | 'importing'; fraction: number }
  | { step: 'unreadable'; error: unknown }
  | { step: 'preview'; backup: Backup; preview: ImportPreview; error?: unknown };

interface ImportFlow {
  state: ImportState;
  /** Resolves to null when the import fails; the state then holds the preview and the error. */
  startImport: (mode: ImportMode) => Promise<CommitResult | null>;
}

function createProgressReporter(
  step: 'reading' | 'importing',
  setState: (state: ImportState) => void,
): ProgressCallback {
  return (fraction) => {
    setState({ step, fraction });
    return yieldToEventLoop();
  };
}

/** Reads and validates `file` at once. Nothing is written until startImport. */
export function useImport(file: ReadableFile): ImportFlow {
  const session = useSession();
  const { store } = session;
  const [state, setState] = useState<ImportState>({ step: 'reading', fraction: 0 });

  useEffect(() => {
    async function readFile(): Promise<void> {
      try {
        await yieldToEventLoop();
        const backup = await readBackup(file, createProgressReporter('reading', setState));
        setState({ step: 'preview', backup, preview: await previewImport(store, backup) });
      } catch (error) {
        if (!(error instanceof BackupError)) store.services.logError('Reading a backup failed', error);
        setState({ step: 'unreadable', error });
      }
    }
    void readFile();
  }, [file, store]);

  async function startImport(mode: ImportMode): Promise<CommitResult | null> {
    if (state.step !== 'preview') return null;
    const reportProgress = createProgressReporter('importing', setState);
    try {
      await reportProgress(0);
      return await session.synchronizeAfterCommit(importBackup(store, state.backup, mode, reportProgress));
    } catch (error) {
      store.services.logError(`Import in mode ${mode} failed`, error);
      setState({ ...state, error });
      return null;
    }
  }

  return { state, startImport };
}
