import type { Services, Unsubscribe } from '@/services/types';

import { openStore, type AppStore, type CommitResult } from './appStore';
import { recomputeStartDates } from './deriveFields';
import type { Command } from './draft';
import { ReminderScheduler } from './reminderScheduler';
import { createSerialQueue } from './serialQueue';
import { writeDailySnapshot } from './snapshots';

const MINUTE_MS = 60_000;

/** The running app: the store, and the work that follows commits, the clock and the app's lifecycle. */
export class Session {
  readonly store: AppStore;
  readonly reminders: ReminderScheduler;

  private readonly enqueueMaintenance = createSerialQueue();
  private isClosed = false;
  private minuteTimer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribeFromForeground: Unsubscribe | undefined;

  constructor(store: AppStore) {
    this.store = store;
    this.reminders = new ReminderScheduler(store);
  }

  /** Commits a user's command. Reminders follow in the background and cannot fail the commit. */
  execute(command: Command): Promise<CommitResult> {
    return this.synchronizeAfterCommit(this.store.execute(command));
  }

  /** Synchronises reminders after `commit`, and asks for permission once the data can produce any. */
  async synchronizeAfterCommit(commit: Promise<CommitResult>): Promise<CommitResult> {
    const result = await commit;
    const { data, permission } = this.store.getState();
    const hasReminderSource = result.changedRecordCount > 0 && data.tasks.size + data.waitingItems.size > 0;
    if (hasReminderSource && permission !== 'granted' && !data.deviceState.hasRequestedPermission) {
      void this.reminders.requestPermission();
    } else {
      void this.reminders.synchronize();
    }
    return result;
  }

  /** Resolves when the launch work has finished. Screens do not wait for it. Rejects if the data is unreadable. */
  async start(): Promise<void> {
    const { device, files } = this.store.services;
    await this.store.getCompleteData();
    if (this.isClosed) return;
    this.unsubscribeFromForeground = device.subscribeToForeground((isForeground) => {
      void (isForeground ? this.refreshState() : this.runMaintenance('Daily snapshot', writeDailySnapshot));
    });
    await this.refreshState();
    await this.runMaintenance('Clearing temporary files', () => files.clearTemporaryFiles());
  }

  /** Waits for the background work, then closes the database. */
  async close(): Promise<void> {
    if (this.isClosed) return;
    this.isClosed = true;
    this.unsubscribeFromForeground?.();
    clearTimeout(this.minuteTimer);
    await this.enqueueMaintenance(() => this.reminders.synchronize());
    await this.store.close();
  }

  /** Runs at launch, on foreground, and when the date or the time zone changes. */
  async refreshState(): Promise<void> {
    this.store.refreshEnvironment();
    this.scheduleMinuteTick();
    await Promise.all([
      // Every commit tops up occurrences. Start dates are checked too, as an app update can add holidays.
      this.runMaintenance('Refreshing tasks', (store) =>
        store.execute(
          (draft) => recomputeStartDates(draft, draft.base.tasks.values(), draft.createCalendar()),
          {
            isUserChange: false,
          },
        ),
      ),
      this.runMaintenance('Rescheduling reminders', () => this.reminders.rescheduleAll()),
      this.runMaintenance('Daily snapshot', writeDailySnapshot),
    ]);
  }

  private runMaintenance(name: string, job: (store: AppStore) => Promise<unknown>): Promise<unknown> {
    return this.enqueueMaintenance(() => job(this.store)).catch((error: unknown) =>
      this.store.services.logError(`${name} failed`, error),
    );
  }

  /** A due time can pass at any minute, and the date changes at one of them. */
  private scheduleMinuteTick(): void {
    const { now, timeZone } = this.store.getState();
    clearTimeout(this.minuteTimer);
    this.minuteTimer = setTimeout(
      () => {
        this.store.refreshEnvironment();
        const state = this.store.getState();
        if (state.now.date !== now.date || state.timeZone !== timeZone) void this.refreshState();
        else this.scheduleMinuteTick();
      },
      MINUTE_MS - (this.store.services.clock.getTime() % MINUTE_MS),
    );
  }
}

export async function openSession(services: Services): Promise<Session> {
  return new Session(await openStore(services));
}
