import { shallow } from 'zustand/vanilla/shallow';

import { createLocale } from '@/locales/locale';
import type { Language } from '@/locales/types';

import type { AppStore } from './appStore';
import { setNotificationIds } from './commands/notificationIds';
import { updateDeviceState } from './commands/settings';
import { computeReminders, type ReminderRequest } from './reminderContent';
import { createSerialQueue, yieldToEventLoop } from './serialQueue';

/** Reconciles the system's scheduled reminders with the data. Its methods log failures and never reject. */
export class ReminderScheduler {
  private readonly store: AppStore;
  private readonly enqueue = createSerialQueue();
  /** What this process has scheduled. It starts empty, so a launch schedules everything again. */
  private readonly appliedRequests = new Map<string, ReminderRequest>();
  private labelLanguage: Language | null = null;
  private waitingSync: Promise<void> | null = null;

  constructor(store: AppStore) {
    this.store = store;
  }

  /** Calls made while a synchronisation is waiting to start share that synchronisation. */
  synchronize(): Promise<void> {
    this.waitingSync ??= this.enqueue(async () => {
      await yieldToEventLoop();
      this.waitingSync = null;
      await this.logFailure('Reminder synchronisation failed', () => this.reconcileReminders());
    });
    return this.waitingSync;
  }

  /** Schedules every reminder again: the system can drop alarms, and exact-alarm permission can change. */
  rescheduleAll(): Promise<void> {
    void this.enqueue(async () => this.appliedRequests.clear());
    this.waitingSync = null;
    return this.synchronize();
  }

  async requestPermission(): Promise<void> {
    await this.logFailure('Notification permission request failed', async () => {
      await this.applyLabels();
      await this.store.services.reminders.requestPermission();
      await this.store.execute(updateDeviceState({ hasRequestedPermission: true }), { isUserChange: false });
    });
    await this.synchronize();
  }

  private async logFailure(message: string, operation: () => Promise<void>): Promise<void> {
    await operation().catch((error: unknown) => this.store.services.logError(message, error));
  }

  private async applyLabels(): Promise<void> {
    const { data, deviceLocale, now } = this.store.getState();
    const { language } = data.settings;
    if (language === this.labelLanguage) return;
    const { t } = createLocale(language, deviceLocale, now.date);
    await this.store.services.reminders.setLabels({
      channelName: t('reminder.channelName'),
      startAction: t('action.start'),
    });
    this.labelLanguage = language;
  }

  private async reconcileReminders(): Promise<void> {
    const { reminders } = this.store.services;
    const permission = await reminders.permissionStatus();
    this.store.state.setState({ permission });
    if (permission === 'granted') {
      await this.applyLabels();
      await this.applyRequests();
    } else {
      await reminders.cancelAll();
      this.appliedRequests.clear();
    }
    await this.store.execute(setNotificationIds(new Set(this.appliedRequests.keys())), {
      isUserChange: false,
    });
  }

  private async applyRequests(): Promise<void> {
    const { reminders, clock } = this.store.services;
    const scheduled = await reminders.listScheduled();
    this.store.refreshEnvironment();
    const currentTime = clock.getTime();
    const { requests, elapsedIds } = computeReminders(this.store.getState(), currentTime);
    const requestedIds = new Set(requests.map((request) => request.id));

    for (const id of this.appliedRequests.keys()) {
      if (!requestedIds.has(id)) this.appliedRequests.delete(id);
    }
    for (const { id, fireAt } of scheduled) {
      // Android can deliver an inexact alarm long after its time, so one that has just passed is left alone.
      const isAwaitingDelivery = fireAt <= currentTime && elapsedIds.has(id);
      if (requestedIds.has(id) || isAwaitingDelivery) continue;
      await this.logFailure(`Cancelling reminder ${id} failed`, () => reminders.cancel(id));
    }
    for (const request of requests) {
      if (shallow(request, this.appliedRequests.get(request.id))) continue;
      const { id, fireAt, title, body, hasStartAction } = request;
      this.appliedRequests.delete(id);
      await this.logFailure(`Scheduling reminder ${id} failed`, async () => {
        await reminders.schedule(id, fireAt, title, body, hasStartAction);
        this.appliedRequests.set(id, request);
      });
    }
  }
}
