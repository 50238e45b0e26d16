import type { ComponentType } from 'react';

import type { DeviceLocale } from '@/locales/types';

export type Unsubscribe = () => void;

export type SqlValue = string | number | boolean | null;

/** The subset of expo-sqlite's SQLiteDatabase that the app uses. */
export interface SqlConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getFirstAsync<Row>(source: string): Promise<Row | null>;
  closeAsync(): Promise<void>;
}

export interface DatabaseFile {
  open(): Promise<SqlConnection>;
  /** Renames the closed database, so that the next open creates a new one. Deletes nothing. */
  archive(suffix: string): Promise<void>;
  /** Reverses archive, and discards the database created since. */
  unarchive(suffix: string): Promise<void>;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
  /** IANA name of the current time zone. */
  getTimeZone(): string;
}

export interface Device {
  getLocale(): DeviceLocale;
  getFontScale(): number;
  /** Applies the theme to native views such as the keyboard. 'system' removes the override. */
  setColorScheme(theme: 'system' | 'light' | 'dark'): void;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  /** The most recently added listener handles Android's Back button. */
  subscribeToBackButton(listener: () => void): Unsubscribe;
}

/** 'undetermined' means not granted, and the system prompt can still be shown. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface ScheduledReminder {
  id: string;
  fireAt: number;
}

export interface ReminderResponse {
  reminderId: string;
  action: 'open' | 'start';
}

export interface ReminderLabels {
  channelName: string;
  startAction: string;
}

export interface Reminders {
  /** Replaces any reminder with the same id. Does nothing without permission. */
  schedule(id: string, fireAt: number, title: string, body: string, hasStartAction?: boolean): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  permissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  listScheduled(): Promise<ScheduledReminder[]>;
  /** Must be called before requestPermission and schedule. */
  setLabels(labels: ReminderLabels): Promise<void>;
  /** Also delivers the response that launched the app. */
  subscribeToResponses(listener: (response: ReminderResponse) => void): Unsubscribe;
}

export interface Connectivity {
  /** Calls the listener with the current state, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface ReadableFile {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface Files {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<ReadableFile | null>;
  /** Deletes the copies left by sharing and picking. */
  clearTemporaryFiles(): Promise<void>;
}

export interface SnapshotFiles {
  listNames(): Promise<string[]>;
  open(name: string): ReadableFile;
  /** The file is listed only after it has been written completely. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  delete(name: string): Promise<void>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Both methods resolve the same way whether the user shares or cancels. Calls must not overlap. */
export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
  /** Null where the system has no exact-alarm permission. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}

/** An ad receives these callbacks and no user data. */
export interface AdSlotProps {
  onLoad: () => void;
  onError: () => void;
}

/** Values are `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
export interface DatePickerRequest {
  mode: 'date' | 'time';
  title: string;
  value: string;
  minDate: string;
  maxDate: string;
}

export interface DatePickerProps extends DatePickerRequest {
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface Services {
  database: DatabaseFile;
  clock: Clock;
  device: Device;
  createId: () => string;
  logError: (message: string, error: unknown) => void;
  reminders: Reminders;
  connectivity: Connectivity;
  files: Files;
  snapshotFiles: SnapshotFiles;
  sharing: Sharing;
  systemSettings: SystemSettings;
  AdSlot: ComponentType<AdSlotProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
