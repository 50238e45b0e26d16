import type {
  Clock,
  PermissionStatus,
  ReminderLabels,
  ReminderResponse,
  Reminders,
  ScheduledReminder,
  Unsubscribe,
} from '@/services/types';

import { Listeners } from './Listeners';

export interface FakeReminder extends ScheduledReminder {
  title: string;
  body: string;
  hasStartAction: boolean;
}

/** Keeps reminders in memory. They fire only when fireDue is called. */
export class FakeReminders implements Reminders {
  permission: PermissionStatus = 'undetermined';
  /** The status after the system prompt. On Android, a first refusal leaves it 'undetermined'. */
  promptResult: PermissionStatus = 'granted';
  promptCount = 0;
  labels: ReminderLabels | null = null;
  readonly pending = new Map<string, FakeReminder>();
  readonly fired: FakeReminder[] = [];

  private readonly clock: Clock;
  private readonly responseListeners = new Listeners<ReminderResponse>();
  private launchResponse: ReminderResponse | null = null;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  async schedule(
    id: string,
    fireAt: number,
    title: string,
    body: string,
    hasStartAction = false,
  ): Promise<void> {
    if (fireAt <= this.clock.getTime()) throw new Error(`fireAt ${fireAt} of reminder ${id} is in the past`);
    if (this.permission === 'granted') this.pending.set(id, { id, fireAt, title, body, hasStartAction });
  }

  async cancel(id: string): Promise<void> {
    this.pending.delete(id);
  }

  async cancelAll(): Promise<void> {
    this.pending.clear();
  }

  async permissionStatus(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') {
      this.promptCount++;
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  async listScheduled(): Promise<ScheduledReminder[]> {
    return this.listPending();
  }

  async setLabels(labels: ReminderLabels): Promise<void> {
    this.labels = labels;
  }

  subscribeToResponses(listener: (response: ReminderResponse) => void): Unsubscribe {
    if (this.launchResponse) listener(this.launchResponse);
    this.launchResponse = null;
    return this.responseListeners.add(listener);
  }

  /** In firing order. */
  listPending(): FakeReminder[] {
    return [...this.pending.values()].sort((first, second) => first.fireAt - second.fireAt);
  }

  /** Fires and returns the reminders whose time the clock has reached. */
  fireDue(): FakeReminder[] {
    const due = this.listPending().filter(({ fireAt }) => fireAt <= this.clock.getTime());
    for (const { id } of due) this.pending.delete(id);
    this.fired.push(...due);
    return due;
  }

  /** While the app is not running, the response is kept for its launch. */
  respond(response: ReminderResponse): void {
    if (this.responseListeners.size > 0) this.responseListeners.emit(response);
    else this.launchResponse = response;
  }
}
