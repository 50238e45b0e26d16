import { addClosedTasks, readLaunchData } from '@/db/read';
import { createMemoryServices, type MemoryServices } from '@/dev/fakes/createMemoryServices';
import { createMemoryFile } from '@/dev/fakes/fakeFiles';
import { serializeBackup } from '@/domain/backup/serializeBackup';
import { mapTables, type UserData } from '@/domain/dataset';
import type { CheckpointFormValues, TaskFormValues, WaitingFormValues } from '@/domain/forms';
import { toInstant, toLocalDateTime } from '@/domain/timeZone';
import { addCheckpoints } from '@/store/commands/checkpoints';
import { addTask } from '@/store/commands/tasks';
import { saveWaitingItem } from '@/store/commands/waitingItems';
import type { Command } from '@/store/draft';
import { importBackup, readBackup, type ImportMode } from '@/store/importData';
import { openSession, type Session } from '@/store/session';

import { buildTaskValues, buildWaitingValues, NOW } from './records';

const openPhones = new Set<TestPhone>();

afterEach(async () => {
  for (const phone of openPhones) await phone.dispose();
});

export function createTestServices(timeZone = 'Asia/Seoul'): MemoryServices {
  return createMemoryServices(toInstant(NOW, timeZone), timeZone);
}

/** Makes every statement that matches `pattern` throw. */
export function failStatements(services: MemoryServices, pattern: RegExp): void {
  services.database.beforeStatement = (source) => {
    if (pattern.test(source)) throw new Error('SQLITE_FULL');
  };
}

export async function readDatabase(services: Pick<MemoryServices, 'database'>) {
  const connection = await services.database.open();
  return addClosedTasks(connection, await readLaunchData(connection));
}

/** The user's data without notificationId, which depends on the device and the time. */
export function getComparableData(data: UserData) {
  const tables = mapTables(
    (table) => new Map([...data[table]].map(([id, record]) => [id, { ...record, notificationId: null }])),
  );
  return { ...tables, settings: data.settings };
}

/** The app without its screens: a real session and SQLite on fake services. */
export class TestPhone {
  session!: Session;
  readonly services: MemoryServices;

  constructor(services: MemoryServices) {
    this.services = services;
  }

  static async launch(services = createTestServices()): Promise<TestPhone> {
    const phone = new TestPhone(services);
    await phone.relaunch();
    openPhones.add(phone);
    return phone;
  }

  get state() {
    return this.session.store.getState();
  }

  get data() {
    return this.state.data;
  }

  async relaunch(): Promise<void> {
    await this.session?.close();
    this.session = await openSession(this.services);
    await this.session.start();
  }

  async dispose(): Promise<void> {
    openPhones.delete(this);
    this.services.database.beforeStatement = () => undefined;
    await this.session.close();
    this.services.database.dispose();
  }

  /** Commits a command one second after the previous one, and waits for its reminders. */
  async execute(command: Command) {
    this.services.clock.offsetMs += 1000;
    const result = await this.session.execute(command);
    await this.waitForReminders();
    return result;
  }

  /** The first synchronisation can precede the answer to a permission prompt. */
  async waitForReminders(): Promise<void> {
    await this.session.reminders.synchronize();
    await this.session.reminders.synchronize();
  }

  addTask(id: string, overrides: Partial<TaskFormValues> = {}) {
    return this.execute(addTask(id, buildTaskValues(overrides)));
  }

  addWaitingItem(id: string, overrides: Partial<WaitingFormValues> = {}) {
    return this.execute(saveWaitingItem(id, buildWaitingValues(overrides)));
  }

  /** Returns the id of the new checkpoint. */
  async addCheckpoint(taskId: string, overrides: Partial<CheckpointFormValues> = {}): Promise<string> {
    const values = { date: '2027-01-20', label: 'Draft', targetPercent: 50, ...overrides };
    await this.execute(addCheckpoints(taskId, [values], 'single'));
    return [...this.data.checkpoints.keys()].at(-1)!;
  }

  getTask(id: string) {
    return this.data.tasks.get(id)!;
  }

  /** Moves the clock while the app is closed. Due reminders fire. */
  setClock(date: string, time = '08:00'): void {
    this.services.clock.setTime(toInstant({ date, time }, this.services.clock.timeZone));
    this.services.reminders.fireDue();
  }

  /** Moves the clock and brings the app to the foreground. */
  async resumeAt(date: string, time?: string): Promise<void> {
    this.setClock(date, time);
    await this.session.refreshState();
  }

  /** Returns `<id> <local date> <local time>` of each pending reminder whose id starts with `prefix`. */
  listReminders(prefix = ''): string[] {
    return this.services.reminders
      .listPending()
      .filter(({ id }) => id.startsWith(prefix))
      .map(({ id, fireAt }) => {
        const { date, time } = toLocalDateTime(fireAt, this.services.clock.timeZone);
        return `${id} ${date} ${time}`;
      });
  }

  exportBytes(): Uint8Array {
    return serializeBackup(this.data, this.session.store.getTimestamp());
  }

  async importBytes(bytes: Uint8Array, mode: ImportMode) {
    const backup = await readBackup(createMemoryFile(bytes));
    const result = await this.session.synchronizeAfterCommit(importBackup(this.session.store, backup, mode));
    await this.waitForReminders();
    return result;
  }
}
