import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { migrateDatabase } from '@/db/migrations';
import { addClosedTasks, readLaunchData } from '@/db/read';
import { writeChanges } from '@/db/write';
import type { ProgressCallback } from '@/domain/backup/parseBackup';
import { assertRecordLimit } from '@/domain/backup/serializeBackup';
import { countChangedRecords, countRecords, createEmptyDataset, type Dataset } from '@/domain/dataset';
import { detectLanguage } from '@/locales/locale';
import type { Services, SqlConnection } from '@/services/types';

import { generateMissingOccurrences } from './commands/recurrences';
import { revertChanges } from './commands/undo';
import { deriveFields } from './deriveFields';
import { Draft, type Command } from './draft';
import { createSerialQueue } from './serialQueue';
import { readEnvironment, type AppState } from './state';

export interface CommitResult {
  changedRecordCount: number;
  movedCheckpointCount: number;
  undo: Command;
}

export interface CommitOptions {
  /** False for bookkeeping, which does not count as a change to export or snapshot. Defaults to true. */
  isUserChange?: boolean;
  /** Runs with the current data, after the command has been applied to a draft and before any write. */
  beforeWrite?: (data: Dataset) => Promise<void>;
  onProgress?: ProgressCallback;
}

function markUserChange(draft: Draft): void {
  const { hasChangesSinceSnapshot, unexportedSince } = draft.data.deviceState;
  if (hasChangesSinceSnapshot && unexportedSince !== null) return;
  draft.updateDeviceState({
    hasChangesSinceSnapshot: true,
    unexportedSince: unexportedSince ?? draft.context.timestamp,
  });
}

/** Holds the current state, and is the only writer of the database. */
export class AppStore {
  readonly state: StoreApi<AppState>;
  readonly services: Services;

  private readonly connection: SqlConnection;
  private readonly enqueue = createSerialQueue();

  constructor(services: Services, connection: SqlConnection, data: Dataset) {
    this.services = services;
    this.connection = connection;
    this.state = createStore<AppState>(() => ({
      data,
      hasClosedTasks: false,
      permission: null,
      ...readEnvironment(services),
    }));
  }

  getState(): AppState {
    return this.state.getState();
  }

  getTimestamp(): string {
    return new Date(this.services.clock.getTime()).toISOString();
  }

  /** Publishes the time, zone, locale and font scale. Unchanged values keep their identity. */
  refreshEnvironment(): void {
    const state = this.getState();
    const environment = readEnvironment(this.services);
    if (shallow(environment.now, state.now)) environment.now = state.now;
    if (shallow(environment.deviceLocale, state.deviceLocale)) environment.deviceLocale = state.deviceLocale;
    this.state.setState(environment);
  }

  /** Resolves to all data, closed tasks included, once the queued commands have finished. */
  getCompleteData(): Promise<Dataset> {
    return this.enqueue(() => this.loadClosedTasks());
  }

  /** Returns what the command would change. Commits nothing. */
  previewCommand(command: Command): Promise<Draft> {
    return this.enqueue(() => this.applyToDraft(command));
  }

  /** Commits the command in one transaction, then publishes the result. On rejection nothing has changed. */
  execute(command: Command, options: CommitOptions = {}): Promise<CommitResult> {
    const { isUserChange = true, beforeWrite, onProgress } = options;
    return this.enqueue(async () => {
      const draft = await this.applyToDraft(command);
      const movedCheckpointCount = deriveFields(draft);
      generateMissingOccurrences(draft);
      if (countRecords(draft.data) > countRecords(draft.base)) assertRecordLimit(draft.data);

      const changedRecordCount = countChangedRecords(draft.getChanges());
      if (isUserChange && changedRecordCount > 0) markUserChange(draft);
      const changes = draft.getChanges();

      await beforeWrite?.(draft.base);
      if (changedRecordCount > 0 || changes.settings || changes.deviceState) {
        await writeChanges(this.connection, changes, onProgress);
        this.state.setState({ data: draft.data });
      }
      return { changedRecordCount, movedCheckpointCount, undo: revertChanges(draft.base, changes) };
    });
  }

  /** Waits for the queued commands, then closes the database. */
  close(): Promise<void> {
    return this.enqueue(() => this.connection.closeAsync());
  }

  private async loadClosedTasks(): Promise<Dataset> {
    const { data, hasClosedTasks } = this.getState();
    if (!hasClosedTasks) {
      this.state.setState({ data: await addClosedTasks(this.connection, data), hasClosedTasks: true });
    }
    return this.getState().data;
  }

  /** A command never sees partial data. */
  private async applyToDraft(command: Command): Promise<Draft> {
    const data = await this.loadClosedTasks();
    const { createId } = this.services;
    const draft = new Draft(data, {
      timestamp: this.getTimestamp(),
      today: this.getState().now.date,
      createId,
    });
    command(draft);
    return draft;
  }
}

/** Opens, migrates and reads the database. On rejection the file is closed and has not been modified. */
export async function openStore(services: Services): Promise<AppStore> {
  const connection = await services.database.open();
  try {
    await migrateDatabase(connection, createEmptyDataset(detectLanguage(services.device.getLocale())));
    return new AppStore(services, connection, await readLaunchData(connection));
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}
